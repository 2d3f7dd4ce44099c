import type { Preferences } from '@tickover/domain';
import { useState } from 'react';

import { BROWSER_DEFAULT_FONT_SIZE } from '@/constants/typography';

function getBrowserFontScale(): number {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return rootFontSize / BROWSER_DEFAULT_FONT_SIZE;
}

export function useSystemFontScale(): number {
  const [fontScale] = useState(getBrowserFontScale);
  return fontScale;
}

/** Makes scroll bars and form controls follow `theme`. */
export function applyThemePreference(theme: Preferences['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
