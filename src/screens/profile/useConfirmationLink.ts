import { useTranslation } from 'react-i18next';

import { useResendEmailConfirmation } from '../../api/settings';
import { useToast } from '../../context/ToastContext';

/** Sends the link that confirms the e-mail address again, and shows the outcome in a toast. */
export function useConfirmationLink() {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, isPending } = useResendEmailConfirmation();
  return {
    isSending: isPending,
    resendLink: () =>
      mutate(undefined, {
        onSuccess: () => toast.showSuccess(t('profile:email.resent')),
        onError: toast.showError,
      }),
  };
}
