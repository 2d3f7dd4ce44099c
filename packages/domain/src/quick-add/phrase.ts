import type { CalendarDate } from '../calendar-date';
import type { TaskFields } from '../task';

export interface QuickAddOptions {
  today: CalendarDate;
  /** A BCP 47 tag. It sets the order of day and month in numeric dates. */
  locale: string;
  groupNames: readonly string[];
  /** A rule such as `every Monday` starts on or after this date. The default is `today`. */
  startDate?: CalendarDate;
}

export type QuickAddFields = Partial<
  Omit<TaskFields, 'description' | 'groupId' | 'notes'> & { groupName: string }
>;

/** The main field that a phrase sets. */
export type PhraseKind = 'dueDate' | 'recurrence' | 'recurrenceEndDate' | 'groupName' | 'priority';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Phrase extends TextRange {
  kind: PhraseKind;
  fields: QuickAddFields;
}

/**
 * Where a phrase is recognised. Words that also occur in ordinary text have a stricter position.
 * - `textEnd`: before the end of the text, punctuation, a time of day or another phrase.
 * - `clauseEnd`: like `textEnd`, or before a preposition.
 */
export type PhrasePosition = 'anywhere' | 'clauseEnd' | 'textEnd';

export interface PhraseCandidate extends Phrase {
  position: PhrasePosition;
  /** True for `from Monday` and `until June 30`, which have no meaning without a recurrence. */
  requiresRecurrence?: boolean;
}

export interface PhraseRule {
  /** Created by `createPhrasePattern`. */
  pattern: RegExp;
  /** Returns null when the matched words have no valid value. */
  parseMatch(
    match: RegExpExecArray,
    options: QuickAddOptions,
  ): Omit<PhraseCandidate, keyof TextRange> | null;
}

/** A lookahead that rejects a following apostrophe, hyphen, slash or letter. */
export const WORD_END = '(?=[,.;:!?]{0,3}(?:\\s|$))';

/**
 * Returns a sticky, case-insensitive pattern that ends with a word. A space in `source` matches one
 * to three whitespace characters. Every quantifier in `source` must be bounded, so that the time
 * of a scan is linear in the length of the text.
 */
export function createPhrasePattern(source: string): RegExp {
  return new RegExp(`(?:${source.replaceAll(' ', '\\s{1,3}')})${WORD_END}`, 'iy');
}

/** `pattern` must be sticky. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
