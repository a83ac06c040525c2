import type {
  AccountSettings,
  Notification,
  NotificationPage,
} from '../../src/api/schema';

export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: 'notification-1',
    type: 'status_change',
    title: 'You are shortlisted',
    body: 'Arogya Medicals shortlisted you for Cashier.',
    payload: {},
    read: false,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildNotificationPage(
  ...items: Notification[]
): NotificationPage {
  return {
    items,
    next_cursor: null,
    unread_count: items.filter(item => !item.read).length,
  };
}

export function buildSettings(
  overrides: Partial<AccountSettings> = {},
): AccountSettings {
  return {
    language: 'en',
    notify_new_jobs: true,
    notify_applications: true,
    notify_invites: true,
    notify_money: true,
    ...overrides,
  };
}
