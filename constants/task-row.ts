export const ROW_SIZE = {
  checkbox: 24,
  priorityBadge: 20,
  noteBadge: 22,
  noteBadgeCorner: 3,
  noteBadgeFold: 9,
} as const;

/** Widths at a font scale of 1. */
export const COLUMN_WIDTH = {
  done: 44,
  priority: 20,
  note: 44,
  widePriority: 60,
  wideDueDate: 130,
  wideGroup: 140,
  wideRepeat: 120,
} as const;

export const SWIPE_DISTANCE = {
  /** Horizontal movement that starts a swipe. */
  activation: 16,
  /** Vertical movement that gives the gesture to the scroll view. */
  failure: 10,
  /** Releasing beyond this runs the action. */
  action: 80,
} as const;
