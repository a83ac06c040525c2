import { useAccount } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import { useProfile, useUpdateProfile } from '../../api/profile';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useToast } from '../../context/ToastContext';
import { DiscoverableSwitch } from './DiscoverableSwitch';
import { EmailConfirmationNotice } from './EmailConfirmationNotice';
import { ProfileHeader } from './ProfileHeader';
import { AreaSection, OfferSection } from './ProfileSections';

export function ProfileScreen() {
  const query = useProfile();
  const account = useAccount();
  const user = account.data;
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), account.refetch()]),
  );
  return (
    <Screen
      header={<ProfileHeader profile={query.data} />}
      hasColoredHeader
      query={query}
    >
      <QueryView query={query}>
        {profile => (
          <ScrollContent refreshControl={refreshControl}>
            <DiscoverableSetting savedValue={profile.discoverable} />
            <AreaSection profile={profile} />
            <OfferSection profile={profile} user={user} />
            {user?.email && !user.is_email_confirmed ? (
              <EmailConfirmationNotice email={user.email} />
            ) : null}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

/** The switch moves at once, and moves back if the save fails. */
function DiscoverableSetting({ savedValue }: { savedValue: boolean }) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  return (
    <DiscoverableSwitch
      value={update.isPending ? !!update.variables.discoverable : savedValue}
      disabled={!isOnline}
      onChange={discoverable =>
        update.mutate({ discoverable }, { onError: toast.showError })
      }
    />
  );
}
