import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  type AccentName,
  type ColorName,
  darkTheme,
  lightTheme,
  type Theme,
} from '@/constants/theme';

/** A theme colour, or an accent, which stands for that accent's text colour. */
export type ForegroundColor = ColorName | AccentName;

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

function isAccentName(name: ForegroundColor): name is AccentName {
  return name in lightTheme.accents;
}

export function useForegroundColor(name: ForegroundColor): string {
  const theme = useTheme();
  return isAccentName(name) ? theme.accents[name].text : theme.colors[name];
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
