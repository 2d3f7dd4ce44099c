import { FileError } from '../file-error';

/**
 * The size limit alone does not bound memory, because a value of 2 bytes can take 100 once parsed.
 * This allows 40 cells, properties or JSON values for each of 50,000 tasks.
 */
const MAX_IMPORT_VALUE_COUNT = 2_000_000;

export function assertValueCount(valueCount: number): void {
  if (valueCount > MAX_IMPORT_VALUE_COUNT) {
    const message = `file has more values than the limit of ${MAX_IMPORT_VALUE_COUNT}`;
    throw new FileError('tooManyValues', message, { limit: MAX_IMPORT_VALUE_COUNT });
  }
}

/** Counts the occurrences in `text` of any of `characters`, and allocates nothing. */
export function countCharacters(text: string, characters: string): number {
  let count = 0;
  for (const character of characters) {
    let index = text.indexOf(character);
    while (index !== -1) {
      count += 1;
      index = text.indexOf(character, index + 1);
    }
  }
  return count;
}
