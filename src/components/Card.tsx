import { View, type ViewProps } from 'react-native';

import { createStylesHook, radius, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...props}
    />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
