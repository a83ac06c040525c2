import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompanySummary } from '../api/schema';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface CompanyLineProps {
  company: Pick<CompanySummary, 'name' | 'is_verified' | 'feedback_score'>;
}

/** The name of a company, its verified mark and, with enough ratings, its feedback score. */
export function CompanyLine({ company }: CompanyLineProps) {
  const { t } = useTranslation();
  const score = company.feedback_score?.toFixed(1);
  return (
    <Row gap="xs">
      <Text
        variant="meta"
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {company.name}
      </Text>
      {company.is_verified && (
        <Icon name="check-decagram" size={15} color="link" />
      )}
      {score && (
        <>
          <Icon name="star" size={15} color="star" />
          <Text
            variant="meta"
            color="textSecondary"
            aria-label={t('jobs:card.rating', { score })}
          >
            {score}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
