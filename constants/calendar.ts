export const CALENDAR_SIZE = {
  dayCell: 46,
  wideDayCell: 76,
  dayCircle: 26,
  statusDot: 6,
  stripDay: 48,
  /** Below this height the day's tasks stop shrinking and the screen scrolls. */
  minDayPanel: 208,
  wideDayPanelWidth: 380,
} as const;

/** The horizontal distance at which a drag becomes a swipe and stops scrolling. */
export const SWIPE_ACTIVATION_DISTANCE = 16;
/** The horizontal distance from which a swipe changes the month. */
export const SWIPE_MIN_DISTANCE = 48;

/** From this window width, divided by the font scale, the longest month fits the title size. */
export const LARGE_TITLE_MIN_WIDTH = 385;
