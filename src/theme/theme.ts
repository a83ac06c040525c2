import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  avatarColors,
  type ColorPair,
  type Colors,
  darkColors,
  lightColors,
  type Tone,
  tones,
} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  avatarColors: ColorPair[];
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tones: tones.light,
    avatarColors: avatarColors.light,
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tones: tones.dark,
    avatarColors: avatarColors.dark,
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each colour scheme, and returns the hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
