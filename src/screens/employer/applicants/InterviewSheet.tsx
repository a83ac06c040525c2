import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeStage } from '../../../api/applicants';
import { limits } from '../../../api/limits';
import type { Application } from '../../../api/schema';
import { RequestError } from '../../../components/ErrorMessage';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { DialogProps } from '../../../components/useDialog';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { formatDayAndTime } from '../../../utils/dates';
import { InterviewTimePicker } from './InterviewTimePicker';
import { SheetSubject } from './SheetSubject';

function getUpcomingTime({ interview_at }: Application): number | undefined {
  const time = interview_at ? Date.parse(interview_at) : 0;
  return time > Date.now() ? time : undefined;
}

/** Schedules the interview, or changes its time and note. */
export function InterviewSheet({
  application,
  ...modalProps
}: DialogProps & { application: Application }) {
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
          modalProps.onClose();
        },
      },
    );
  }

  return (
    <Sheet
      {...modalProps}
      title={t(
        application.interview_at
          ? 'hiring:interview.reschedule'
          : 'hiring:move.interview_scheduled',
      )}
      footer={
        <>
          <RequestError error={changeStage.error} />
          <WriteButton
            label={
              time
                ? t('hiring:interview.confirm', {
                    time: formatDayAndTime(t, time),
                  })
                : t('hiring:interview.chooseTime')
            }
            isDisabled={!time}
            isBusy={changeStage.isPending}
            onPress={() => time && saveInterview(time)}
          />
        </>
      }
    >
      <SheetSubject application={application} />
      <InterviewTimePicker value={time} onChange={setTime} />
      <TextField
        label={t('hiring:interview.note')}
        placeholder={t('hiring:interview.notePlaceholder')}
        isOptional
        multiline
        maxLength={limits.Note.maxLength}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
