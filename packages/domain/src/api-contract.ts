// Request and response bodies of the HTTP API, shared by the server and the app.

import { z } from 'zod';

import { datetimeSchema, textSchema } from './field-schemas';
import { groupRowSchema } from './group';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { LANGUAGES, profileSchema, profileSettingsSchema, timeZoneSchema } from './profile';
import { taskRowSchema } from './task';

export const API_ERROR_CODES = [
  'invalid_request',
  'invalid_rows',
  'invalid_credentials',
  'invalid_reset_code',
  'email_taken',
  'unauthorized',
  'not_found',
  'epoch_mismatch',
  'limit_exceeded',
  'payload_too_large',
  'rate_limited',
  'recipient_rejected',
  'mail_unavailable',
  'unavailable',
  'internal_error',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export const apiErrorSchema = z.object({
  code: z.enum(API_ERROR_CODES),
  message: z.string(),
  /** With `invalid_rows` and `limit_exceeded`: the IDs of the rows that the server refuses. */
  invalidIds: z.array(z.string()).optional(),
});

export const RESET_CODE_LENGTH = 8;
export const INITIAL_CURSOR = '0';
export const EXPORT_FORMATS = ['html', 'csv'] as const;
export const MAX_PUSH_BYTES = 48 * 1024 * 1024;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = textSchema.min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
/** Has no minimum, so that a short wrong password is a 401 like any other wrong password. */
const enteredPasswordSchema = textSchema.min(1).max(MAX_PASSWORD_LENGTH);

export const signupRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  timezone: timeZoneSchema.optional(),
  language: z.enum(LANGUAGES).optional(),
});
export const loginRequestSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmRequestSchema = z.object({
  email: emailSchema,
  code: textSchema.trim().min(1).max(32),
  password: passwordSchema,
});
export const deleteAccountRequestSchema = z.object({ password: enteredPasswordSchema });
export const sessionResponseSchema = z.object({ token: z.string(), profile: profileSchema });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,18}$/, { error: 'must be 0 or the cursor of an earlier pull' })
    .default(INITIAL_CURSOR),
});
export const pullResponseSchema = z.object({
  tasks: z.array(taskRowSchema),
  groups: z.array(groupRowSchema),
  profile: profileSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  epoch: z.string(),
  serverTime: datetimeSchema,
});

export const pushRequestSchema = z.object({
  tasks: z.array(taskRowSchema).default([]),
  groups: z.array(groupRowSchema).default([]),
  profile: profileSettingsSchema.optional(),
  epoch: z.string().max(64).optional(),
});
export const pushResponseSchema = z.object({ epoch: z.string(), serverTime: datetimeSchema });

export const exportRequestSchema = z.object({ format: z.enum(EXPORT_FORMATS), to: emailSchema });

/** The reply of a request that succeeds and has nothing to return. */
export const okResponseSchema = z.object({ ok: z.literal(true) });
export const OK_RESPONSE = { ok: true } as const;

export type ApiErrorBody = z.output<typeof apiErrorSchema>;
export type SignupRequest = z.output<typeof signupRequestSchema>;
export type LoginRequest = z.output<typeof loginRequestSchema>;
export type ResetConfirmRequest = z.output<typeof resetConfirmRequestSchema>;
export type SessionResponse = z.output<typeof sessionResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type ExportRequest = z.output<typeof exportRequestSchema>;
