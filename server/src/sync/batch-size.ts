/** Bounds the time for which a push occupies the event loop between two awaits. */
export const BATCH_SIZE = 500;
