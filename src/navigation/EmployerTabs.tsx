import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../api/notifications';
import { CompanyScreen } from '../screens/employer/company/CompanyScreen';
import { DashboardScreen } from '../screens/employer/dashboard/DashboardScreen';
import { TalentScreen } from '../screens/employer/talent/TalentScreen';
import { AlertsScreen } from '../screens/notifications/NotificationsScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { EmployerTabParams } from './types';

const Tabs = createBottomTabNavigator<EmployerTabParams>();

export function EmployerTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(
          t('common:tab.jobs'),
          'view-dashboard-outline',
          'view-dashboard',
        )}
      />
      <Tabs.Screen
        name="Talent"
        component={TalentScreen}
        options={createTabOptions(
          t('common:tab.talent'),
          'account-search-outline',
          'account-search',
        )}
      />
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          ...createTabOptions(t('common:tab.alerts'), 'bell-outline', 'bell'),
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel: unreadCount
            ? t('employer:unreadAlerts', { unreadCount })
            : undefined,
        }}
      />
      <Tabs.Screen
        name="Company"
        component={CompanyScreen}
        options={createTabOptions(
          t('common:tab.company'),
          'office-building-outline',
          'office-building',
        )}
      />
    </Tabs.Navigator>
  );
}
