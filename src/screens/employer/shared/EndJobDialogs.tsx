import { useTranslation } from 'react-i18next';

import {
  useCloseJob,
  useCompanyJob,
  useDeleteDraftJob,
} from '../../../api/companyJobs';
import type { Job } from '../../../api/schema';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { DialogProps } from '../../../components/useDialog';
import { useToast } from '../../../context/ToastContext';
import { countActiveApplicants } from './stageCounts';

interface EndJobDialogProps extends DialogProps {
  job: Job;
  onHidden?(): void;
}

export function CloseJobDialog({
  job,
  onJobClosed,
  ...modalProps
}: EndJobDialogProps & { onJobClosed?(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const closeJob = useCloseJob(job.id);
  // People may have applied since the list was loaded.
  const counts = (useCompanyJob(job.id).data ?? job).stage_counts;
  const sentences = [
    t('employer:close.rejects', { count: countActiveApplicants(counts) }),
    counts.offered > 0 && t('employer:close.offers', { count: counts.offered }),
    t('employer:close.final'),
  ];

  function finishClosing() {
    toast.showSuccess(t('employer:close.done'));
    modalProps.onClose();
    onJobClosed?.();
  }

  return (
    <ConfirmDialog
      {...modalProps}
      icon="briefcase-off-outline"
      title={t('employer:close.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('employer:action.close')}
      isDestructive
      mutation={closeJob}
      onConfirm={() => closeJob.mutate(undefined, { onSuccess: finishClosing })}
    />
  );
}

export function DeleteDraftDialog({ job, ...modalProps }: EndJobDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const deleteDraft = useDeleteDraftJob(job.id);

  function finishDeleting() {
    toast.showSuccess(t('employer:delete.done'));
    modalProps.onClose();
  }

  return (
    <ConfirmDialog
      {...modalProps}
      icon="trash-can-outline"
      title={t('employer:delete.title')}
      message={t('employer:delete.body', { title: job.title })}
      confirmLabel={t('employer:action.delete')}
      isDestructive
      mutation={deleteDraft}
      onConfirm={() =>
        deleteDraft.mutate(undefined, { onSuccess: finishDeleting })
      }
    />
  );
}
