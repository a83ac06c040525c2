import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import type { DeletionPreview } from '../../api/schema';
import { useDeleteAccount, useDeletionPreview } from '../../api/settings';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow, ListSection } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionListSkeleton } from '../../components/Skeleton';
import { WriteButton } from '../../components/WriteButton';
import { useToast } from '../../context/ToastContext';
import { formatRupees } from '../../utils/format';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const preview = useDeletionPreview();
  const deleteAccount = useDeleteAccount(() =>
    toast.showSuccess(t('settings:delete.done')),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('settings:delete.title')} />}
      footer={
        preview.data && (
          <WriteButton
            variant="danger"
            label={t('settings:delete.submit')}
            isDisabled={preview.data.has_pending_payout}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryView
        query={preview}
        skeleton={<SectionListSkeleton rowCounts={[4]} />}
      >
        {data => (
          <ScrollContent>
            <MoneyWarning preview={data} />
            <Consequences preview={data} />
          </ScrollContent>
        )}
      </QueryView>
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon="delete-outline"
        title={t('settings:delete.confirmTitle')}
        message={t('settings:delete.confirmBody')}
        confirmLabel={t('settings:delete.confirm')}
        cancelLabel={t('settings:delete.keep')}
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate()}
      />
    </Screen>
  );
}

function MoneyWarning({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  if (preview.has_pending_payout) {
    return (
      <Notice
        icon="timer-sand"
        tone="warning"
        title={t('settings:delete.payout.title')}
        message={t('settings:delete.payout.body')}
      />
    );
  }
  return preview.forfeited_balance_inr > 0 ? (
    <Notice
      icon="wallet-outline"
      tone="error"
      title={t('settings:delete.balance.title', {
        amount: formatRupees(preview.forfeited_balance_inr),
      })}
      message={t('settings:delete.balance.body')}
    />
  ) : null;
}

function Consequences({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const role = useAccount().data?.role ?? 'seeker';
  return (
    <ListSection title={t('settings:delete.consequences')}>
      <ListRow
        icon="account-remove-outline"
        title={t('settings:delete.data.title')}
        hint={t(`settings:delete.data.${role}`)}
      />
      {preview.active_application_count > 0 && (
        <ListRow
          icon="file-document-remove-outline"
          title={t('settings:delete.applications.title', {
            count: preview.active_application_count,
          })}
          hint={t('settings:delete.applications.hint')}
        />
      )}
      {preview.open_job_count > 0 && (
        <ListRow
          icon="briefcase-remove-outline"
          title={t('settings:delete.jobs.title', {
            count: preview.open_job_count,
          })}
          hint={t('settings:delete.jobs.hint')}
        />
      )}
      {role === 'seeker' && (
        <ListRow
          icon="gift-off-outline"
          title={t('settings:delete.referrals.title')}
          hint={t('settings:delete.referrals.hint')}
        />
      )}
      <ListRow
        icon="cellphone-check"
        title={t('settings:delete.rejoin.title')}
        hint={t('settings:delete.rejoin.hint')}
      />
    </ListSection>
  );
}
