// Fixed-window counters. They are in the database, so that all instances share them.

import { sql } from 'kysely';

import type { Database } from '../database/database';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';
import { computeSha256 } from './secrets';

const RATE_LIMITS = {
  failedSignInsByEmail: {
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
    description: 'failed sign-ins in 15 minutes for one email address',
  },
  failedSignInsByClient: {
    maxCount: 100,
    windowMs: 15 * MINUTE_MS,
    description: 'failed sign-ins in 15 minutes from one client address',
  },
  resetsByEmail: {
    maxCount: 3,
    windowMs: HOUR_MS,
    description: 'reset emails an hour for one email address',
  },
  resetsByClient: {
    maxCount: 30,
    windowMs: HOUR_MS,
    description: 'reset emails an hour from one client address',
  },
  signUpsByClient: {
    maxCount: 300,
    windowMs: HOUR_MS,
    description: 'sign-ups an hour from one client address',
  },
  exportsByAccount: {
    maxCount: 10,
    windowMs: DAY_MS,
    description: 'export emails a day for one account',
  },
};

export interface RateCounter {
  limitName: keyof typeof RATE_LIMITS;
  /** The email address, client address or account ID that is counted. */
  subject: string;
}

function getKeyHash({ limitName, subject }: RateCounter): string {
  return computeSha256(`${limitName}:${subject}`);
}

async function incrementCounter(
  transaction: Database,
  counter: RateCounter,
  now: number,
): Promise<void> {
  const { maxCount, windowMs, description } = RATE_LIMITS[counter.limitName];
  const windowEndsAt = new Date(now + windowMs);
  const isNewWindow = sql`rate_limits.window_ends_at <= ${new Date(now)} or rate_limits.use_count = 0`;
  const row = await transaction
    .insertInto('rate_limits')
    .values({ key_hash: getKeyHash(counter), use_count: 1, window_ends_at: windowEndsAt })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        use_count: sql`case when ${isNewWindow} then 1 else rate_limits.use_count + 1 end`,
        window_ends_at: sql`case when ${isNewWindow} then ${windowEndsAt} else rate_limits.window_ends_at end`,
      }),
    )
    .returning(['use_count', 'window_ends_at'])
    .executeTakeFirstOrThrow();

  if (row.use_count > maxCount) {
    const retryAfterSeconds = Math.ceil((row.window_ends_at.getTime() - now) / SECOND_MS);
    throw new ApiError('rate_limited', `The limit is ${maxCount} ${description}`, {
      retryAfterSeconds,
    });
  }
}

/** Adds one use to each of `counters`, or throws `rate_limited` and changes none of them. */
export async function consumeRateLimits(
  database: Database,
  counters: RateCounter[],
  now: number,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const counter of counters) await incrementCounter(transaction, counter, now);
  });
}

/**
 * Takes back one use of each of `counters`. An attempt is counted before its result is known, so
 * that concurrent attempts cannot pass the limit.
 */
export async function refundRateLimits(database: Database, counters: RateCounter[]): Promise<void> {
  for (const counter of counters) {
    await database
      .updateTable('rate_limits')
      .set({ use_count: sql`greatest(use_count - 1, 0)` })
      .where('key_hash', '=', getKeyHash(counter))
      .execute();
  }
}

export async function clearRateLimit(database: Database, counter: RateCounter): Promise<void> {
  await database.deleteFrom('rate_limits').where('key_hash', '=', getKeyHash(counter)).execute();
}

export async function deleteExpiredRateLimits(database: Database, now: number): Promise<void> {
  await database.deleteFrom('rate_limits').where('window_ends_at', '<=', new Date(now)).execute();
}
