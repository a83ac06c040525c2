import { useTranslation } from 'react-i18next';

import { useResendEmailConfirmation } from '../../api/settings';
import { Notice } from '../../components/Notice';
import { WriteButton } from '../../components/WriteButton';
import { useToast } from '../../context/ToastContext';

export function EmailConfirmationNotice({ email }: { email: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const resend = useResendEmailConfirmation();
  return (
    <Notice
      icon="email-alert-outline"
      title={t('profile:email.confirmTitle')}
      message={t('profile:email.confirmBody', { email })}
    >
      <WriteButton
        variant="secondary"
        label={t('profile:email.resend')}
        isBusy={resend.isPending}
        onPress={() =>
          resend.mutate(undefined, {
            onSuccess: () => toast.showSuccess(t('profile:email.resent')),
            onError: toast.showError,
          })
        }
      />
    </Notice>
  );
}
