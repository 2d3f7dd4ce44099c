export const NOTE_LINE_HEIGHT = 36;

/** The pause in typing after which the notes are saved. */
export const NOTE_SAVE_DELAY_MS = 500;

/** From this length, the Note Pad shows the character count beside its limit. */
export const NOTE_COUNTER_MIN_LENGTH = 18_000;
