import { z } from 'zod';

import { datetimeSchema, stampSchema } from './field-schemas';

export const LANGUAGES = ['en', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_REMINDER_TIME = '09:00';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const reminderTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, { error: 'must be an IANA time zone name' });

/** The part of the profile that a client may change. */
export const profileSettingsSchema = z.object({
  timezone: timeZoneSchema,
  remindersOn: z.boolean(),
  reminderTime: reminderTimeSchema,
  language: z.enum(LANGUAGES).default('en'),
  updatedAt: datetimeSchema,
  fieldUpdatedAt: z
    .object({
      timezone: stampSchema,
      remindersOn: stampSchema,
      reminderTime: stampSchema,
      language: stampSchema,
    })
    .partial()
    .optional(),
});

export const profileSchema = profileSettingsSchema.extend({
  userId: z.string(),
  email: z.string(),
  /** Not validated: another device may have set a zone that this device's `Intl` lacks. */
  timezone: z.string(),
});

export type ProfileSettings = z.output<typeof profileSettingsSchema>;
export type Profile = z.output<typeof profileSchema>;
