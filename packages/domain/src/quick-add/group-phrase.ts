import { groupNameSchema, normalizeGroupName } from '../group';
import { MAX_GROUP_NAME_LENGTH } from '../limits';
import { matchAt, type PhraseCandidate, WORD_END } from './phrase';

const WORD_END_PATTERN = new RegExp(WORD_END, 'y');
const QUOTED_NAME = new RegExp(`#["“]([^"”]{1,${MAX_GROUP_NAME_LENGTH}})["”]${WORD_END}`, 'y');
const SINGLE_WORD_NAME = new RegExp(
  `#([^\\s#,.;:!?"“]{1,${MAX_GROUP_NAME_LENGTH}})${WORD_END}`,
  'y',
);
/** `#42`, `#3B` and `#ff0000` are an issue, a flat and a colour. */
const NUMBER_OR_COLOR = /^(?:\d|(?=.*\d)[\da-f]{6}$)/i;

function createCandidate(groupName: string, start: number, end: number): PhraseCandidate {
  return { kind: 'groupName', fields: { groupName }, start, end, position: 'anywhere' };
}

/**
 * Returns the group that the `#` at `start` names: the longest existing name, which may contain
 * spaces, or else a new name. `groupNames` maps each normalised name to its name.
 */
export function findGroupPhrase(
  text: string,
  start: number,
  groupNames: ReadonlyMap<string, string>,
): PhraseCandidate | null {
  const nameStart = start + 1;
  if (text[start] !== '#' || !/\S/.test(text.charAt(nameStart))) return null;

  for (let end = Math.min(text.length, nameStart + MAX_GROUP_NAME_LENGTH); end > nameStart; end--) {
    if (/\s/.test(text[end - 1]) || !matchAt(WORD_END_PATTERN, text, end)) continue;
    const groupName = groupNames.get(normalizeGroupName(text.slice(nameStart, end)));
    if (groupName !== undefined) return createCandidate(groupName, start, end);
  }

  const match = matchAt(QUOTED_NAME, text, start) ?? matchAt(SINGLE_WORD_NAME, text, start);
  const newName = match && groupNameSchema.safeParse(match[1]).data;
  if (!match || !newName || NUMBER_OR_COLOR.test(match[0].slice(1))) return null;
  const groupName = groupNames.get(normalizeGroupName(newName)) ?? newName;
  return createCandidate(groupName, start, start + match[0].length);
}
