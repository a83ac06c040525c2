import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../api/account';
import { useIsOnline } from '../../api/connection';
import {
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications';
import type { Notification } from '../../api/schema';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader, TabHeader } from '../../components/ScreenHeader';
import { CardListSkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { isTodayInIst } from '../../utils/dates';
import { getDestination } from './destination';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('notifications:title')} />}
      query={useNotifications()}
    >
      <NotificationList />
    </Screen>
  );
}

/** The same list as the employer's tab. */
export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TabHeader title={t('common:tab.alerts')} />}
      query={useNotifications()}
    >
      <NotificationList />
    </Screen>
  );
}

function getNotificationKey(notification: Notification) {
  return notification.id;
}

function getGroup(notification: Notification) {
  return isTodayInIst(notification.created_at) ? 'today' : 'earlier';
}

function NotificationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notifications = useNotifications();
  const markRead = useMarkRead();
  const isOnline = useIsOnline();

  function openNotification(notification: Notification) {
    if (!notification.read && isOnline) {
      markRead.mutate(notification);
    }
    const destination = getDestination(notification);
    if (destination) {
      navigation.dispatch(destination);
    }
  }

  return (
    <PagedList
      query={notifications}
      getKey={getNotificationKey}
      skeleton={<CardListSkeleton lineCount={0} />}
      empty={<NoNotifications />}
      renderItem={(notification, index, items) => (
        <Column gap="sm">
          {(index === 0 ||
            getGroup(items[index - 1]) !== getGroup(notification)) && (
            <Row isSpread>
              <Text role="heading" variant="cardTitle">
                {t(`notifications:${getGroup(notification)}`)}
              </Text>
              {index === 0 && <MarkAllReadButton />}
            </Row>
          )}
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        </Column>
      )}
    />
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const toast = useToast();
  const markRead = useMarkRead();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  return (
    <Button
      variant="text"
      icon="check-all"
      label={t(
        unreadCount > 0 ? 'notifications:markAllRead' : 'notifications:allRead',
      )}
      isDisabled={unreadCount === 0 || !isOnline}
      onPress={() => markRead.mutate('all', { onError: toast.showError })}
      style={styles.markAllRead}
    />
  );
}

function NoNotifications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useAccount().data?.role ?? 'seeker';
  return (
    <EmptyState
      icon="bell-outline"
      title={t('notifications:empty.title')}
      message={t(`notifications:empty.${role}`)}
    >
      <Button
        variant="secondary"
        label={t('notifications:empty.action')}
        onPress={() => navigation.navigate('Settings')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  markAllRead: { flexShrink: 1, paddingRight: 0 },
});
