import { z } from 'zod';

import type { KeyValueStore } from '../key-value-store';

export const STORAGE_FORMAT_VERSION = 1;

const WRITE_LOG_KEY = 'writeLog';
const FORMAT_VERSION_KEY = 'formatVersion';
const MAX_LOGGED_KEY_COUNT = 50;

/** Describes the latest write, so that another tab can read only the keys that it changed. */
const writeLogSchema = z.object({
  sequence: z.int(),
  /** Null when the write had too many keys to list. */
  keys: z.array(z.string()).nullable(),
});
export type WriteLog = z.output<typeof writeLogSchema>;

const EMPTY_WRITE_LOG: WriteLog = { sequence: 0, keys: null };

export class StorageVersionError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} is newer than supported (${STORAGE_FORMAT_VERSION})`);
    this.name = 'StorageVersionError';
  }
}

/** Throws `StorageVersionError` when a newer version of the app wrote the database. */
export async function readWriteLog(keyValueStore: KeyValueStore): Promise<WriteLog> {
  const entries = await keyValueStore.getMany([FORMAT_VERSION_KEY, WRITE_LOG_KEY]);
  const formatVersion = Number(entries[FORMAT_VERSION_KEY]);
  if (formatVersion > STORAGE_FORMAT_VERSION) throw new StorageVersionError(formatVersion);
  try {
    return writeLogSchema.parse(JSON.parse(entries[WRITE_LOG_KEY] ?? ''));
  } catch {
    // The log holds no user data; a missing or unreadable one costs at most a full reload.
    return EMPTY_WRITE_LOG;
  }
}

export function encodeWriteLog(sequence: number, keys: string[] | null): Record<string, string> {
  const writeLog: WriteLog = {
    sequence,
    keys: keys && keys.length <= MAX_LOGGED_KEY_COUNT ? keys : null,
  };
  return {
    [FORMAT_VERSION_KEY]: String(STORAGE_FORMAT_VERSION),
    [WRITE_LOG_KEY]: JSON.stringify(writeLog),
  };
}

export function isWriteLogKey(key: string): boolean {
  return key === WRITE_LOG_KEY || key === FORMAT_VERSION_KEY;
}
