/**
 * The index file: UTF-8 lines of `key<TAB>JSON`, sorted by key. A lookup is a binary search over
 * the bytes, so opening the file parses nothing and allocates nothing.
 */

const TAB = 0x09;
const LINE_FEED = 0x0a;

export interface IndexTable {
  /** The parsed JSON stored under `key`, or undefined. */
  getValue(key: string): unknown;
}

/** No key may contain a tab or a line feed. */
export function encodeIndexTable(entries: ReadonlyMap<string, unknown>): Uint8Array {
  // The default order compares UTF-16 code units, as `<` in `getValue` does.
  const lines = [...entries.keys()]
    .sort()
    .map((key) => `${key}\t${JSON.stringify(entries.get(key))}\n`);
  return new TextEncoder().encode(lines.join(''));
}

export function openIndexTable(bytes: Uint8Array): IndexTable {
  const decoder = new TextDecoder();
  return {
    getValue(key) {
      // Both bounds are always at the start of a line.
      let low = 0;
      let high = bytes.length;
      while (low < high) {
        const middle = (low + high) >>> 1;
        const lineStart = middle === low ? low : bytes.lastIndexOf(LINE_FEED, middle - 1) + 1;
        const keyEnd = bytes.indexOf(TAB, lineStart);
        const lineEnd = bytes.indexOf(LINE_FEED, middle);
        if (keyEnd < 0 || lineEnd < 0) throw new Error(`index is truncated at byte ${lineStart}`);

        const lineKey = decoder.decode(bytes.subarray(lineStart, keyEnd));
        if (lineKey === key) return JSON.parse(decoder.decode(bytes.subarray(keyEnd + 1, lineEnd)));
        if (lineKey < key) low = lineEnd + 1;
        else high = lineStart;
      }
      return undefined;
    },
  };
}
