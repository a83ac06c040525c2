import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompanySummary, JobDetail } from '../../../api/schema';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { getPerkIcon, getPerkLabel } from '../../../components/perks';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatTimeAgo } from '../../../utils/dates';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function PerksSection({ perks }: { perks: string[] }) {
  const { t } = useTranslation();
  if (perks.length === 0) {
    return null;
  }
  return (
    <Section title={t('jobs:detail.perks')}>
      <Row isWrapping gap="md">
        {perks.map(perk => (
          <Row key={perk} style={styles.perk}>
            <IconTile icon={getPerkIcon(perk)} size={32} />
            <Text style={styles.perkLabel}>{getPerkLabel(t, perk)}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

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

export function CompanySection({ company }: { company: CompanySummary }) {
  const { t } = useTranslation();
  const score = company.feedback_score?.toFixed(1);
  return (
    <Section title={t('jobs:company.title')}>
      <Column>
        {company.is_verified && (
          <ListRow
            icon="check-decagram"
            title={t('jobs:company.verified')}
            hint={t('jobs:company.verifiedBody', { name: company.name })}
          />
        )}
        {score ? (
          <ListRow
            icon="star"
            tone="warning"
            title={t('jobs:card.rating', { score })}
            hint={t('jobs:company.ratingBody', {
              number: company.feedback_count,
            })}
          />
        ) : (
          <ListRow
            icon="comment-text-outline"
            tone="neutral"
            title={t('jobs:company.unrated')}
            hint={t('jobs:company.unratedBody')}
          />
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  perk: { flexBasis: '45%', flexGrow: 1 },
  perkLabel: { flex: 1 },
});
