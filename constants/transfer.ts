/** The number of tasks that an import preview lists. */
export const IMPORT_PREVIEW_ROW_COUNT = 4;
/** The number of rows that an expanded warning lists at first, and adds on each "Show more". */
export const WARNING_PAGE_SIZE = 25;
/** A warning shows the start of a value, which can be as long as the file. */
export const WARNING_VALUE_LENGTH = 120;
/** The number of tasks that are validated between two updates of the progress bar. */
export const IMPORT_BATCH_SIZE = 500;
/** One frame at 60 Hz. */
export const PAINT_DELAY_MS = 16;
