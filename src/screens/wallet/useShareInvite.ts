import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../api/schema';
import { useShareSheet } from '../../utils/useShareSheet';

/** Returns a function that opens the share sheet with the seeker's code and link. */
export function useShareInvite(wallet: Wallet) {
  const { t } = useTranslation();
  const shareText = useShareSheet(t('wallet:invite.unavailable'));
  return () =>
    shareText(
      t('wallet:invite.message', {
        code: wallet.referral_code,
        url: wallet.share_url,
      }),
    );
}
