import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, LIGHT_COLORS } from '@/constants/colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's text size multiplied by the app's setting, at most `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True from 900 points wide. */
  isWide: boolean;
  /** True when both sides of the window are at least 700 points. */
  isTablet: boolean;
  /** True when text is so large for the window that side-by-side content must be stacked. */
  isStacked: boolean;
  /** True below 600 points high. */
  isShort: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  fontScale: 1,
  isWide: false,
  isTablet: false,
  isStacked: false,
  isShort: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on the colours. It builds them once for each palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
