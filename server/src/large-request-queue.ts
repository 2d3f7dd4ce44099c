import createLimit from 'p-limit';

const LARGE_BYTE_COUNT = 8 * 1024 * 1024;

export type LargeRequestQueue = <Result>(
  byteCount: number,
  operation: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs operations on more than `LARGE_BYTE_COUNT` of rows one at a time, and the others at once.
 * Parsed rows need several times their size on the heap.
 */
export function createLargeRequestQueue(): LargeRequestQueue {
  const runExclusive = createLimit(1);
  return (byteCount, operation) =>
    byteCount > LARGE_BYTE_COUNT ? runExclusive(operation) : operation();
}
