import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  type TextVariant,
  typography,
  useTheme,
} from '../theme';

export const MAX_FONT_SCALE = 1.5;
/** For tabs, whose labels share one line. */
export const MAX_TAB_FONT_SCALE = 1.15;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <NativeText
      // Unlike View, React Native's Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign },
        !!props.numberOfLines && styles.truncated,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Truncated text is clipped to its box, and Kannada conjuncts reach below the line.
  truncated: { paddingBottom: 2, marginBottom: -2 },
});
