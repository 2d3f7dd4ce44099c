import {
  DEFAULT_REMINDER_TIME,
  formatStamp,
  type LoginRequest,
  type ProfileSettings,
  type SessionResponse,
  type SignupRequest,
} from '@tickover/domain';

import type { AppDependencies } from '../app-dependencies';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { getNextReminderInstant } from '../jobs/reminder-times';
import { type Account, findAccount, getProfile, insertAccount } from '../repositories/accounts';
import { insertReminderSchedule } from '../repositories/reminder-schedules';
import { createSession } from '../repositories/sessions';
import { consumeRateLimits, type RateCounter, refundRateLimits } from './rate-limits';
import { hashSecret, verifySecret } from './secrets';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The email address or the password is wrong');
}

export async function startSession(
  database: Database,
  account: Account,
  now: number,
): Promise<SessionResponse> {
  const token = await createSession(database, account, now);
  if (!token) throw createCredentialsError();
  return { token, profile: getProfile(account) };
}

/** Returns the account, or throws and counts a failed sign-in. */
export async function verifyCredentials(
  { database, getNow }: AppDependencies,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<Account> {
  const counters: RateCounter[] = [
    { limitName: 'failedSignInsByClient', subject: clientAddress },
    { limitName: 'failedSignInsByEmail', subject: email },
  ];
  await consumeRateLimits(database, counters, getNow());

  const account = await findAccount(database, email);
  const isPasswordCorrect = await verifySecret(password, account?.password_hash);
  if (!account || !isPasswordCorrect) throw createCredentialsError();

  await refundRateLimits(database, counters);
  return account;
}

export async function signUp(
  { database, getNow }: AppDependencies,
  { email, password, timezone = 'UTC', language = 'en' }: SignupRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const now = getNow();
  await consumeRateLimits(
    database,
    [{ limitName: 'signUpsByClient', subject: clientAddress }],
    now,
  );

  const passwordHash = await hashSecret(password);
  const settings: ProfileSettings = {
    timezone,
    language,
    remindersOn: true,
    reminderTime: DEFAULT_REMINDER_TIME,
    updatedAt: formatStamp(now),
    // Stamp 0 lets any setting from a device replace these initial values.
    fieldUpdatedAt: { timezone: 0, language: 0, remindersOn: 0, reminderTime: 0 },
  };

  return database.transaction().execute(async (transaction) => {
    const account = await insertAccount(transaction, { email, passwordHash, settings });
    if (!account) throw new ApiError('email_taken', 'email: already has an account');
    await insertReminderSchedule(transaction, account.id, getNextReminderInstant(settings, now));
    return startSession(transaction, account, now);
  });
}
