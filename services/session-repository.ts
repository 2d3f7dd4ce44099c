import { z } from 'zod';

import type { AccountServices } from './account-services';
import type { CoreServices } from './core-services';
import type { KeyValueStore } from './key-value-store';

const ACCOUNT_KEY = 'account';
const CACHE_REMOVAL_KEY = 'cacheRemoval';

const accountSchema = z.object({ userId: z.string(), email: z.string() });
/** The token is stored with its user, so it can never sync another account's list. */
const secretSchema = z.object({ userId: z.string(), token: z.string() });

const cacheRemovalSchema = z.object({ userId: z.string(), shouldKeepQueue: z.boolean() });

export type CacheRemoval = z.output<typeof cacheRemovalSchema>;
export type Account = z.output<typeof accountSchema>;

export interface StoredSession {
  /** The account whose list is cached. It outlives an expired token, but not a sign-out. */
  account: Account | null;
  token: string | null;
}

function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export class SessionRepository {
  private readonly keyValueStore: KeyValueStore;

  constructor(
    private readonly services: Pick<CoreServices, 'openKeyValueStore'> &
      Pick<AccountServices, 'sessionSecretStore'>,
  ) {
    this.keyValueStore = services.openKeyValueStore('session');
  }

  /** A token with no account was left in the keychain by an earlier installation. */
  async loadSession(): Promise<StoredSession> {
    const entries = await this.keyValueStore.getMany([ACCOUNT_KEY]);
    const account = parseJson(accountSchema, entries[ACCOUNT_KEY]);
    const secret = parseJson(secretSchema, await this.services.sessionSecretStore.getSecret());
    if (secret && secret.userId === account?.userId) return { account, token: secret.token };

    if (secret) await this.removeToken();
    return { account, token: null };
  }

  async saveSession({ userId, email }: Account, token: string): Promise<void> {
    await this.keyValueStore.setMany({ [ACCOUNT_KEY]: JSON.stringify({ userId, email }) });
    await this.services.sessionSecretStore.setSecret(JSON.stringify({ userId, token }));
  }

  removeToken(): Promise<void> {
    return this.services.sessionSecretStore.removeSecret();
  }

  /** Records `cacheRemoval` in the same write, so that a launch can finish an interrupted one. */
  async removeSession(cacheRemoval: CacheRemoval): Promise<void> {
    await this.keyValueStore.setMany({
      [ACCOUNT_KEY]: JSON.stringify(null),
      [CACHE_REMOVAL_KEY]: JSON.stringify(cacheRemoval),
    });
    await this.removeToken();
  }

  async loadCacheRemoval(): Promise<CacheRemoval | null> {
    const entries = await this.keyValueStore.getMany([CACHE_REMOVAL_KEY]);
    return parseJson(cacheRemovalSchema, entries[CACHE_REMOVAL_KEY]);
  }

  clearCacheRemoval(): Promise<void> {
    return this.keyValueStore.removeMany([CACHE_REMOVAL_KEY]);
  }
}
