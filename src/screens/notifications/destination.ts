import { CommonActions } from '@react-navigation/native';

import type { Notification } from '../../api/schema';
import type { RootStackParams } from '../../navigation/types';

/** `pop` returns to a screen that is already in the stack, such as the tabs, instead of adding a copy. */
function navigateTo<Name extends keyof RootStackParams>(
  name: Name,
  params: RootStackParams[Name],
) {
  return CommonActions.navigate(name, params, { pop: true });
}

/** Returns the navigation action for a tap, or undefined when the notification says everything itself. */
export function getDestination({ type, payload }: Notification) {
  switch (type) {
    case 'new_job':
    case 'status_change':
    case 'interview_reminder':
      return payload.job_id
        ? navigateTo('JobDetail', { jobId: payload.job_id })
        : undefined;
    case 'invite':
      return navigateTo('SeekerTabs', {
        screen: 'Applications',
        params: { section: 'invites' },
      });
    case 'referral_reward':
      return navigateTo('SeekerTabs', { screen: 'Refer' });
    case 'payout_result':
      return payload.payout_id
        ? navigateTo('PayoutDetail', { payoutId: payload.payout_id })
        : undefined;
    case 'new_applicant':
    case 'application_withdrawn':
      return payload.application_id
        ? navigateTo('ApplicantDetail', {
            applicationId: payload.application_id,
          })
        : undefined;
    case 'company_status':
      return navigateTo('EmployerTabs', { screen: 'Company' });
    case 'dispute_result':
      return undefined;
  }
}
