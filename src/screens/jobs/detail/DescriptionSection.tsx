import { useTranslation } from 'react-i18next';

import type { JobDetail } from '../../../api/schema';
import { Text } from '../../../components/Text';
import { formatTimeAgo } from '../../../utils/dates';
import { Section } from './Section';

export function DescriptionSection({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const age = formatTimeAgo(t, detail.card.published_at);
  return (
    <Section title={t('jobs:detail.description')}>
      <Text selectable>{detail.description}</Text>
      <Text variant="meta" color="textSecondary">
        {t('jobs:card.posted', { age })}
      </Text>
    </Section>
  );
}
