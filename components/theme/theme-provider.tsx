import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import {
  SHORT_LAYOUT_MAX_HEIGHT,
  STACKED_LAYOUT_MAX_WIDTH,
  TABLET_MIN_SIDE,
  WIDE_LAYOUT_MIN_WIDTH,
} from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_SIZE_SCALES } from '@/constants/typography';
import { useSetting } from '@/hooks/use-stores';
import { ThemeContext } from '@/hooks/use-theme';

import { applyThemePreference, useSystemFontScale } from './platform-appearance';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themePreference = useSetting('theme');
  const textSize = useSetting('textSize');
  const systemScheme = useColorScheme();
  const systemFontScale = useSystemFontScale();
  const { width, height } = useWindowDimensions();

  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const fontScale = Math.min(systemFontScale * TEXT_SIZE_SCALES[textSize], MAX_FONT_SCALE);
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const isStacked = width / fontScale < STACKED_LAYOUT_MAX_WIDTH;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isShort = height < SHORT_LAYOUT_MAX_HEIGHT;

  useEffect(() => applyThemePreference(themePreference), [themePreference]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ThemeContext value={{ colors, isDark, fontScale, isWide, isTablet, isStacked, isShort }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
