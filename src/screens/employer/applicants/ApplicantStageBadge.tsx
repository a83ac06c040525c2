import { useTranslation } from 'react-i18next';

import type { Stage } from '../../../api/schema';
import { Badge } from '../../../components/Badge';
import { stageTones } from '../../../components/StageBadge';

/** Names stage in the recruiter's words, which are shorter and plainer than the seeker's. */
export function ApplicantStageBadge({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return <Badge label={t(`hiring:stage.${stage}`)} tone={stageTones[stage]} />;
}
