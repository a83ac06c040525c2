import { useTranslation } from 'react-i18next';

import type { Application, Stage } from '../api/schema';
import { useTheme } from '../theme';
import { formatDay, formatDayAndTime } from '../utils/dates';
import type { IconName } from './Icon';
import { stageTones } from './StageBadge';
import { Text } from './Text';
import { Timeline, type TimelineStep } from './Timeline';

interface StageTimelineProps {
  application: Pick<Application, 'events' | 'interview_at' | 'interview_note'>;
}

const finalStageIcons: Partial<Record<Stage, IconName>> = {
  hired: 'check-decagram',
  rejected: 'close-circle',
  withdrawn: 'minus-circle',
};

/** The stages that an application has passed, oldest first, with the interview time and note. */
export function StageTimeline({ application }: StageTimelineProps) {
  const { t } = useTranslation();
  // Rescheduling repeats interview_scheduled; only the latest time applies.
  const events = application.events.filter(
    (event, index, all) => event.stage !== all[index + 1]?.stage,
  );
  const steps = events.map(({ stage, created_at }, index): TimelineStep => {
    const isCurrent = index === events.length - 1;
    return {
      title: t(`common:stage.${stage}`),
      icon: isCurrent
        ? (finalStageIcons[stage] ?? 'radiobox-marked')
        : 'check-circle',
      tone: isCurrent ? stageTones[stage] : 'success',
      dateText: formatDay(t, created_at),
      detail: stage === 'interview_scheduled' && (
        <InterviewDetail application={application} />
      ),
    };
  });
  return <Timeline steps={steps} />;
}

function InterviewDetail({ application }: StageTimelineProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <>
      {application.interview_at ? (
        <Text variant="label" style={{ color: tones.violet.text }}>
          {formatDayAndTime(t, application.interview_at)}
        </Text>
      ) : null}
      {application.interview_note ? (
        <Text variant="meta" color="textSecondary">
          {application.interview_note}
        </Text>
      ) : null}
    </>
  );
}
