/** UTF-16 offsets, as `String.prototype.slice` takes them: `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Sorts `ranges` and replaces those that overlap with their union. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && start < previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
