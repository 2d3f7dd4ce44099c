import { createHash, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { RESET_CODE_LENGTH } from '@tickover/domain';

const TOKEN_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function createResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/**
 * Hashes a password or a reset code with Argon2id (19 MiB, 2 passes). Keyboards differ in how they
 * encode an accented letter, so the secret is normalised first.
 */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long without a `secretHash`, so the time does not reveal whether an account exists. */
export async function verifySecret(secret: string, secretHash?: string): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
