import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { WriteButton } from '../../components/WriteButton';
import { useConfirmationLink } from './useConfirmationLink';

export function EmailConfirmationNotice({ email }: { email: string }) {
  const { t } = useTranslation();
  const { isSending, resendLink } = useConfirmationLink();
  return (
    <Notice
      icon="email-alert-outline"
      title={t('profile:email.confirmTitle')}
      message={t('profile:email.confirmBody', { email })}
    >
      <WriteButton
        variant="secondary"
        label={t('profile:email.resend')}
        isBusy={isSending}
        onPress={resendLink}
      />
    </Notice>
  );
}
