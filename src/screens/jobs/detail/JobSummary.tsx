import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobDetail } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, spacing } from '../../../theme';
import { formatSalaryRange } from '../../../utils/format';
import { measureDistanceKm, type Position } from '../../../utils/geo';
import { getLocalityAndCity } from '../../../utils/placeLabel';

const LOGO_SIZE = 60;

interface JobSummaryProps {
  detail: JobDetail;
  home?: Position;
}

export function JobSummary({ detail, home }: JobSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const job = detail.card;
  const { company } = job;
  const salary = formatSalaryRange(job.salary_min, job.salary_max);
  const distance = home && measureDistanceKm(home, job).toFixed(1);
  return (
    <Column gap="sm">
      <View style={styles.logo}>
        <Avatar
          name={company.name}
          imagePath={company.logo_url}
          size={LOGO_SIZE}
          shape="square"
        />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {job.title}
        </Text>
        <Row isWrapping gap="xs">
          <Row gap="xs" style={styles.shrinking}>
            <Text variant="bodyMedium" style={styles.shrinking}>
              {company.name}
            </Text>
            {company.is_verified && (
              <Icon name="check-decagram" size={17} color="link" />
            )}
          </Row>
          {company.feedback_score !== undefined && (
            <Row gap="xs">
              <Icon name="star" size={17} color="star" />
              <Text variant="meta" color="textSecondary">
                {t('jobs:detail.rating', {
                  score: company.feedback_score.toFixed(1),
                  number: company.feedback_count,
                })}
              </Text>
            </Row>
          )}
        </Row>
        <Text variant="meta" color="textSecondary">
          {distance
            ? t('jobs:detail.distance', {
                location: getLocalityAndCity(job.location_label),
                distance,
              })
            : job.location_label}
        </Text>
      </Column>
      <Row isWrapping gap="xs">
        <Badge tone="success" label={`${salary} ${t('common:perMonth')}`} />
        <Badge tone="info" label={t(`common:jobType.${job.job_type}`)} />
        {job.status === 'open' && (
          <Badge
            label={t('jobs:detail.openings', { count: detail.openings })}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  logo: {
    alignSelf: 'flex-start',
    // Any more overlap with the map would cover the caption of a pin.
    marginTop: -spacing.md,
    padding: 3,
    borderRadius: spacing.lg + 3,
    backgroundColor: colors.page,
  },
  shrinking: { flexShrink: 1 },
}));
