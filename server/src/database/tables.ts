import type { CalendarDate, ProfileSettings } from '@tickover/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** The columns that tasks and groups share. */
interface SyncedRowTable {
  owner_id: string;
  id: string;
  /** Microseconds. Unique among the tasks and groups of one owner. */
  revision: number;
  deleted: boolean;
  /** The row as `GET /sync` sends it. The other columns are derived from it. */
  row_json: string;
}

export interface Tables {
  sync_epoch: { epoch: string };
  accounts: {
    id: Generated<string>;
    email: string;
    password_hash: string;
    settings: JSONColumnType<ProfileSettings>;
    /** The highest revision of the account's tasks and groups. */
    revision: Generated<number>;
    live_task_count: Generated<number>;
  };
  sessions: { token_hash: string; owner_id: string; last_used_at: Date };
  reset_codes: { owner_id: string; code_hash: string; expires_at: Date; attempt_count: number };
  rate_limits: { key_hash: string; use_count: number; window_ends_at: Date };
  tasks: SyncedRowTable & {
    group_id: string | null;
    /** Null for a done task and for a tombstone. */
    incomplete_due_date: CalendarDate | null;
  };
  groups: SyncedRowTable & { merged_into: string | null };
  reminder_schedules: {
    owner_id: string;
    unsubscribe_token: string;
    /** Null while reminders are off. */
    next_run_at: Date | null;
    lease_expires_at: Date | null;
    failure_count: Generated<number>;
    /** Rises with each change of the reminder settings. */
    settings_version: Generated<number>;
  };
  reminder_log: { owner_id: string; due_date: CalendarDate; task_id: string; sent_at: Date };
}
