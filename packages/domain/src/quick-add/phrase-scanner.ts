// Finds phrases in two passes. The first takes the longest candidate at each word. The second runs
// backwards, because a candidate's position is valid when the next words are themselves a phrase.

import { normalizeGroupName } from '../group';
import { DATE_RULES } from './date-rules';
import { findGroupPhrase } from './group-phrase';
import {
  createPhrasePattern,
  matchAt,
  type PhraseCandidate,
  type PhraseRule,
  type QuickAddOptions,
} from './phrase';
import { RECURRENCE_RULES } from './recurrence-rules';

const PRIORITY_RULE: PhraseRule = {
  pattern: createPhrasePattern('(?:p|priority )([1-5])(?! of\\b)'),
  parseMatch: ([phraseText, digit]) => ({
    kind: 'priority',
    fields: { priority: Number(digit) },
    // The other spellings also qualify a noun: `Fix P1 bugs`.
    position: phraseText === `p${digit}` ? 'anywhere' : 'clauseEnd',
  }),
};

const RULES = [...RECURRENCE_RULES, ...DATE_RULES, PRIORITY_RULE];

/** After these words a date or an adverb is part of a noun phrase: `Black Friday`, `part 1/2`. */
const NOUN_PHRASE_WORD = new RegExp(
  `^(?:${[
    'the|a|an|my|your|our|his|their',
    'of|about|to|than|since|after|and|or|from|until|till|is',
    'every|each|other|last|first|second|third|fourth|\\d+(?:st|nd|rd|th)',
    'black|cyber|good|easter|ash|palm|shrove',
  ].join('|')})$`,
  'i',
);
const NUMBERED_NOUN =
  /^(?:chapter|part|page|step|episode|season|size|score|scored|rate|rated|version|flat|room)s?$/i;
const PREPOSITION_START = /^(?:on|by|due|before|starting|in|next|every|each)\s/i;
const CAPITALIZED_WORD = /^[A-Z][a-z]+$/;

const TEXT_END = /[,.;:!?]|\s*$|\s+(?:[-–—(]|(?:at\s)?\d\d?(?::\d\d|\s?[ap]m\b)|at\s\d)/iy;
const CLAUSE_END =
  /\s+(?:about|after|at|before|for|from|if|please|re|to|until|when|with|without)\b/iy;

interface Word {
  text: string;
  start: number;
}

/** `precedingWords` has the two words before `candidate`, or fewer at the start of the text. */
function continuesOrdinaryText(
  candidate: PhraseCandidate,
  phraseText: string,
  precedingWords: Word[],
): boolean {
  const previousWord = precedingWords.at(-1)?.text ?? '';
  if (candidate.kind === 'groupName' || PREPOSITION_START.test(phraseText)) return false;
  if (candidate.kind === 'priority') return /^(?:the|a|page)$/i.test(previousWord);
  if (NOUN_PHRASE_WORD.test(previousWord)) return true;
  if (candidate.position === 'textEnd') return NUMBERED_NOUN.test(previousWord);
  // A capitalised adverb after a capitalised word is a title: `Buy Guardian Weekly`.
  return (
    candidate.kind === 'recurrence' &&
    precedingWords.length > 1 &&
    CAPITALIZED_WORD.test(previousWord) &&
    CAPITALIZED_WORD.test(phraseText)
  );
}

function matchRules(text: string, start: number, options: QuickAddOptions): PhraseCandidate[] {
  return RULES.flatMap((rule) => {
    const match = matchAt(rule.pattern, text, start);
    const parsedMatch = match && rule.parseMatch(match, options);
    return match && parsedMatch ? { ...parsedMatch, start, end: start + match[0].length } : [];
  });
}

function findCandidates(text: string, options: QuickAddOptions): PhraseCandidate[] {
  const groupNames = new Map(options.groupNames.map((name) => [normalizeGroupName(name), name]));
  const words = Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    start: index,
  }));
  const candidates: PhraseCandidate[] = [];

  for (const [wordIndex, { start }] of words.entries()) {
    const previousEnd = candidates.at(-1)?.end ?? 0;
    if (start < previousEnd) continue;
    const [candidate] = matchRules(text, start, options)
      .concat(findGroupPhrase(text, start, groupNames) ?? [])
      .sort((first, second) => second.end - first.end);
    if (!candidate) continue;

    const precedingWords = words
      .slice(Math.max(0, wordIndex - 2), wordIndex)
      .filter((word) => word.start >= previousEnd);
    if (!continuesOrdinaryText(candidate, text.slice(start, candidate.end), precedingWords)) {
      candidates.push(candidate);
    }
  }
  return candidates;
}

function hasValidPosition(
  text: string,
  { position, end }: PhraseCandidate,
  nextPhrase: PhraseCandidate | undefined,
): boolean {
  if (position === 'anywhere' || matchAt(TEXT_END, text, end)) return true;
  if (position === 'clauseEnd' && matchAt(CLAUSE_END, text, end)) return true;
  return nextPhrase?.start === end + (matchAt(/\s*/y, text, end)?.[0].length ?? 0);
}

/** Returns the phrases of `text`, last first. They do not overlap, but a kind may occur twice. */
export function scanPhrases(text: string, options: QuickAddOptions): PhraseCandidate[] {
  const phrases: PhraseCandidate[] = [];
  for (const candidate of findCandidates(text, options).reverse()) {
    if (hasValidPosition(text, candidate, phrases.at(-1))) phrases.push(candidate);
  }
  return phrases;
}
