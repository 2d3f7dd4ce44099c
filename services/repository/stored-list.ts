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
  /** True once a pull has reached its last page. */
  isDownloaded: z.boolean(),
  /** Unreadable keys that a full download has already had the chance to replace. */
  knownUnreadableKeys: z.array(z.string()),
});
export type SyncState = z.output<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  cursor: INITIAL_CURSOR,
  epoch: null,
  serverOffsetMs: 0,
  lastSyncedAt: null,
  isDownloaded: false,
  knownUnreadableKeys: [],
};

/** The contents of one list database. Only the repository changes it. */
export interface StoredList {
  tasks: Map<string, StoredRecord<TaskRow>>;
  groups: Map<string, StoredRecord<GroupRow>>;
  /** Indexes of the pending records, so that reading the queue does not scan the list. */
  pendingTasks: Map<string, TaskRow>;
  pendingGroups: Map<string, GroupRow>;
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

export function getTaskKey(row: TaskRow): string {
  return TASK_KEY_PREFIX + row.id;
}

export function getGroupKey(row: GroupRow): string {
  return GROUP_KEY_PREFIX + row.id;
}

export function createEmptyStoredList(): StoredList {
  return {
    tasks: new Map(),
    groups: new Map(),
    pendingTasks: new Map(),
    pendingGroups: new Map(),
    profile: null,
    syncState: INITIAL_SYNC_STATE,
    unreadableKeys: new Set(),
  };
}

function setRecords<Row extends { id: string }>(
  recordsById: Map<string, StoredRecord<Row>>,
  pendingRowsById: Map<string, Row>,
  records: StoredRecord<Row>[] = [],
): void {
  for (const record of records) {
    recordsById.set(record.row.id, record);
    if (record.isPending) pendingRowsById.set(record.row.id, record.row);
    else pendingRowsById.delete(record.row.id);
  }
}

export function applyWrite(storedList: StoredList, write: ListWrite): void {
  setRecords(storedList.tasks, storedList.pendingTasks, write.tasks);
  setRecords(storedList.groups, storedList.pendingGroups, write.groups);
  storedList.profile = write.profile ?? storedList.profile;
  storedList.syncState = write.syncState ?? storedList.syncState;
}

export function countPendingRecords({ pendingTasks, pendingGroups, profile }: StoredList): number {
  return pendingTasks.size + pendingGroups.size + Number(profile?.isPending ?? false);
}

/** The keys of the records that the server has acknowledged. */
export function listSyncedKeys({ tasks, groups, profile }: StoredList): string[] {
  const isSynced = (record: StoredRecord<unknown>): boolean => !record.isPending;
  return [
    ...[...tasks.values()].filter(isSynced).map(({ row }) => getTaskKey(row)),
    ...[...groups.values()].filter(isSynced).map(({ row }) => getGroupKey(row)),
    ...(profile && isSynced(profile) ? [PROFILE_KEY] : []),
  ];
}

export function encodeWrite(write: ListWrite): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const record of write.tasks ?? []) {
    entries[getTaskKey(record.row)] = JSON.stringify(record);
  }
  for (const record of write.groups ?? []) {
    entries[getGroupKey(record.row)] = JSON.stringify(record);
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
