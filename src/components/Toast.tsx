import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStylesHook,
  durationsMs,
  radius,
  shadows,
  spacing,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface ToastProps {
  kind: 'success' | 'info' | 'error';
  message: string;
}

const icons: Record<ToastProps['kind'], IconName> = {
  success: 'check-circle',
  info: 'bell',
  error: 'alert-circle',
};

export function Toast({ kind, message }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.short)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={[styles.anchor, { top: insets.top + spacing.sm }]}
    >
      <Row role="status" style={[styles.pill, styles[kind]]}>
        <Icon name={icons[kind]} size={20} color="onPrimary" />
        <Text variant="bodyMedium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  success: { backgroundColor: colors.workplace },
  info: { backgroundColor: colors.primaryPressed },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
