export const LIGHT_COLORS = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  text: '#11181C',
  secondaryText: '#5F676C',
  disabledText: '#B4B9BC',
  divider: '#E6E8EA',
  /** The outline of a control, with 3:1 contrast on `surface`. */
  outline: '#8A9297',
  accent: '#0A7EA4',
  accentForeground: '#FFFFFF',
  accentText: '#086A8A',
  accentBackground: '#E1F0F5',
  overdueText: '#B42318',
  overdueBackground: '#FDECEA',
  overdueDot: '#E5484D',
  dueTodayText: '#8A5200',
  dueTodayBackground: '#FFF3D6',
  dueTodayDot: '#F5A623',
  noteText: '#3B3200',
  noteSecondaryText: '#6E6324',
  noteBackground: '#FFF6C2',
  noteDivider: '#E9DD96',
  noteBadge: '#FFE66D',
  noteBadgeText: '#3B3200',
  inverseSurface: '#11181C',
  inverseText: '#FFFFFF',
  inverseAccent: '#4DB8D9',
  switchTrack: '#D5D9DC',
  switchThumb: '#FFFFFF',
  brand: '#0A7EA4',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#1A1A1A',
  surface: '#2C2C2C',
  text: '#ECEDEE',
  secondaryText: '#A8AEB3',
  disabledText: '#5E6366',
  divider: '#404040',
  outline: '#83898E',
  accent: '#4DB8D9',
  accentForeground: '#04202A',
  accentText: '#4DB8D9',
  accentBackground: '#24404A',
  overdueText: '#FF9A8F',
  overdueBackground: '#472A29',
  dueTodayText: '#FFC85C',
  dueTodayBackground: '#42371F',
  noteText: '#F3E9B5',
  noteSecondaryText: '#C2B880',
  noteBackground: '#332E17',
  noteDivider: '#4D4623',
  inverseSurface: '#ECEDEE',
  inverseText: '#11181C',
  inverseAccent: '#086A8A',
  switchTrack: '#505356',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Indexed by `Group.colorIndex`. */
export const GROUP_COLORS = [
  '#7986CB',
  '#4DB6AC',
  '#BA68C8',
  '#A1887F',
  '#81C784',
  '#4FC3F7',
  '#F06292',
  '#90A4AE',
] as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.1)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.22)',
} as const;
