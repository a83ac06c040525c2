import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateDispute } from '../api/disputes';
import { limits } from '../api/limits';
import type { DisputeReason, DisputeSubject } from '../api/schema';
import { useToast } from '../context/ToastContext';
import { setServerError } from '../utils/setServerError';
import { ErrorMessage } from './ErrorMessage';
import { FormTextField } from './FormTextField';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { WriteButton } from './WriteButton';

const reasonsBySubject: Record<DisputeSubject, DisputeReason[]> = {
  job: [
    'asks_for_money',
    'fake',
    'filled',
    'abusive',
    'interview_did_not_happen',
  ],
  referral: ['reward_missing', 'other'],
  payout: ['payout_missing', 'other'],
};

interface ReportSheetProps {
  subjectType: DisputeSubject;
  subjectId: string;
  isVisible: boolean;
  onClose(): void;
}

/** Reports a job, referral or payout to staff. What was typed stays until it is sent. */
export function ReportSheet({
  subjectType,
  subjectId,
  isVisible,
  onClose,
}: ReportSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const createDispute = useCreateDispute();
  const form = useForm<{ reason: DisputeReason; note: string }>({
    defaultValues: { note: '' },
  });
  const { field: reasonField } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('settings:report.reasonRequired') },
  });
  const { errors } = form.formState;

  const submit = form.handleSubmit(({ reason, note }) =>
    createDispute.mutate(
      {
        subject_type: subjectType,
        subject_id: subjectId,
        reason,
        note: note || undefined,
      },
      {
        onSuccess() {
          onClose();
          form.reset();
          toast.showSuccess(t('settings:report.sent'));
        },
        onError: error => setServerError(form, error),
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`settings:report.title.${subjectType}`)}
      footer={
        <>
          <ErrorMessage message={(errors.reason ?? errors.root)?.message} />
          <WriteButton
            label={t('settings:report.submit')}
            isBusy={createDispute.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('settings:report.intro')}</Text>
      <Column role="radiogroup">
        {reasonsBySubject[subjectType].map(reason => (
          <RadioRow
            key={reason}
            title={t(`settings:report.reason.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="note"
        label={t('settings:report.note')}
        isOptional
        multiline
        maxLength={limits.Note.maxLength}
      />
    </Sheet>
  );
}
