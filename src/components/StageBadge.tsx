import { useTranslation } from 'react-i18next';

import type { Stage } from '../api/schema';
import type { Tone } from '../theme';
import { Badge } from './Badge';

export const stageTones: Record<Stage, Tone> = {
  applied: 'info',
  shortlisted: 'info',
  interview_scheduled: 'violet',
  interviewed: 'violet',
  offered: 'success',
  hired: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

export function StageBadge({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return <Badge label={t(`common:stage.${stage}`)} tone={stageTones[stage]} />;
}
