import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  createStylesHook,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'link',
  neutral: 'textSecondary',
  danger: 'onPrimary',
  text: 'link',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : labelColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isDisabled && variant !== 'text' ? styles.disabled : styles[variant],
        pressed &&
          (variant === 'primary' ? styles.primaryPressed : styles.pressed),
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={labelColor} />}
          <Text
            variant="label"
            color={labelColor}
            isCentered
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, fontSize: 15 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  secondary: {
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.card,
  },
  neutral: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  danger: { backgroundColor: colors.danger },
  text: {},
  pressed: { opacity: 0.7 },
  disabled: { backgroundColor: colors.divider },
}));
