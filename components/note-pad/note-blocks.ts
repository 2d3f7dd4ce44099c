import { detectAddresses, detectLinks, mergeRanges, type TextRange } from '@tickover/geocoder';

/** Bounds the number of views for notes that have thousands of short lines. */
const MAX_BLOCK_COUNT = 200;

export interface NoteSpan extends TextRange {
  kind: 'text' | 'address' | 'link';
}

/** One or more whole lines, without the final line break. `spans` cover it with no gap. */
export interface NoteBlock extends TextRange {
  spans: NoteSpan[];
}

/** Returns the addresses and links of `notes` in order. A link replaces an address it overlaps. */
export function detectTappableSpans(notes: string, platformAddresses: TextRange[]): NoteSpan[] {
  const links = detectLinks(notes);
  const addresses = mergeRanges([...detectAddresses(notes), ...platformAddresses]).filter(
    (address) => !links.some((link) => link.start < address.end && address.start < link.end),
  );
  return [
    ...links.map((range): NoteSpan => ({ ...range, kind: 'link' })),
    ...addresses.map((range): NoteSpan => ({ ...range, kind: 'address' })),
  ].sort((left, right) => left.start - right.start);
}

function findLineEnd(notes: string, index: number): number {
  const lineBreakIndex = notes.indexOf('\n', index);
  return lineBreakIndex === -1 ? notes.length : lineBreakIndex;
}

/** Splits `notes` at line breaks, but never inside one of `tappableSpans`. */
export function splitNoteBlocks(notes: string, tappableSpans: NoteSpan[]): NoteBlock[] {
  const minBlockLength = Math.floor(notes.length / MAX_BLOCK_COUNT);
  const blocks: NoteBlock[] = [];
  let spanIndex = 0;

  for (let start = 0; start <= notes.length;) {
    const spans: NoteSpan[] = [];
    let end = findLineEnd(notes, start + minBlockLength);
    let textStart = start;
    for (; spanIndex < tappableSpans.length && tappableSpans[spanIndex].start < end; spanIndex++) {
      const span = tappableSpans[spanIndex];
      spans.push({ kind: 'text', start: textStart, end: span.start }, span);
      textStart = span.end;
      if (span.end > end) end = findLineEnd(notes, span.end);
    }
    spans.push({ kind: 'text', start: textStart, end });
    blocks.push({ start, end, spans: spans.filter((span) => span.start < span.end) });
    start = end + 1;
  }
  return blocks;
}
