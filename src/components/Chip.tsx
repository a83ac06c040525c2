import { createStylesHook, radius, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isDisabled?: boolean;
  /** Shares the width of its row with at most two other chips. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
  isDisabled,
  isStretched,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isStretched && styles.stretched,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="bodyMedium"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  stretched: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
