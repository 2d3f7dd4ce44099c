/** Below this window width, divided by the font scale, the sort button shows only its icon. */
export const SORT_LABEL_MIN_WIDTH = 350;

export const LIST_SIZE = { pageHeader: 68, columnHeadings: 24 } as const;

/** Far enough for FlashList to keep every row of a page mounted. */
export const ROW_DRAW_DISTANCE = 2000;

/** The rows that a large phone shows before it is scrolled. A browser renders them first. */
export const INITIAL_ROW_COUNT = 11;

export const PAGE_TURN = { perspective: 1600, angleDegrees: 90 } as const;

/** The ruled lines that an empty state replaces. */
export const EMPTY_STATE_LINE_COUNT = 6;
