import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import { useProfile, useUpdateProfile } from '../../api/profile';
import { AccountHeader } from '../../components/AccountHeader';
import { ListSection, SwitchRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionListSkeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useToast } from '../../context/ToastContext';
import { formatPhone } from '../../utils/format';
import { EmailConfirmationNotice } from './EmailConfirmationNotice';
import { ProfilePhoto } from './ProfilePhoto';
import { AreaSection, OfferSection } from './ProfileSections';

export function ProfileScreen() {
  const { t } = useTranslation();
  const query = useProfile();
  const account = useAccount();
  const user = account.data;
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), account.refetch()]),
  );
  return (
    <Screen
      header={
        <AccountHeader
          avatar={query.data && <ProfilePhoto profile={query.data} />}
          title={query.data?.name ?? t('common:tab.profile')}
          subtitle={user && formatPhone(user.phone)}
        />
      }
      hasColoredHeader
      query={query}
    >
      <QueryView
        query={query}
        skeleton={<SectionListSkeleton rowCounts={[1, 2, 4]} />}
      >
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
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const value = update.isPending ? !!update.variables.discoverable : savedValue;
  return (
    <ListSection>
      <SwitchRow
        icon={value ? 'eye-outline' : 'eye-off-outline'}
        title={t('profile:discoverable.title')}
        hint={t('profile:discoverable.hint')}
        value={value}
        disabled={!isOnline}
        onChange={discoverable =>
          update.mutate({ discoverable }, { onError: toast.showError })
        }
      />
    </ListSection>
  );
}
