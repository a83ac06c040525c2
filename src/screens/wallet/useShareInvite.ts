import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../api/schema';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

/** Returns a function that opens the share sheet with the seeker's code and link. */
export function useShareInvite(wallet: Wallet) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  return async function shareInvite() {
    const outcome = await sharing.shareText(
      t('wallet:invite.message', {
        code: wallet.referral_code,
        url: wallet.share_url,
      }),
    );
    if (outcome === 'unavailable') {
      toast.showError(t('wallet:invite.unavailable'));
    }
  };
}
