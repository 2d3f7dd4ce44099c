import { type Kysely, sql } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_epoch (epoch uuid not null);
    create unique index sync_epoch_single_row on sync_epoch ((true));
    insert into sync_epoch values (gen_random_uuid());
    analyze sync_epoch;

    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      settings jsonb not null,
      revision bigint not null default 0,
      live_task_count integer not null default 0
    );

    create table sessions (
      token_hash text primary key,
      owner_id uuid not null references accounts on delete cascade,
      last_used_at timestamptz not null
    );
    create index sessions_by_owner on sessions (owner_id);

    create table reset_codes (
      owner_id uuid primary key references accounts on delete cascade,
      code_hash text not null,
      expires_at timestamptz not null,
      attempt_count integer not null
    );

    create table rate_limits (
      key_hash text primary key,
      use_count integer not null,
      window_ends_at timestamptz not null
    );

    create table tasks (
      owner_id uuid not null references accounts on delete cascade,
      id uuid not null,
      revision bigint not null,
      deleted boolean not null,
      group_id text,
      incomplete_due_date date,
      row_json text not null,
      primary key (owner_id, id)
    );
    -- Every row satisfies the predicate. It stops the planner from using this index to find an ID.
    create index tasks_by_revision on tasks (owner_id, revision) where revision > 0;
    create index incomplete_tasks_by_due_date on tasks (owner_id, incomplete_due_date)
      where incomplete_due_date is not null;

    create table groups (
      owner_id uuid not null references accounts on delete cascade,
      id text not null,
      revision bigint not null,
      deleted boolean not null,
      merged_into text,
      row_json text not null,
      primary key (owner_id, id)
    );
    create index groups_by_revision on groups (owner_id, revision) where revision > 0;
    create index merged_groups on groups (owner_id) where merged_into is not null;

    create table reminder_schedules (
      owner_id uuid primary key references accounts on delete cascade,
      unsubscribe_token text not null unique,
      next_run_at timestamptz,
      lease_expires_at timestamptz,
      failure_count integer not null default 0,
      settings_version integer not null default 0
    );
    create index reminder_schedules_by_next_run on reminder_schedules (next_run_at);

    create table reminder_log (
      owner_id uuid not null references accounts on delete cascade,
      due_date date not null,
      task_id uuid not null,
      sent_at timestamptz not null,
      primary key (owner_id, due_date, task_id)
    );
  `.execute(database);
}
