import type { Preferences } from '@tickover/domain';

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;
export type FontWeightName = keyof typeof FONT_WEIGHTS;

export const TYPOGRAPHY = {
  display: { fontSize: 38, lineHeight: 46, weight: 'bold' },
  dayNumber: { fontSize: 34, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  lead: { fontSize: 18, lineHeight: 26, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 21, weight: 'regular' },
  control: { fontSize: 14, lineHeight: 19, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  metadata: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  columnHeader: { fontSize: 11, lineHeight: 14, weight: 'semibold' },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const TEXT_SIZE_SCALES: Record<Preferences['textSize'], number> = {
  small: 0.9,
  standard: 1,
  large: 1.15,
  extraLarge: 1.3,
};

/** The limit of the system's text size and the app's setting, multiplied. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a shape or bar of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const UPPERCASE_LETTER_SPACING = 0.8;
export const BROWSER_DEFAULT_FONT_SIZE = 16;
/** The stack that react-native-web gives to text. */
export const BROWSER_FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
