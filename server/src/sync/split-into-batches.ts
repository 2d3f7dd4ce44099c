/** Bounds the time for which a push occupies the event loop between two awaits. */
export const BATCH_SIZE = 500;

export function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
