import type { ReactNode } from 'react';

import {
  type ColorName,
  createStylesHook,
  radius,
  shadows,
  sizes,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws a round card behind the icon, for use on a header or a map. */
  isRaised?: boolean;
  isDisabled?: boolean;
  /** An overlay, such as an unread dot. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isRaised,
  isDisabled,
  children,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Icon name={icon} color={color} size={isRaised ? 22 : 26} />
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: {
    backgroundColor: scheme === 'dark' ? colors.mutedFill : colors.card,
    boxShadow: shadows.card,
  },
}));
