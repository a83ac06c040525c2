import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Application, Stage, StageEvent } from '../api/schema';
import { createStylesHook, radius, spacing, useTheme } from '../theme';
import { formatDay, formatDayAndTime } from '../utils/dates';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { stageTones } from './StageBadge';
import { Text } from './Text';

type Timeline = Pick<Application, 'events' | 'interview_at' | 'interview_note'>;

const finalStageIcons: Partial<Record<Stage, IconName>> = {
  hired: 'check-decagram',
  rejected: 'close-circle',
  withdrawn: 'minus-circle',
};

/** The stages that an application has passed, oldest first, with the interview time and note. */
export function StageTimeline({ application }: { application: Timeline }) {
  const styles = useStyles();
  // Rescheduling repeats interview_scheduled; only the latest time applies.
  const events = application.events.filter(
    (event, index, all) => event.stage !== all[index + 1]?.stage,
  );
  return (
    <View role="list" style={styles.timeline}>
      {events.map((event, index) => (
        <TimelineStep
          key={event.stage}
          application={application}
          event={event}
          isCurrent={index === events.length - 1}
        />
      ))}
    </View>
  );
}

interface TimelineStepProps {
  application: Timeline;
  event: StageEvent;
  isCurrent: boolean;
}

function TimelineStep({ application, event, isCurrent }: TimelineStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const interviewAt =
    event.stage === 'interview_scheduled' && application.interview_at;
  return (
    <Row accessible role="listitem" style={styles.step}>
      <View style={styles.rail}>
        {isCurrent ? (
          <Icon
            name={finalStageIcons[event.stage] ?? 'radiobox-marked'}
            tone={stageTones[event.stage]}
          />
        ) : (
          <>
            <Icon name="check-circle" tone="success" />
            <View style={styles.connector} />
          </>
        )}
      </View>
      <Column isFlexible style={!isCurrent && styles.passedStep}>
        <Row isSpread>
          <Text variant="label" style={styles.stage}>
            {t(`common:stage.${event.stage}`)}
          </Text>
          <Text variant="meta" color="textSecondary">
            {formatDay(t, event.created_at)}
          </Text>
        </Row>
        {interviewAt && (
          <Text variant="label" style={{ color: tones.violet.text }}>
            {formatDayAndTime(t, interviewAt)}
          </Text>
        )}
        {interviewAt && application.interview_note ? (
          <Text variant="meta" color="textSecondary">
            {application.interview_note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  timeline: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.success },
  passedStep: { paddingBottom: spacing.md },
  stage: { flexShrink: 1 },
}));
