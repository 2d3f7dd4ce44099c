export const PREVIEW_ROW_COUNT = 3;

export const DEFAULT_PURGE_AGE_DAYS = 30;

/** From this number of tasks, a change takes long enough to show its progress. */
export const PROGRESS_MIN_TASK_COUNT = 200;

export const PROGRESS_FRACTIONS = { preparing: 1 / 3, saving: 2 / 3 } as const;

/** From this window width, divided by the font scale, two date fields fit on one line. */
export const SIDE_BY_SIDE_DATES_MIN_WIDTH = 370;
