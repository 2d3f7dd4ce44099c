export function* splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    yield items.slice(startIndex, startIndex + batchSize);
  }
}
