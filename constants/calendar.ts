export const CALENDAR_SIZE = {
  dayCell: 46,
  tabletDayCell: 76,
  /** The height of everything but the weeks in the wide layout, with room for the sync bar. */
  wideReservedHeight: 280,
  dayCircle: 26,
  statusDot: 6,
  stripDay: 46,
  stripGap: 6,
  /** Below this height the day's tasks stop shrinking and the screen scrolls. */
  minDayPanel: 208,
  wideDayPanelWidth: 380,
} as const;

/** The horizontal distance at which a drag becomes a swipe and stops scrolling. */
export const SWIPE_ACTIVATION_DISTANCE = 16;
/** The horizontal distance from which a swipe changes the month. */
export const SWIPE_MIN_DISTANCE = 48;

/** From this available width, divided by the font scale, the month has the title size. */
export const LARGE_TITLE_MIN_WIDTH = 190;
/** The average width of a bold character, as a fraction of the font size. */
export const TITLE_CHARACTER_WIDTH_RATIO = 0.6;
