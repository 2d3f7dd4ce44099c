import { z } from 'zod';

import { groupIdSchema } from './field-schemas';
import { DEFAULT_REMINDER_TIME, LANGUAGES, reminderTimeSchema } from './profile';
import { SORT_KEYS } from './sorting';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['small', 'standard', 'large', 'extraLarge'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

/** The settings that a backup carries from one device to another. */
export const preferencesSchema = z.object({
  hideDone: z.boolean().default(false),
  groupFilter: groupIdSchema.nullable().default(null),
  sortKey: z.enum(SORT_KEYS).default('default'),
  remindersOn: z.boolean().default(true),
  reminderTime: reminderTimeSchema.default(DEFAULT_REMINDER_TIME),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  textSize: z.enum(TEXT_SIZES).default('standard'),
  language: z.enum(LANGUAGE_PREFERENCES).default('system'),
});

export type Preferences = z.output<typeof preferencesSchema>;
