import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Builds the style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
