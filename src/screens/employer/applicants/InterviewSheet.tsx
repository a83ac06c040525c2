import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeStage } from '../../../api/applicants';
import type { Application } from '../../../api/schema';
import { useToast } from '../../../context/ToastContext';
import { formatDayAndTime } from '../../../utils/dates';
import { type ApplicantDialogProps, ApplicantSheet } from './ApplicantSheet';
import { InterviewTimePicker } from './InterviewTimePicker';
import { NoteField } from './NoteField';

function getUpcomingTime({ interview_at }: Application): number | undefined {
  const time = interview_at ? Date.parse(interview_at) : 0;
  return time > Date.now() ? time : undefined;
}

/** Schedules the interview, or changes its time and note. */
export function InterviewSheet(props: ApplicantDialogProps) {
  const { application, onClose } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const changeStage = useChangeStage();
  const [time, setTime] = useState(getUpcomingTime(application));
  const [note, setNote] = useState(application.interview_note ?? '');

  function saveInterview(interviewTime: number) {
    changeStage.mutate(
      {
        id: application.id,
        stage: 'interview_scheduled',
        interview_at: new Date(interviewTime).toISOString(),
        interview_note: note,
      },
      {
        onSuccess() {
          toast.showSuccess(t('hiring:moved.interview_scheduled'));
          onClose();
        },
      },
    );
  }

  return (
    <ApplicantSheet
      {...props}
      title={t(
        application.interview_at
          ? 'hiring:interview.reschedule'
          : 'hiring:move.interview_scheduled',
      )}
      mutation={changeStage}
      submitLabel={
        time
          ? t('hiring:interview.confirm', { time: formatDayAndTime(t, time) })
          : t('hiring:interview.chooseTime')
      }
      isSubmitDisabled={!time}
      onSubmit={() => time && saveInterview(time)}
    >
      <InterviewTimePicker value={time} onChange={setTime} />
      <NoteField
        label={t('hiring:interview.note')}
        placeholder={t('hiring:interview.notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
    </ApplicantSheet>
  );
}
