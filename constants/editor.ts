import { ICON_SIZE, SPACING } from './layout';

export const SHEET_SIZE = {
  /** The space under a focused input that is kept visible, for its error. */
  focusMargin: 32,
  handleArea: 20,
  handleWidth: 36,
  handleHeight: 5,
  maxWidth: 560,
  /** The least distance between the sheet and the status bar. */
  topGap: 8,
  /** The same for every task, so that Previous and Next stay in one position. */
  editorHeight: 664,
} as const;

export const SHEET_DURATION_MS = 220;

/** A drag shorter than this is a tap, and a longer horizontal drag scrolls the chips. */
export const SHEET_DRAG_THRESHOLD = 10;

/** A longer description is set as body text instead of as a title. */
export const MAX_TITLE_LENGTH = 80;

export const EDITOR_SIZE = {
  chipGap: 6,
  /** The width of a row's icon and the gap after it. */
  labelIndent: ICON_SIZE.md + SPACING.md,
  descriptionMaxHeight: 132,
  notesHeight: 76,
  priorityMinWidth: 220,
} as const;
