/**
 * Two strings that are one edit apart become equal when at most one character is deleted from each.
 * The index stores the deletions of every street name, so finding a typo takes a few exact lookups.
 */

// Shorter words include the directions and most suffixes, which must be exact, as must numbers.
const EDITABLE_WORD_PATTERN = /^\D{4,}$/;

/** `name` itself, and `name` without each character of each word that may have a typo. */
export function listDeletionVariants(name: string): string[] {
  const variants = new Set([name]);
  let wordStart = 0;
  for (const word of name.split(' ')) {
    const editableLength = EDITABLE_WORD_PATTERN.test(word) ? word.length : 0;
    for (let index = wordStart; index < wordStart + editableLength; index++) {
      variants.add(name.slice(0, index) + name.slice(index + 1));
    }
    wordStart += word.length + 1;
  }
  return [...variants];
}

/** One insertion, deletion, substitution or swap of adjacent characters. */
export function isOneEditApart(left: string, right: string): boolean {
  if (left === right) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isSwap && left.slice(index + 2) === right.slice(index + 2))
  );
}
