import type { ResetConfirmRequest, SessionResponse } from '@tickover/domain';

import type { AppDependencies } from '../app-dependencies';
import { MINUTE_MS } from '../durations';
import { createResetEmail } from '../emails/reset-email';
import { ApiError } from '../http/api-error';
import { findAccount, lockAccount, updateAccount } from '../repositories/accounts';
import { consumeResetAttempt, deleteResetCode, saveResetCode } from '../repositories/reset-codes';
import { deleteAccountSessions } from '../repositories/sessions';
import { clearRateLimit } from './rate-limits';
import { createResetCode, hashSecret, verifySecret } from './secrets';
import { startSession } from './sign-in';

const CODE_LIFETIME_MINUTES = 15;

function createCodeError(): ApiError {
  return new ApiError('invalid_reset_code', 'code: is wrong, expired or already used');
}

/** Does nothing when `email` has no account. */
export async function sendResetCode(
  { database, mailer, getNow }: AppDependencies,
  email: string,
): Promise<void> {
  const expiresAt = getNow() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  const account = await findAccount(database, email);
  if (!account) return;

  const code = createResetCode();
  await saveResetCode(
    database,
    { ownerId: account.id, codeHash: await hashSecret(code) },
    expiresAt,
  );
  const { language } = account.settings;
  await mailer.sendEmail(
    email,
    createResetEmail({ language, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
  );
}

/** Sets the password, revokes every session and starts a new one. */
export async function confirmReset(
  { database, getNow }: AppDependencies,
  { email, code, password }: ResetConfirmRequest,
): Promise<SessionResponse> {
  const resetCode = await consumeResetAttempt(database, email, getNow());
  const isCodeCorrect = await verifySecret(code, resetCode?.codeHash);
  if (!resetCode || !isCodeCorrect) throw createCodeError();

  const changes = { password_hash: await hashSecret(password) };
  return database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, resetCode.ownerId);
    if (!account || !(await deleteResetCode(transaction, resetCode))) throw createCodeError();

    await updateAccount(transaction, account.id, changes);
    await deleteAccountSessions(transaction, account.id);
    await clearRateLimit(transaction, { limitName: 'failedSignInsByEmail', subject: email });
    return startSession(transaction, { ...account, ...changes }, getNow());
  });
}
