import { POSTCODE_PATTERN } from '../vocabulary';
import type { AddressIndex, Area } from './address-index';
import { joinTokens, type Token } from './tokenize';

/** A name or postcode after the street. */
export interface Term extends Token {
  /** Everything that it can denote. Empty if the index does not know it. */
  areas: Area[];
  isPostcode: boolean;
}

const MAX_TERM_TOKEN_COUNT = 5;
const POSTCODE_SECOND_HALF_PATTERN = /^\d([a-z]{2}|[a-z]\d)?$/;

/** Takes the longest known name at each step, so "Newport Pagnell" is not read as "Newport". */
export function parseLocality(index: AddressIndex, tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  let start = 0;
  while (start < tokens.length) {
    const { text, startsSegment } = tokens[start];
    const { tokenCount, areas } = findLongestName(index, tokens, start);
    const isSecondHalf = terms.at(-1)?.isPostcode && POSTCODE_SECOND_HALF_PATTERN.test(text);
    // "in" introduces a town ("in Oxford"), except as the code of Indiana before a ZIP code.
    const isPreposition = text === 'in' && /^\D/.test(tokens[start + 1]?.text ?? '');
    if (!isSecondHalf && !isPreposition) {
      terms.push({
        text: joinTokens(tokens.slice(start, start + tokenCount)),
        startsSegment,
        areas,
        isPostcode: POSTCODE_PATTERN.test(text),
      });
    }
    start += tokenCount;
  }
  return terms;
}

function findLongestName(
  index: AddressIndex,
  tokens: readonly Token[],
  start: number,
): { tokenCount: number; areas: Area[] } {
  const candidates = takeSegment(tokens, start).slice(0, MAX_TERM_TOKEN_COUNT);
  for (let tokenCount = candidates.length; tokenCount > 0; tokenCount--) {
    const areas = index.getAreas(joinTokens(candidates.slice(0, tokenCount)));
    if (areas.length > 0) return { tokenCount, areas };
  }
  return { tokenCount: 1, areas: [] };
}

/** The items from `start` to the next comma or line break. */
export function takeSegment<Item extends Token>(items: readonly Item[], start: number): Item[] {
  const end = items.findIndex((item, index) => index > start && item.startsSegment);
  return items.slice(start, end < 0 ? undefined : end);
}

export function isUnknownWord(term: Term): boolean {
  return term.areas.length === 0 && !term.isPostcode;
}
