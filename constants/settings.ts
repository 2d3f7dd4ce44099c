import type { Language } from '@tickover/domain';

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

/** Translation keys, in the order of `GROUP_COLORS`. */
export const GROUP_COLOR_NAMES = [
  'indigo',
  'teal',
  'purple',
  'brown',
  'green',
  'blue',
  'pink',
  'grey',
] as const;

export const SWATCH_SIZE = { row: 24, picker: 40 } as const;

/** Four swatches to a line. */
export const SWATCH_CELL_WIDTH = '25%';
