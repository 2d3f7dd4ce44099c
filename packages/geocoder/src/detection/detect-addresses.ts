import { MAX_GEOCODE_TEXT_LENGTH } from '../geocode-result';
import { HOUSE_NUMBER_PATTERN } from '../vocabulary';
import { findLocalityEnd } from './find-locality-end';
import { findStreetEnd } from './find-street-end';
import { isAfterComma, isAfterSpace, splitWords, type Word } from './split-words';
import type { TextRange } from './text-range';

/**
 * The street addresses in `text`, in order and not overlapping. An address is a house number, a
 * street name with a street word, and any town and postcode after it, which may be on the next
 * lines. Each word is examined a bounded number of times, so time is linear in `text.length`.
 */
export function detectAddresses(text: string): TextRange[] {
  const words = splitWords(text);
  const ranges: TextRange[] = [];
  let index = 0;
  while (index < words.length) {
    const end = findAddressEnd(words, index);
    if (end !== null)
      ranges.push({ start: words[index].start, end: getEndOffset(text, words[end - 1]) });
    index = end ?? index + 1;
  }
  return ranges.filter(({ start, end }) => end - start <= MAX_GEOCODE_TEXT_LENGTH);
}

function findAddressEnd(words: readonly Word[], numberIndex: number): number | null {
  if (!isHouseNumber(words, numberIndex)) return null;
  const hasNumberSuffix = /^(bis|ter|1\/2)$/.test(words[numberIndex + 1]?.folded ?? '');
  const streetStart = numberIndex + (hasNumberSuffix ? 2 : 1);
  if (!isAfterSpace(words[streetStart]) && !isAfterComma(words[streetStart])) return null;
  // In "Flat 2, 19 Park Road" the house number is 19.
  if (isAfterComma(words[streetStart]) && /^\d+$/.test(words[streetStart].folded)) return null;

  const isInSentence =
    numberIndex > 0 && isAfterSpace(words[numberIndex]) && words[numberIndex - 1].folded !== 'at';
  const streetEnd = findStreetEnd(words, streetStart, isInSentence);
  return streetEnd === null ? null : findLocalityEnd(words, streetEnd);
}

/** Excludes the end of a time, a decimal or a URL, and an amount of money. */
function isHouseNumber(words: readonly Word[], index: number): boolean {
  const { folded, gap } = words[index];
  if (!HOUSE_NUMBER_PATTERN.test(folded)) return false;
  const isAfterDigit = index > 0 && /\d$/.test(words[index - 1].folded);
  return !/[$£€=/?&]/.test(gap.slice(-1)) && !(isAfterDigit && /^[:.,]$/.test(gap));
}

/** Includes the last period of "D.C." or "N.W.". */
function getEndOffset(text: string, lastWord: Word): number {
  return lastWord.gap === '.' && text[lastWord.end] === '.' ? lastWord.end + 1 : lastWord.end;
}
