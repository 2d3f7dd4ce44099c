import type { Phrase, PhraseKind, QuickAddFields, QuickAddOptions, TextRange } from './phrase';
import { scanPhrases } from './phrase-scanner';

const SEPARATORS = ' \t\n,;:-–—';
const CLOSING_PUNCTUATION = /^[,.;:!?]/;
const NON_PUNCTUATION = /[^\s,.;:!?\-–—]/;

export interface QuickAddResult extends QuickAddFields {
  description: string;
}

export interface QuickAddRecognition {
  result: QuickAddResult;
  /** In text order, with at most one phrase of each kind. */
  phrases: Phrase[];
}

export interface RecognitionOptions extends QuickAddOptions {
  /** A phrase that overlaps one of these ranges stays in the description. */
  dismissedRanges?: readonly TextRange[];
  /** A phrase of one of these kinds stays in the description. */
  ignoredKinds?: readonly PhraseKind[];
}

/** Keeps the last phrase of each kind. */
function selectPhrases(text: string, options: RecognitionOptions): Phrase[] {
  const { dismissedRanges = [], ignoredKinds = [] } = options;
  const candidates = scanPhrases(text, options).filter(
    ({ kind, start, end }) =>
      !ignoredKinds.includes(kind) &&
      !dismissedRanges.some((range) => range.start < end && start < range.end),
  );
  const hasRecurrence = candidates.some(({ kind }) => kind === 'recurrence');

  const phrasesByKind = new Map<PhraseKind, Phrase>();
  for (const { kind, start, end, fields, requiresRecurrence } of candidates) {
    if (phrasesByKind.has(kind) || (requiresRecurrence && !hasRecurrence)) continue;
    phrasesByKind.set(kind, { kind, start, end, fields });
  }
  return [...phrasesByKind.values()].reverse();
}

function trimSeparators(text: string, side: 'start' | 'end'): string {
  let [start, end] = [0, text.length];
  while (side === 'start' && start < end && SEPARATORS.includes(text[start])) start += 1;
  while (side === 'end' && start < end && SEPARATORS.includes(text[end - 1])) end -= 1;
  return text.slice(start, end);
}

/** Also removes the separator that a removed phrase leaves at either end or beside another. */
function joinAroundPhrase(before: string, after: string): string {
  const [head, tail] = [before.trim(), after.trim()];
  if (head === '') return trimSeparators(tail, 'start');
  return tail === '' || CLOSING_PUNCTUATION.test(tail)
    ? trimSeparators(head, 'end') + tail
    : `${head} ${tail}`;
}

function removePhrases(text: string, phrases: Phrase[]): string {
  return phrases.reduce(
    (description, { end }, index) =>
      joinAroundPhrase(description, text.slice(end, phrases[index + 1]?.start)),
    text.slice(0, phrases[0]?.start),
  );
}

/** Like `parseQuickAdd`, but also returns the ranges of the recognised phrases. */
export function recognizeQuickAdd(text: string, options: RecognitionOptions): QuickAddRecognition {
  const phrases = selectPhrases(text, options);
  const description = removePhrases(text, phrases).trim();
  if (!NON_PUNCTUATION.test(description)) {
    return { result: { description: text.trim() }, phrases: [] };
  }

  // An explicit date replaces the first date of a rule such as `every Monday`.
  const datePhrase = phrases.find(({ kind }) => kind === 'dueDate');
  const fields = Object.assign({}, ...phrases.map((phrase) => phrase.fields), datePhrase?.fields);
  return { result: { description, ...fields }, phrases };
}

/**
 * Reads a date, a recurrence, a `#group` and a priority from English text. The result has only the
 * recognised fields. Text that consists only of such phrases is returned as the description.
 */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  return recognizeQuickAdd(text, options).result;
}
