import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import type { Unsubscribe } from '../services/types';
import { useIsOnline } from './connection';
import { notificationsKey } from './notifications';
import type { NotificationType } from './schema';

/** The roots of the query keys whose data each type of event changes. */
const changedKeyRoots: Record<NotificationType, string[]> = {
  new_job: ['jobs'],
  status_change: ['applications', 'jobs'],
  interview_reminder: [],
  invite: ['invites'],
  referral_reward: ['wallet', 'referrals'],
  payout_result: ['wallet', 'payouts'],
  new_applicant: ['company', 'companyJobs', 'applicants', 'talent'],
  application_withdrawn: ['company', 'companyJobs', 'applicants'],
  company_status: ['company', 'companyJobs', 'applicants', 'talent'],
  dispute_result: ['jobs', 'wallet', 'referrals', 'payouts'],
};

const allKeyRoots = Object.values(changedKeyRoots).flat();

function subscribeToFocus(listener: () => void): Unsubscribe {
  return focusManager.subscribe(listener);
}

/** While the app is online and in the foreground, refreshes what each event changed and shows its title. */
export function useLiveEvents(): void {
  const { pushChannel } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    function invalidate(keyRoots: unknown[], cancelRefetch: boolean) {
      queryClient.invalidateQueries(
        {
          predicate: ({ queryKey: [root] }) =>
            root === notificationsKey[0] || keyRoots.includes(root),
        },
        { cancelRefetch },
      );
    }
    return pushChannel.onMessage(message => {
      if (message === 'resync') {
        // A launch or a return to the foreground is already fetching, so those requests are kept.
        invalidate(allKeyRoots, false);
        return;
      }
      // A newer server may send a type that this version does not know.
      invalidate(changedKeyRoots[message.notification.type] ?? [], true);
      if (!message.is_muted) {
        toast.showInfo(message.notification.title);
      }
    });
  }, [pushChannel, queryClient, toast]);

  useEffect(() => {
    if (token && isOnline && isForeground) {
      return pushChannel.register(token);
    }
  }, [pushChannel, token, isOnline, isForeground]);
}
