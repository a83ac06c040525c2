import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobCard, RankBreakdown } from '../../../api/schema';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing } from '../../../theme';

interface RankSheetProps {
  job: JobCard;
  rank: RankBreakdown;
  isVisible: boolean;
  onClose(): void;
}

/** "Why this job": the three terms of the Best ranked score. */
export function RankSheet({ job, rank, ...sheetProps }: RankSheetProps) {
  const { t } = useTranslation();
  const score = job.company.feedback_score?.toFixed(1);
  const distanceKm = job.distance_km ?? 0;
  return (
    <Sheet title={t('jobs:rank.title')} {...sheetProps}>
      <Text color="textSecondary">{t('jobs:rank.intro')}</Text>
      <RankTerm
        icon="account-check-outline"
        title={t('jobs:rank.match')}
        explanation={t('jobs:rank.matchBody', { percent: job.match_pct })}
        points={rank.match_points}
        maxPoints={50}
      />
      <RankTerm
        icon="star-outline"
        title={t('jobs:rank.feedback')}
        explanation={
          score
            ? t('jobs:rank.feedbackBody', { score })
            : t('jobs:rank.feedbackNeutral')
        }
        points={rank.feedback_points}
        maxPoints={30}
      />
      <RankTerm
        icon="map-marker-outline"
        title={t('jobs:rank.distance')}
        explanation={t(
          distanceKm > rank.radius_km
            ? 'jobs:rank.distanceOutside'
            : 'jobs:rank.distanceBody',
          { distance: distanceKm.toFixed(1), radius: rank.radius_km },
        )}
        points={rank.distance_points}
        maxPoints={20}
      />
    </Sheet>
  );
}

interface RankTermProps {
  icon: IconName;
  title: string;
  explanation: string;
  points: number;
  maxPoints: number;
}

function RankTerm({
  icon,
  title,
  explanation,
  points,
  maxPoints,
}: RankTermProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.term}>
      <IconTile icon={icon} />
      <Column isFlexible gap="xs">
        <Row>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="metaStrong" color="link">
            {t('jobs:rank.points', { points: Math.round(points), maxPoints })}
          </Text>
        </Row>
        <View style={styles.track}>
          <View
            style={[styles.fill, { width: `${(100 * points) / maxPoints}%` }]}
          />
        </View>
        <Text variant="meta" color="textSecondary">
          {explanation}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  term: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  title: { flex: 1 },
  track: {
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.link },
}));
