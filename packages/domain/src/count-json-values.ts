const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const ARRAY_START = '['.charCodeAt(0);
const OBJECT_START = '{'.charCodeAt(0);

/**
 * Counts the values of a JSON text without allocating them; an empty container counts twice. A
 * size limit alone does not bound memory: `JSON.parse` needs 20 times the size of `[{},{},…]`.
 */
export function countJsonValues(text: string): number {
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (code === QUOTE) isInString = !isInString;
    else if (code === BACKSLASH) index += 1;
    else if (!isInString && (code === COMMA || code === ARRAY_START || code === OBJECT_START)) {
      valueCount += 1;
    }
  }
  return valueCount;
}
