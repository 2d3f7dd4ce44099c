import type { TextRange } from './text-range';

const LINK_PATTERN = /\bhttps?:\/\/[\p{L}\p{N}][^\s<>"“”«»]*/giu;
const SENTENCE_PUNCTUATION = ".,;:!?'’*";
const BRACKET_PAIRS = ['()', '[]', '{}'];

/** The http and https URLs in `text`, in order. Time is linear in `text.length`. */
export function detectLinks(text: string): TextRange[] {
  return Array.from(text.matchAll(LINK_PATTERN), (match) => ({
    start: match.index,
    end: match.index + getLinkLength(match[0]),
  }));
}

/** Excludes trailing punctuation, and closing brackets that the URL itself did not open. */
function getLinkLength(candidate: string): number {
  const closers = BRACKET_PAIRS.filter((pair) => !candidate.includes(pair[0])).map(
    (pair) => pair[1],
  );
  const excludedCharacters = SENTENCE_PUNCTUATION + closers.join('');
  let length = candidate.length;
  while (excludedCharacters.includes(candidate[length - 1])) length -= 1;
  return length;
}
