import { useTranslation } from 'react-i18next';

import type { CompanySummary } from '../../../api/schema';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Section } from './Section';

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
