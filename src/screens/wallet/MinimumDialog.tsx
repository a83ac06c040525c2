import { useTranslation } from 'react-i18next';

import type { Wallet } from '../../api/schema';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAfterHidden } from '../../components/useAfterHidden';
import { formatRupees } from '../../utils/format';
import { useShareInvite } from './useShareInvite';

interface MinimumDialogProps {
  wallet: Wallet;
  isVisible: boolean;
  onClose(): void;
}

/** Explains the minimum payout, and offers to invite a friend. */
export function MinimumDialog({
  wallet,
  isVisible,
  onClose,
}: MinimumDialogProps) {
  const { t } = useTranslation();
  const shareInvite = useShareInvite(wallet);
  const { closeThen, onHidden } = useAfterHidden(onClose);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="wallet-outline"
      title={t('wallet:minimum.title', {
        amount: formatRupees(wallet.min_payout_inr),
      })}
      message={t('wallet:minimum.body', {
        amount: formatRupees(wallet.withdrawable_inr),
        count: wallet.referrals_until_payout,
      })}
      confirmLabel={t('wallet:minimum.invite')}
      cancelLabel={t('common:action.close')}
      onConfirm={() => closeThen(shareInvite)}
      onClose={onClose}
      onHidden={onHidden}
    />
  );
}
