import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestOtp } from '../../api/account';
import { Button } from '../../components/Button';
import { useToast } from '../../context/ToastContext';
import { useCountdown } from '../../utils/useCountdown';

export function ResendButton({
  phone,
  delaySeconds,
  onResent,
}: {
  phone: string;
  delaySeconds: number;
  onResent(): void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const requestOtp = useRequestOtp();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const seconds = useCountdown(sentAtMs + delaySeconds * 1000);

  function resend() {
    requestOtp.mutate(phone, {
      onSuccess() {
        setSentAtMs(Date.now());
        toast.showSuccess(t('auth:code.resent'));
        onResent();
      },
      onError: toast.showError,
    });
  }

  return (
    <Button
      variant="text"
      label={
        seconds > 0
          ? t('auth:code.resendIn', { seconds })
          : t('auth:code.resend')
      }
      isDisabled={seconds > 0}
      isBusy={requestOtp.isPending}
      onPress={resend}
    />
  );
}
