import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CompanySummary, JobCard as Job } from '../api/schema';
import { createStylesHook, radius, sizes, spacing } from '../theme';
import { formatTimeAgo } from '../utils/dates';
import { formatSalaryRange } from '../utils/format';
import { getLocality } from '../utils/placeLabel';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { CompanyLine } from './CompanyLine';
import { Icon } from './Icon';
import { MatchRing } from './MatchRing';
import { getPerkLabel, PerkBadge } from './perks';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { getDisplayMinutes, travelModeIcons } from './travelModes';

/** The longest pair of perk labels that fits on one line of a 360 dp phone. */
const MAX_PERK_PAIR_LENGTH = 20;

/** The fields that depend on the seeker are optional, so that a recruiter can preview a job. */
type JobCardContent = Pick<
  Job,
  | 'title'
  | 'job_type'
  | 'salary_min'
  | 'salary_max'
  | 'location_label'
  | 'perks'
> &
  Partial<Omit<Job, 'company'>> & {
    company: Omit<CompanySummary, 'id' | 'feedback_count'>;
  };

interface JobCardProps {
  job: JobCardContent;
  onPress?(): void;
  /** An icon button for the bottom corner. It lies over the card, because a button cannot hold another. */
  action?: ReactNode;
  /** Shows only the title, company, match, salary and distance, with no room for an action. */
  isCompact?: boolean;
}

export function JobCard({ job, onPress, action, isCompact }: JobCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <Row gap="md">
          <Avatar
            name={job.company.name}
            imagePath={job.company.logo_url}
            shape="square"
          />
          <Column isFlexible>
            <Text variant="cardTitle" numberOfLines={isCompact ? 1 : 2}>
              {job.title}
            </Text>
            <CompanyLine company={job.company} />
          </Column>
          {job.match_pct !== undefined && <MatchRing percent={job.match_pct} />}
        </Row>
        <Row isSpread isWrapping gap="xs">
          <Text
            variant="label"
            color="success"
            style={!isCompact && styles.salary}
          >
            {formatSalaryRange(job.salary_min, job.salary_max)}
            <Text variant="meta" color="textSecondary">
              {' '}
              {t('common:perMonth')}
            </Text>
          </Text>
          <Badge
            tone="info"
            label={
              isCompact && job.distance_km !== undefined
                ? t('common:km', { distance: job.distance_km.toFixed(1) })
                : t(`common:jobType.${job.job_type}`)
            }
          />
        </Row>
        {!isCompact && (
          <>
            <CommuteStrip job={job} />
            <Row gap="xs" style={action ? styles.besideAction : undefined}>
              <JobBadges job={job} />
            </Row>
          </>
        )}
      </Card>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function CommuteStrip({ job }: { job: JobCardContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row isWrapping gap="xs" style={styles.commute}>
      <Row gap="xs" style={styles.location}>
        <Icon name="map-marker" size={16} color="onTint" />
        {job.distance_km !== undefined && (
          <Text variant="metaStrong" color="onTint">
            {t('common:km', { distance: job.distance_km.toFixed(1) })}
          </Text>
        )}
        <Text
          variant="meta"
          color="textSecondary"
          numberOfLines={1}
          style={styles.locality}
        >
          {getLocality(job.location_label)}
        </Text>
      </Row>
      {job.commute && (
        <Row gap="xs">
          <Icon
            name={travelModeIcons[job.commute.travel_mode]}
            size={16}
            color="onTint"
          />
          <Text variant="metaStrong" color="onTint">
            {t('jobs:card.minutes', {
              minutes: getDisplayMinutes(job.commute),
            })}
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** The last line of a card: the state of the job for this seeker, then the perks that fit. */
function JobBadges({ job }: { job: JobCardContent }) {
  const { t } = useTranslation();
  if (job.status === 'closed') {
    return (
      <Badge tone="warning" icon="lock-outline" label={t('jobs:card.closed')} />
    );
  }
  const pairLength = job.perks
    .slice(0, 2)
    .reduce((length, perk) => length + getPerkLabel(t, perk).length, 0);
  const visibleCount =
    job.has_applied || pairLength > MAX_PERK_PAIR_LENGTH ? 1 : 2;
  return (
    <>
      {job.has_applied && (
        <View>
          <Badge tone="success" icon="check" label={t('jobs:card.applied')} />
        </View>
      )}
      {job.perks.slice(0, visibleCount).map(perk => (
        <PerkBadge key={perk} perk={perk} />
      ))}
      {job.perks.length > visibleCount && (
        <View>
          <Badge label={`+${job.perks.length - visibleCount}`} />
        </View>
      )}
      {job.perks.length === 0 && job.published_at && (
        <Badge
          label={t('jobs:card.posted', {
            age: formatTimeAgo(t, job.published_at),
          })}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  salary: { fontSize: 15 },
  commute: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  // With large text, the minutes move to a second line before the locality becomes unreadable.
  location: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  locality: { flex: 1 },
  besideAction: { marginRight: sizes.touchTarget - spacing.sm },
  action: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
