import {
  DIRECTIONS,
  NAME_PARTICLES,
  POSTCODE_PATTERN,
  UNIT_NUMBER_PATTERN,
  UNIT_WORDS,
} from '../vocabulary';
import { ENTRANCE_WORDS, PROSE_WORDS, QUANTITY_WORDS } from './prose-words';
import { continuesPhrase, isAfterComma, isAfterSpace, type Word } from './split-words';

const MAX_SEGMENT_COUNT = 6;
const MAX_SEGMENT_WORD_COUNT = 6;
const MAX_LOWER_CASE_WORD_COUNT = 4;
const LINE_BREAK_PATTERN = /^[,.]? ?\r?\n[ \t]*$/;

/**
 * The index after the direction, flat number, town, postcode and country that follow a street name
 * ending before `words[streetEnd]`. A town that is left out could put the pin in another town, so
 * a few unknown words count as a town unless they read as prose.
 */
export function findLocalityEnd(words: readonly Word[], streetEnd: number): number {
  const isLowerCase = !words[streetEnd - 1].isCapitalized;
  let end = skipDirection(words, streetEnd);
  let hasTown = false;
  for (let count = 0; count < MAX_SEGMENT_COUNT && end < words.length; count++) {
    const unitEnd = skipUnit(words, end);
    if (unitEnd > end) {
      end = unitEnd;
      continue;
    }
    const segmentEnd = LINE_BREAK_PATTERN.test(words[end].gap)
      ? skipLocalityLine(words, end, hasTown)
      : skipSegment(words, end, isLowerCase || !hasTown);
    if (segmentEnd === end) break;
    end = segmentEnd;
    hasTown = true;
  }
  return end;
}

function skipDirection(words: readonly Word[], start: number): number {
  let end = start;
  while (end < start + 2 && continuesPhrase(words, end) && DIRECTIONS.has(words[end].canonical))
    end += 1;
  return end;
}

/** "Apt 2B", "#3" or "2nd floor". */
function skipUnit(words: readonly Word[], start: number): number {
  const [first, second] = [words[start], words.at(start + 1)];
  if (/^\.?,? ?# ?$/.test(first.gap) && UNIT_NUMBER_PATTERN.test(first.folded)) return start + 1;
  if (!second || !/^\.? ?#?$/.test(second.gap)) return start;
  if (!isAfterComma(first) && !continuesPhrase(words, start)) return start;
  const isUnit =
    (UNIT_WORDS.has(first.folded) && UNIT_NUMBER_PATTERN.test(second.folded)) ||
    (/^(\d+|ground|top)$/.test(first.canonical) && /^(floor|fl)$/.test(second.folded));
  return isUnit ? start + 2 : start;
}

/** A line of a multi-line address: only names and postcodes, and no second town. */
function skipLocalityLine(words: readonly Word[], start: number, hasTown: boolean): number {
  const end = skipNames(words, start, false);
  const hasPostcode = words.slice(start, end).some((word) => isPostcode(word));
  const endsLine = end === words.length || /^,|^\.? ?\r?\n/.test(words[end].gap);
  return endsLine && (hasPostcode || !hasTown) ? end : start;
}

function skipSegment(words: readonly Word[], start: number, allowsLowerCase: boolean): number {
  const word = words[start];
  const isAttached =
    isAfterComma(word) ||
    isAfterSpace(word) ||
    (continuesPhrase(words, start) &&
      (words[start - 1].folded.length === 1 || !startsSentence(words, start)));
  if (!isAttached) return start;
  // "12 High Street in Oxford"
  const nameStart = word.folded === 'in' && isAfterSpace(words[start + 1]) ? start + 1 : start;
  const end = skipNames(words, nameStart, allowsLowerCase && !words[nameStart].isCapitalized);
  return end > nameStart ? end : start;
}

/** After "St." a capitalised word is a town, unless lower-case words follow it. */
function startsSentence(words: readonly Word[], index: number): boolean {
  const next = words.at(index + 1);
  return next !== undefined && isAfterSpace(next) && !next.isCapitalized && !isPostcode(next);
}

function skipNames(words: readonly Word[], start: number, allowsLowerCase: boolean): number {
  const maxCount = allowsLowerCase ? MAX_LOWER_CASE_WORD_COUNT : MAX_SEGMENT_WORD_COUNT;
  let end = start;
  for (let index = start; index < start + maxCount && index < words.length; index++) {
    const word = words[index];
    if (index > start && !continuesName(words, index)) break;
    if (NAME_PARTICLES.has(word.folded) && !word.isCapitalized) continue;
    if (startsPhoneNumber(words, index)) break;
    if (!isPostcode(word) && !isName(words, index, allowsLowerCase)) break;
    end = index + 1;
  }
  return end;
}

/** Of all periods, only those in "D.C." and "St. Albans" are inside a name. */
function continuesName(words: readonly Word[], index: number): boolean {
  const isAfterAbbreviation = /^(.|st|ste|mt|ft)$/.test(words[index - 1].folded);
  return isAfterSpace(words[index]) || (isAfterAbbreviation && continuesPhrase(words, index));
}

function isPostcode(word: Word): boolean {
  return POSTCODE_PATTERN.test(word.folded);
}

function startsPhoneNumber(words: readonly Word[], index: number): boolean {
  const next = words.at(index + 1);
  return (
    /^0\d+$/.test(words[index].folded) && isAfterSpace(next) && /^\d{3}/.test(next?.folded ?? '')
  );
}

/** The "OR" of "Portland, OR" and "portland or 97201", which is otherwise prose. */
function isStateCode(words: readonly Word[], index: number): boolean {
  const [previous, word, next] = [words[index - 1], words[index], words.at(index + 1)];
  if (word.folded.length !== 2 || /\d/.test(word.folded)) return false;
  return (
    (word.isUpperCase && !previous.isUpperCase) ||
    (isAfterSpace(next) && /^\d{5}/.test(next?.folded ?? ''))
  );
}

function isName(words: readonly Word[], index: number, allowsLowerCase: boolean): boolean {
  const { folded, isCapitalized } = words[index];
  if (isStateCode(words, index)) return true;
  if (/\d/.test(folded) || PROSE_WORDS.has(folded) || UNIT_WORDS.has(folded)) return false;
  if (isCapitalized) return true;
  return (
    allowsLowerCase && folded !== 'in' && !QUANTITY_WORDS.has(folded) && !ENTRANCE_WORDS.has(folded)
  );
}
