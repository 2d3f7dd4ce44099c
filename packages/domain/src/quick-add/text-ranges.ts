import type { TextRange } from './phrase';

/** Moves `ranges` with the edit from `previousText` to `text`, and drops those that it changes. */
export function moveTextRanges(
  ranges: readonly TextRange[],
  previousText: string,
  text: string,
): TextRange[] {
  const lengthChange = text.length - previousText.length;
  return ranges.flatMap((range) => {
    if (text.startsWith(previousText.slice(0, range.end))) return range;
    if (!text.endsWith(previousText.slice(range.start))) return [];
    return { start: range.start + lengthChange, end: range.end + lengthChange };
  });
}
