import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  isBoldVariant,
  type TextVariant,
  typography,
  useTheme,
} from '../theme';
import { containsKannada, emboldenKannada } from './kannadaText';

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
  children,
  'aria-live': liveRegion,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  const hasKannada = containsKannada(children);
  return (
    <NativeText
      // Unlike View, React Native's Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign },
        hasKannada && !!props.numberOfLines && styles.truncatedKannada,
        style,
      ]}
      {...props}
    >
      {hasKannada && isBoldVariant(variant)
        ? emboldenKannada(children)
        : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // Truncated text is clipped to its box, and Kannada conjuncts reach below the line and past the last letter.
  truncatedKannada: {
    paddingBottom: 2,
    marginBottom: -2,
    paddingRight: 4,
  },
});
