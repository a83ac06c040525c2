import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { useAfterHidden } from '../../../components/useAfterHidden';
import { useDialog } from '../../../components/useDialog';
import { CloseJobDialog } from '../shared/EndJobDialogs';

/** Closes the open job that is being edited, and leaves its form. */
export function CloseJobButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog<Job>();
  const { closeThen, onHidden } = useAfterHidden(dialog.modalProps.onClose);
  return (
    <>
      {job.status === 'open' && (
        <Button
          variant="neutral"
          icon="briefcase-off-outline"
          label={t('employer:action.close')}
          onPress={() => dialog.open(job)}
        />
      )}
      {dialog.subject && (
        <CloseJobDialog
          job={dialog.subject}
          {...dialog.modalProps}
          onJobClosed={() => closeThen(navigation.goBack)}
          onHidden={onHidden}
        />
      )}
    </>
  );
}
