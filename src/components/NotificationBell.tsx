import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '../api/notifications';
import { createStylesHook, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      isRaised
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('notifications:bellUnread', { unreadCount })
          : t('notifications:title')
      }
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="metaStrong" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT
              ? `${MAX_SHOWN_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: colors.danger,
  },
}));
