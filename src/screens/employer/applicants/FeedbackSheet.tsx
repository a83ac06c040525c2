import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFeedback } from '../../../api/applicants';
import { limits } from '../../../api/limits';
import type { Application } from '../../../api/schema';
import { RequestError } from '../../../components/ErrorMessage';
import { Field } from '../../../components/Field';
import { RatingInput } from '../../../components/RatingInput';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { DialogProps } from '../../../components/useDialog';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { SheetSubject } from './SheetSubject';

export function FeedbackSheet({
  application,
  ...modalProps
}: DialogProps & { application: Application }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saveFeedback = useSaveFeedback();
  const [attendance, setAttendance] = useState<'yes' | 'no'>('yes');
  const [rating, setRating] = useState(0);
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitFeedback() {
    setIsSubmitted(true);
    if (!rating) {
      return;
    }
    saveFeedback.mutate(
      {
        application_id: application.id,
        attended: attendance === 'yes',
        rating,
        note,
      },
      {
        onSuccess() {
          toast.showSuccess(t('hiring:feedback.saved'));
          modalProps.onClose();
        },
      },
    );
  }

  return (
    <Sheet
      {...modalProps}
      title={t('hiring:feedback.title')}
      footer={
        <>
          <RequestError error={saveFeedback.error} />
          <WriteButton
            label={t('hiring:feedback.save')}
            isBusy={saveFeedback.isPending || saveFeedback.isSuccess}
            onPress={submitFeedback}
          />
        </>
      }
    >
      <SheetSubject application={application} />
      <Field label={t('hiring:feedback.attendance')}>
        <SegmentedControl<typeof attendance>
          options={[
            { value: 'yes', label: t('hiring:feedback.yes') },
            { value: 'no', label: t('hiring:feedback.no') },
          ]}
          value={attendance}
          onChange={setAttendance}
        />
      </Field>
      <Field
        label={t('hiring:feedback.rating')}
        hint={t('hiring:feedback.ratingHint')}
        error={
          isSubmitted && !rating
            ? t('hiring:feedback.ratingMissing')
            : undefined
        }
      >
        <RatingInput
          label={t('hiring:feedback.rating')}
          value={rating}
          onChange={setRating}
        />
      </Field>
      <TextField
        label={t('hiring:feedback.note')}
        placeholder={t('hiring:feedback.notePlaceholder')}
        isOptional
        multiline
        maxLength={limits.Note.maxLength}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
