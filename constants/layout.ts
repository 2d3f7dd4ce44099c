export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { badge: 6, page: 8, button: 12, card: 14, sheet: 20, round: 999 } as const;

export const BORDER = { thin: 1, medium: 1.5, thick: 3, pageEdge: 4 } as const;

export const ICON_SIZE = { xs: 13, sm: 16, md: 20, lg: 24, xl: 36 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

export const SIZE = {
  touchTarget: 44,
  button: 48,
  chip: 36,
  segment: 36,
  row: 54,
  groupDot: 8,
  iconTile: 44,
  emptyStateIcon: 72,
  progressBar: 6,
  switchWidth: 46,
  switchHeight: 28,
  switchThumb: 24,
  markSmall: 40,
  markMedium: 52,
  markLarge: 76,
  tabBar: 54,
  pagerBar: 60,
  sideRail: 240,
} as const;

export const MAX_WIDTH = { text: 300, dialog: 380, form: 440, content: 680, page: 1120 } as const;

/** From this window width, rows have seven columns and the tabs are a side rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Below this window height, headers scroll with their content and decoration is omitted. */
export const SHORT_LAYOUT_MAX_HEIGHT = 600;

/** Below this window width, divided by the font scale, side-by-side content is stacked. */
export const STACKED_LAYOUT_MAX_WIDTH = 290;

/** From this length of the window's shorter side, the device counts as a tablet. */
export const TABLET_MIN_SIDE = 700;
