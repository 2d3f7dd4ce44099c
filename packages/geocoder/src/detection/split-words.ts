import { foldText, getCanonicalWord } from '../vocabulary';
import type { TextRange } from './text-range';

export interface Word extends TextRange {
  folded: string;
  canonical: string;
  isCapitalized: boolean;
  isUpperCase: boolean;
  /** The characters between the previous word, or the start of the text, and this word. */
  gap: string;
}

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’/-][\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;
const MAX_ABBREVIATION_LENGTH = 4;
const SPACE_PATTERN = /^[ \t\u00a0]{1,3}$/;
const PERIOD_PATTERN = /^\. ?$/;
const COMMA_PATTERN = /^\.? ?, {0,2}$/;

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: spelling, index: start } of text.matchAll(WORD_PATTERN)) {
    const folded = foldText(spelling);
    words.push({
      start,
      end: start + spelling.length,
      folded,
      canonical: getCanonicalWord(folded),
      isCapitalized: /^(?:[dl]['’])?\p{Lu}/u.test(spelling),
      isUpperCase: spelling === spelling.toUpperCase(),
      gap: text.slice(words.at(-1)?.end ?? 0, start),
    });
  }
  return words;
}

export function isAfterSpace(word: Word | undefined): boolean {
  return word !== undefined && SPACE_PATTERN.test(word.gap);
}

export function isAfterComma(word: Word | undefined): boolean {
  return word !== undefined && COMMA_PATTERN.test(word.gap);
}

/** True if only a space, or the period of an abbreviation, precedes `words[index]`. */
export function continuesPhrase(words: readonly Word[], index: number): boolean {
  if (index >= words.length) return false;
  const { folded } = words[index - 1];
  const isAbbreviation =
    folded.length <= MAX_ABBREVIATION_LENGTH && !/\d|^(road|lane|way)$/.test(folded);
  return isAfterSpace(words[index]) || (isAbbreviation && PERIOD_PATTERN.test(words[index].gap));
}
