import { limits } from '../../../api/limits';
import type { Application, Stage } from '../../../api/schema';
import type { IconName } from '../../../components/Icon';

type ForwardStage = Exclude<Stage, 'applied' | 'rejected' | 'withdrawn'>;
export type TargetStage = ForwardStage | 'rejected';

/** Returns the later stages that the server allows for application, nearest first. */
export function listForwardStages(application: Application): ForwardStage[] {
  return limits.Stage.enum.filter(
    (stage): stage is ForwardStage =>
      application.allowed_stages.includes(stage) &&
      stage !== application.stage &&
      stage !== 'rejected',
  );
}

export const stageIcons: Record<TargetStage, IconName> = {
  shortlisted: 'star-outline',
  interview_scheduled: 'calendar-clock-outline',
  interviewed: 'account-voice',
  offered: 'file-document-outline',
  hired: 'account-check-outline',
  rejected: 'account-remove-outline',
};
