import type { Preferences } from '@tickover/domain';
import { Appearance, useWindowDimensions } from 'react-native';

export function useSystemFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Makes the keyboard, the pickers and other system views follow `theme`. */
export function applyThemePreference(theme: Preferences['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
