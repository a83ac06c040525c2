import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification, NotificationType } from '../../api/schema';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radius, spacing, type Tone } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';

const tiles: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  new_job: { icon: 'briefcase-outline', tone: 'success' },
  status_change: { icon: 'file-document-outline', tone: 'violet' },
  interview_reminder: { icon: 'calendar-clock-outline', tone: 'warning' },
  invite: { icon: 'email-open-outline', tone: 'violet' },
  referral_reward: { icon: 'gift-outline', tone: 'success' },
  payout_result: { icon: 'bank-outline', tone: 'warning' },
  new_applicant: { icon: 'account-plus-outline', tone: 'success' },
  application_withdrawn: { icon: 'account-minus-outline', tone: 'warning' },
  company_status: { icon: 'domain', tone: 'violet' },
  dispute_result: { icon: 'shield-check-outline', tone: 'success' },
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, body, read } = notification;
  const age = formatTimeAgo(t, notification.created_at);
  const label = [
    ...(read ? [] : [t('notifications:unread')]),
    title,
    body,
    age,
  ].join(', ');
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.row, !read && styles.unread]}
    >
      {/* A newer server may send a type that this version does not know. */}
      <IconTile {...(tiles[type] ?? { icon: 'bell-outline' })} />
      <Column isFlexible style={styles.text}>
        <Row>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {!read && <View style={styles.unreadDot} />}
        </Row>
        <Text color={read ? 'textSecondary' : 'text'}>{body}</Text>
        <Text variant="meta" color={read ? 'textSecondary' : 'onTint'}>
          {age}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', padding: spacing.md },
  unread: { backgroundColor: colors.tint },
  text: { gap: 2 },
  title: { flex: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
}));
