import { foldText, getCanonicalWord, UNIT_NUMBER_PATTERN, UNIT_WORDS } from '../vocabulary';

export interface Token {
  /** A canonical word. */
  text: string;
  /** True at the start of the text and after a comma or a line break. */
  startsSegment: boolean;
}

const REWRITE_RULES: readonly (readonly [RegExp, string])[] = [
  // Initials: "n.w.", "d.c.", "u.s.a."
  [/\b([a-z])\.([a-z])\b(?:\.([a-z])\b)?/g, '$1$2$3'],
  [/\b(north|south)[ -](east|west)\b/g, '$1$2'],
  // The halves of a British postcode, and the extension of a ZIP code.
  [/\b([a-z]{1,2}\d[a-z\d]?)(\d[a-z]{2})\b/g, '$1 $2'],
  [/\b(\d{5})-\d{4}\b/g, '$1'],
  // House numbers: "9 bis", "12 1/2", and flat 2 at number 14 written "2/14".
  [/(\d) (bis|ter)\b/g, '$1$2'],
  [/(\d) 1\/2\b/g, '$1½'],
  [/\b\d+[a-z]?\/(?=\d)/g, ''],
  [/#/g, ' unit '],
];
const TOKEN_PATTERN = /\d+-\d+[a-z]?|[\p{L}\p{N}]+/gu;

/** The same function normalises queries and the names in the index. Flat numbers are dropped. */
export function tokenizeText(text: string): Token[] {
  const rewrittenText = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldText(text),
  );
  return rewrittenText.split(/[,\n]/).flatMap((segment) =>
    removeUnits(segment.match(TOKEN_PATTERN) ?? []).map((word, index) => ({
      text: getCanonicalWord(word),
      startsSegment: index === 0,
    })),
  );
}

function removeUnits(words: string[]): string[] {
  const remainingWords: string[] = [];
  for (let index = 0; index < words.length; index++) {
    const [word, next = ''] = words.slice(index, index + 2);
    const isFloor = /^(\d+|ground|top)$/.test(getCanonicalWord(word)) && /^(floor|fl)$/.test(next);
    if (isFloor || (UNIT_WORDS.has(word) && UNIT_NUMBER_PATTERN.test(next))) index += 1;
    else if (!(UNIT_WORDS.has(word) && next === 'unit')) remainingWords.push(word);
  }
  return remainingWords;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

export function normalizeName(name: string): string {
  return joinTokens(tokenizeText(name));
}
