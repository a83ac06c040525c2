import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useApplications } from '../api/applications';
import { useInvites } from '../api/invites';
import { useSavedJobs } from '../api/savedJobs';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { JobsScreen } from '../screens/jobs/feed/JobsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReferScreen } from '../screens/wallet/ReferScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { SeekerTabParams } from './types';

const Tabs = createBottomTabNavigator<SeekerTabParams>();

export function SeekerTabs() {
  const { t } = useTranslation();
  const inviteCount = useInvites().data?.pages[0].total_count;
  // Loaded here so that they are available offline even if their tab was never opened.
  useApplications();
  useSavedJobs();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(
          t('common:tab.jobs'),
          'briefcase-outline',
          'briefcase',
        )}
      />
      <Tabs.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{
          ...createTabOptions(
            t('common:tab.applications'),
            'file-document-outline',
            'file-document',
          ),
          tabBarBadge: inviteCount,
        }}
      />
      <Tabs.Screen
        name="Refer"
        component={ReferScreen}
        options={createTabOptions(
          t('common:tab.refer'),
          'gift-outline',
          'gift',
        )}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(
          t('common:tab.profile'),
          'account-outline',
          'account',
        )}
      />
    </Tabs.Navigator>
  );
}
