import { useTranslation } from 'react-i18next';

import { useChangeStage } from '../../../api/applicants';
import type { Application } from '../../../api/schema';
import { useDialog } from '../../../components/useDialog';
import { useToast } from '../../../context/ToastContext';
import { type Decision, DecisionDialog } from './DecisionDialog';
import { FeedbackSheet } from './FeedbackSheet';
import { InterviewSheet } from './InterviewSheet';
import type { TargetStage } from './stageOptions';

interface ApplicantActions {
  /** Saves the stage, or opens the sheet or confirmation that it needs. */
  selectStage(application: Application, stage: TargetStage): void;
  openFeedback(application: Application): void;
  isSaving(application: Application): boolean;
}

export interface ApplicantProps {
  application: Application;
  actions: ApplicantActions;
}

/** Returns what a recruiter can do to an application, and the dialogs that the screen must render once. */
export function useApplicantActions() {
  const { t } = useTranslation();
  const toast = useToast();
  const changeStage = useChangeStage();
  const interview = useDialog<Application>();
  const feedback = useDialog<Application>();
  const decision = useDialog<Decision>();

  const actions: ApplicantActions = {
    selectStage(application, stage) {
      if (stage === 'interview_scheduled') {
        interview.open(application);
      } else if (stage === 'shortlisted' || stage === 'interviewed') {
        // The callbacks of mutate run for its last call only, and several applicants can be moved in a row.
        changeStage
          .mutateAsync({ id: application.id, stage })
          .then(
            () => toast.showSuccess(t(`hiring:moved.${stage}`)),
            toast.showError,
          );
      } else {
        decision.open({ application, stage });
      }
    },
    openFeedback: feedback.open,
    isSaving: ({ id }) =>
      changeStage.isPending && changeStage.variables.id === id,
  };

  // The keys keep typed text while a sheet is reopened for one applicant, and clear it for the next.
  const dialogs = (
    <>
      {interview.subject && (
        <InterviewSheet
          key={`interview-${interview.subject.id}`}
          application={interview.subject}
          {...interview.modalProps}
        />
      )}
      {feedback.subject && (
        <FeedbackSheet
          key={`feedback-${feedback.subject.id}`}
          application={feedback.subject}
          {...feedback.modalProps}
        />
      )}
      {decision.subject && (
        <DecisionDialog {...decision.subject} {...decision.modalProps} />
      )}
    </>
  );

  return { actions, dialogs };
}
