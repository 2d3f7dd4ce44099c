import { z } from 'zod';

import { isDueDateInRange } from './calendar-date';
import { MAX_DUE_DATE, MIN_DUE_DATE } from './limits';

// zod compiles validators with `new Function` by default, which the browser version's CSP forbids.
z.config({ jitless: true });

// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const CANONICAL_DATETIME = /\.\d{3}Z$/;

/** Removes NUL and unpaired surrogates, which PostgreSQL and UTF-8 cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export const textSchema = z.string().refine((text) => text.search(UNSTORABLE_CHARACTERS) === -1, {
  error: 'must not contain NUL or an unpaired surrogate',
});

export const dueDateSchema = z.iso.date().refine(isDueDateInRange, {
  error: `must be from ${MIN_DUE_DATE} to ${MAX_DUE_DATE}`,
});

/** Normalises to UTC with milliseconds, so that string order is chronological order. */
export const datetimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (CANONICAL_DATETIME.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= MIN_DUE_DATE, { error: `must not be before ${MIN_DUE_DATE}` });

/** Epoch milliseconds. */
export const stampSchema = z.int().min(0);

export const taskIdSchema = z.guid().toLowerCase();
export const groupIdSchema = z.string().regex(/^[\w-]{1,64}$/);
export const ownerIdSchema = z.string().nullable().default(null);
