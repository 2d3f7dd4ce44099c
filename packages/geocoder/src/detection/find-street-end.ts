import {
  DIRECTIONS,
  NAME_PARTICLES,
  ONE_WORD_STREETS,
  STREET_PREFIXES,
  STREET_SUFFIXES,
  UNAMBIGUOUS_STREET_PREFIXES,
  UNAMBIGUOUS_STREET_SUFFIXES,
  UNIT_WORDS,
} from '../vocabulary';
import { MODIFIER_SUFFIXES, PROSE_WORDS, QUANTITY_WORDS } from './prose-words';
import { continuesPhrase, isAfterSpace, type Word } from './split-words';

const MAX_STREET_WORD_COUNT = 7;
const MAX_LOWER_CASE_NAME_WORD_COUNT = 3;

/**
 * The index after the street name that starts at `words[start]`, or null if none starts there.
 * `isInSentence` says that other words lead up to the house number.
 */
export function findStreetEnd(
  words: readonly Word[],
  start: number,
  isInSentence: boolean,
): number | null {
  const phrase = readPhrase(words, start);
  if (phrase.length === 0) return null;
  const wordCount = countPrefixStreetWords(phrase) ?? countSuffixStreetWords(phrase, isInSentence);
  return wordCount === null ? null : start + wordCount;
}

/** The words from `start` that punctuation, prose or a flat number does not interrupt. */
function readPhrase(words: readonly Word[], start: number): Word[] {
  const phrase: Word[] = [];
  for (let index = start; index < words.length && phrase.length < MAX_STREET_WORD_COUNT; index++) {
    const word = words[index];
    const isInterrupted = index > start && !continuesPhrase(words, index);
    if (isInterrupted || PROSE_WORDS.has(word.folded)) break;
    if (index > start && UNIT_WORDS.has(word.folded) && /\d/.test(words[index + 1]?.folded ?? ''))
      break;
    phrase.push(word);
  }
  return phrase;
}

/** French word order: "rue des Roses". */
function countPrefixStreetWords(phrase: Word[]): number | null {
  const [prefix, firstName] = phrase;
  if (!STREET_PREFIXES.has(prefix.canonical) || phrase.length < 2) return null;
  if (STREET_SUFFIXES.has(firstName.canonical) && firstName.canonical !== 'st') return null;
  const isStreet =
    UNAMBIGUOUS_STREET_PREFIXES.has(prefix.canonical) ||
    /^(de|du|des)$/.test(firstName.folded) ||
    firstName.isCapitalized;
  if (!isStreet) return null;

  let wordCount = 2;
  while (wordCount < phrase.length && continuesName(phrase[wordCount - 1], phrase[wordCount])) {
    wordCount += 1;
  }
  while (NAME_PARTICLES.has(phrase[wordCount - 1].folded)) wordCount -= 1;
  return wordCount > 1 ? wordCount : null;
}

function continuesName(previous: Word, word: Word): boolean {
  if (/^\d{3}/.test(word.folded)) return false;
  return (
    word.isCapitalized ||
    !previous.isCapitalized ||
    NAME_PARTICLES.has(word.folded) ||
    /^\d/.test(word.folded)
  );
}

/** English word order: "Stelvio Park Drive". The last suffix in the phrase ends the name. */
function countSuffixStreetWords(phrase: Word[], isInSentence: boolean): number | null {
  if (isQuantity(phrase)) return null;
  for (let index = phrase.length - 1; index >= 0; index--) {
    const suffix = phrase[index];
    const isStreet =
      ONE_WORD_STREETS.has(suffix.canonical) ||
      (index > 0 && STREET_SUFFIXES.has(suffix.canonical));
    if (isStreet && isPlausibleName(phrase, index, isInSentence)) return index + 1;
  }
  return null;
}

/** "10 Min Drive" is a quantity, but "10 Mile End Road" is an address. */
function isQuantity(phrase: Word[]): boolean {
  const [firstWord] = phrase;
  if (!QUANTITY_WORDS.has(firstWord.folded)) return false;
  const isTime = /^(am|pm|mins?|minutes)$/.test(firstWord.folded);
  const isProperName =
    firstWord.isCapitalized &&
    phrase.some((word) => word.isCapitalized && UNAMBIGUOUS_STREET_SUFFIXES.has(word.canonical));
  return isTime || !isProperName;
}

function isPlausibleName(phrase: Word[], suffixIndex: number, isInSentence: boolean): boolean {
  const suffix = phrase[suffixIndex];
  const names = phrase.slice(0, suffixIndex);
  if (suffixIndex > 0 && !isAfterSpace(suffix)) return false;
  // A number is a name only directly before the suffix: "34th Street", "W 34th Street".
  const isNumberMisplaced = names.some(
    (name, index) => /^\d/.test(name.folded) && !STREET_SUFFIXES.has(phrase[index + 1].canonical),
  );
  if (isNumberMisplaced) return false;
  if (names.length > 1 && NAME_PARTICLES.has(names[names.length - 1].folded)) return false;

  const isNameCapitalized = names.every(
    (name) =>
      name.isCapitalized ||
      /^\d/.test(name.folded) ||
      NAME_PARTICLES.has(name.folded) ||
      DIRECTIONS.has(name.canonical),
  );
  if (suffix.isCapitalized) return isNameCapitalized;
  if (names.some((name) => name.folded === 'in' || QUANTITY_WORDS.has(name.folded))) return false;
  if (UNAMBIGUOUS_STREET_SUFFIXES.has(suffix.canonical)) return true;
  const next = phrase.at(suffixIndex + 1);
  const isModifier = MODIFIER_SUFFIXES.has(suffix.canonical) && /^\D+$/.test(next?.folded ?? '');
  return !isInSentence && !isModifier && names.length <= MAX_LOWER_CASE_NAME_WORD_COUNT;
}
