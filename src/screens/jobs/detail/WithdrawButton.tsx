import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWithdrawApplication } from '../../../api/applications';
import { useIsOnline } from '../../../api/connection';
import type { Application } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useToast } from '../../../context/ToastContext';

/** Shows only while the server allows the withdrawal. The dialog outlives the button, to close and to show a refusal. */
export function WithdrawButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawApplication(application.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function withdrawApplication() {
    withdrawal.mutate(undefined, {
      onSuccess() {
        setIsDialogVisible(false);
        toast.showSuccess(t('applications:withdraw.done'));
      },
    });
  }

  return (
    <>
      {application.allowed_stages.includes('withdrawn') && (
        <Button
          isDisabled={!isOnline}
          variant="neutral"
          label={t('applications:withdraw.action')}
          onPress={() => setIsDialogVisible(true)}
          style={styles.button}
        />
      )}
      <ConfirmDialog
        // After a lost response, the reloaded application shows that the withdrawal happened.
        isVisible={isDialogVisible && application.stage !== 'withdrawn'}
        isDestructive
        icon="undo-variant"
        title={t('applications:withdraw.title')}
        message={t('applications:withdraw.body')}
        confirmLabel={t('applications:withdraw.confirm')}
        cancelLabel={t('applications:withdraw.cancel')}
        mutation={withdrawal}
        onConfirm={withdrawApplication}
        onClose={() => setIsDialogVisible(false)}
        onHidden={withdrawal.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
