import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFeedback } from '../../../api/applicants';
import { Field } from '../../../components/Field';
import { RatingInput } from '../../../components/RatingInput';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../context/ToastContext';
import { type ApplicantDialogProps, ApplicantSheet } from './ApplicantSheet';
import { NoteField } from './NoteField';

export function FeedbackSheet(props: ApplicantDialogProps) {
  const { application, onClose } = props;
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
          onClose();
        },
      },
    );
  }

  return (
    <ApplicantSheet
      {...props}
      title={t('hiring:feedback.title')}
      mutation={saveFeedback}
      submitLabel={t('hiring:feedback.save')}
      isSubmitDisabled={saveFeedback.isSuccess}
      onSubmit={submitFeedback}
    >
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
      <NoteField
        label={t('hiring:feedback.note')}
        placeholder={t('hiring:feedback.notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
    </ApplicantSheet>
  );
}
