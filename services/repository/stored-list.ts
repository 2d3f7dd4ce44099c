import {
  type GroupRow,
  groupRowSchema,
  INITIAL_CURSOR,
  type Profile,
  profileSchema,
  type TaskRow,
  taskRowSchema,
} from '@tickover/domain';
import { z } from 'zod';

export interface StoredRecord<Row> {
  row: Row;
  /** True from a local change until the server acknowledges it. These records are the queue. */
  isPending: boolean;
}

const syncStateSchema = z.object({
  cursor: z.string(),
  epoch: z.string().nullable(),
  /** Server time minus device time. */
  serverOffsetMs: z.number(),
  lastSyncedAt: z.string().nullable(),
});
export type SyncState = z.output<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  cursor: INITIAL_CURSOR,
  epoch: null,
  serverOffsetMs: 0,
  lastSyncedAt: null,
};

/** The contents of one list database. Only the repository changes it. */
export interface StoredList {
  tasks: Map<string, StoredRecord<TaskRow>>;
  groups: Map<string, StoredRecord<GroupRow>>;
  profile: StoredRecord<Profile> | null;
  syncState: SyncState;
  /** Keys whose values failed to parse. The values stay in storage untouched. */
  unreadableKeys: Set<string>;
}

/** The records that one atomic write replaces. */
export interface ListWrite {
  tasks?: StoredRecord<TaskRow>[];
  groups?: StoredRecord<GroupRow>[];
  profile?: StoredRecord<Profile>;
  syncState?: SyncState;
}

const TASK_KEY_PREFIX = 'task:';
const GROUP_KEY_PREFIX = 'group:';
const PROFILE_KEY = 'profile';
const SYNC_STATE_KEY = 'syncState';

const taskRecordSchema = z.object({ row: taskRowSchema, isPending: z.boolean() });
const groupRecordSchema = z.object({ row: groupRowSchema, isPending: z.boolean() });
const profileRecordSchema = z.object({ row: profileSchema, isPending: z.boolean() });

export function createEmptyStoredList(): StoredList {
  return {
    tasks: new Map(),
    groups: new Map(),
    profile: null,
    syncState: INITIAL_SYNC_STATE,
    unreadableKeys: new Set(),
  };
}

export function applyWrite(storedList: StoredList, write: ListWrite): void {
  for (const record of write.tasks ?? []) storedList.tasks.set(record.row.id, record);
  for (const record of write.groups ?? []) storedList.groups.set(record.row.id, record);
  storedList.profile = write.profile ?? storedList.profile;
  storedList.syncState = write.syncState ?? storedList.syncState;
}

export function encodeWrite(write: ListWrite): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const record of write.tasks ?? []) {
    entries[TASK_KEY_PREFIX + record.row.id] = JSON.stringify(record);
  }
  for (const record of write.groups ?? []) {
    entries[GROUP_KEY_PREFIX + record.row.id] = JSON.stringify(record);
  }
  if (write.profile) entries[PROFILE_KEY] = JSON.stringify(write.profile);
  if (write.syncState) entries[SYNC_STATE_KEY] = JSON.stringify(write.syncState);
  return entries;
}

/** The inverse of `encodeWrite`. Ignores keys that hold no record. */
export function decodeEntries(entries: Record<string, string | null>): {
  write: ListWrite;
  unreadableKeys: string[];
} {
  const write: ListWrite & Required<Pick<ListWrite, 'tasks' | 'groups'>> = {
    tasks: [],
    groups: [],
  };
  const unreadableKeys: string[] = [];
  for (const [key, value] of Object.entries(entries)) {
    if (value === null) continue;
    try {
      if (key.startsWith(TASK_KEY_PREFIX)) {
        write.tasks.push(taskRecordSchema.parse(JSON.parse(value)));
      } else if (key.startsWith(GROUP_KEY_PREFIX)) {
        write.groups.push(groupRecordSchema.parse(JSON.parse(value)));
      } else if (key === PROFILE_KEY) {
        write.profile = profileRecordSchema.parse(JSON.parse(value));
      } else if (key === SYNC_STATE_KEY) {
        write.syncState = syncStateSchema.parse(JSON.parse(value));
      }
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { write, unreadableKeys };
}
