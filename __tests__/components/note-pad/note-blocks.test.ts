import type { TextRange } from '@tickover/geocoder';
import fc from 'fast-check';

import { detectTappableSpans, splitNoteBlocks } from '@/components/note-pad/note-blocks';

function listSpanTexts(notes: string, platformAddresses: TextRange[] = []): string[][] {
  return splitNoteBlocks(notes, detectTappableSpans(notes, platformAddresses)).map((block) =>
    block.spans.map(({ start, end }) => notes.slice(start, end)),
  );
}

test('each line of a short note is a block, blank lines included', () => {
  expect(listSpanTexts('One\n\nSee https://example.com now\n')).toEqual([
    ['One'],
    [],
    ['See ', 'https://example.com', ' now'],
    [],
  ]);
});

test('an address that spans lines stays in one block', () => {
  expect(listSpanTexts('At Rose Cottage\nUsk at 10\nEnd', [{ start: 3, end: 19 }])).toEqual([
    ['At ', 'Rose Cottage\nUsk', ' at 10'],
    ['End'],
  ]);
});

test('a link replaces an address that overlaps it', () => {
  expect(detectTappableSpans('https://example.com/a', [{ start: 8, end: 15 }])).toEqual([
    { kind: 'link', start: 0, end: 21 },
  ]);
});

test('10,000 short lines make at most 200 blocks', () => {
  expect(splitNoteBlocks('a\n'.repeat(10_000), []).length).toBeLessThanOrEqual(200);
});

test('the blocks hold the whole text', () => {
  const fragments = fc.constantFrom('\n', ' ', 'word', '37 Balmoral Road', 'http://example.com');
  fc.assert(
    fc.property(fc.string({ unit: fragments, maxLength: 200, size: 'max' }), (notes) => {
      const lines = listSpanTexts(notes).map((spanTexts) => spanTexts.join(''));

      expect(lines.join('\n')).toBe(notes);
    }),
  );
});
