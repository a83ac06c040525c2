import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { formatPhone } from './format';

/** Returns a function that opens the dialer for an E.164 number, or shows the number on a device that has no dialer. */
export function useDialer() {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();
  return async function openDialer(phone: string) {
    if ((await links.openUrl(`tel:${phone}`)) === 'unavailable') {
      toast.showError(
        t('applications:callUnavailable', { phone: formatPhone(phone) }),
      );
    }
  };
}
