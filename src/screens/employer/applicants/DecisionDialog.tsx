import { useTranslation } from 'react-i18next';

import { useChangeStage } from '../../../api/applicants';
import type { Application } from '../../../api/schema';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { DialogProps } from '../../../components/useDialog';
import { useToast } from '../../../context/ToastContext';
import { getApplicantName } from './applicantName';
import { stageIcons } from './stageOptions';

export interface Decision {
  application: Application;
  stage: 'offered' | 'hired' | 'rejected';
}

/** Asks before a stage change that the applicant will act on. */
export function DecisionDialog({
  application,
  stage,
  ...modalProps
}: DialogProps & Decision) {
  const { t } = useTranslation();
  const toast = useToast();
  const changeStage = useChangeStage();

  function saveDecision() {
    changeStage.mutate(
      { id: application.id, stage },
      {
        onSuccess() {
          toast.showSuccess(t(`hiring:moved.${stage}`));
          modalProps.onClose();
        },
      },
    );
  }

  return (
    <ConfirmDialog
      {...modalProps}
      icon={stageIcons[stage]}
      title={t(`hiring:decision.${stage}`, {
        name: getApplicantName(t, application),
      })}
      message={t('hiring:decision.body')}
      confirmLabel={t(`hiring:move.${stage}`)}
      isDestructive={stage === 'rejected'}
      mutation={changeStage}
      onConfirm={saveDecision}
      onHidden={changeStage.reset}
    />
  );
}
