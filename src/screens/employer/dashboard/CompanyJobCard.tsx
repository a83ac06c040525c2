import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Job } from '../../../api/schema';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing, type Tone } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { getLocality } from '../../../utils/placeLabel';
import { StageFunnel } from './StageFunnel';

const statusTones = {
  open: 'success',
  hidden: 'warning',
  draft: 'neutral',
  closed: 'neutral',
} satisfies Record<string, Tone>;

interface CompanyJobCardProps {
  job: Job;
  /** Set while the company is not verified, so that no seeker sees its open jobs. */
  isHidden: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function CompanyJobCard({
  job,
  isHidden,
  onPress,
  onOpenMenu,
}: CompanyJobCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = job.status === 'open' && isHidden ? 'hidden' : job.status;
  const detail =
    job.status === 'open'
      ? t('employer:job.openings', { count: job.openings })
      : t(`employer:job.updated.${job.status}`, {
          age: formatTimeAgo(t, job.updated_at),
        });
  return (
    <View>
      <Card onPress={onPress}>
        <Row style={styles.heading}>
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {getLocality(job.location_label)} · {detail}
            </Text>
          </Column>
          <Badge
            label={t(`employer:job.status.${status}`)}
            tone={statusTones[status]}
          />
        </Row>
        {job.status === 'open' && <StageFunnel counts={job.stage_counts} />}
        {job.status !== 'draft' && <HiringProgress job={job} />}
      </Card>
      <View style={styles.menu}>
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label={t('employer:job.menu', { title: job.title })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

function HiringProgress({ job }: { job: Job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hired } = job.stage_counts;
  const filledPct = Math.min(100, (100 * hired) / job.openings);
  return (
    <Row gap="md">
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${filledPct}%` }]} />
      </View>
      <Text variant="metaMedium" color={hired ? 'success' : 'textSecondary'}>
        {t('employer:job.hired', { hired, openings: job.openings })}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { alignItems: 'flex-start', paddingRight: spacing.xl },
  menu: { position: 'absolute', top: spacing.sm, right: 0 },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.success },
}));
