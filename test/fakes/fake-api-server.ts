import { randomUUID } from 'node:crypto';

import {
  type ChangeSet,
  formatStamp,
  type GroupRow,
  mergeGroupRows,
  mergeProfiles,
  mergeTaskRows,
  type Profile,
  type PullResponse,
  type PushRequest,
  type SessionResponse,
  type TaskRow,
} from '@tickover/domain';

import { ApiError } from '@/services/api/api-error';

import { DEFAULT_TEST_TIME } from './fake-core-services';

export const FAKE_RESET_CODE = '24681357';

/** One account on the fake server. A row's revision is its position in `changeLog`. */
export class FakeServerAccount {
  readonly tasks = new Map<string, TaskRow>();
  readonly groups = new Map<string, GroupRow>();
  private readonly changeLog: ChangeSet[] = [];

  constructor(
    public profile: Profile,
    public password: string,
  ) {}

  mergeRows({ tasks = [], groups = [], profile }: ChangeSet & Pick<PushRequest, 'profile'>): void {
    for (const row of tasks) this.tasks.set(row.id, mergeTaskRows(this.tasks.get(row.id), row));
    for (const row of groups) this.groups.set(row.id, mergeGroupRows(this.groups.get(row.id), row));
    if (profile) this.profile = mergeProfiles(this.profile, { ...this.profile, ...profile });
    this.changeLog.push({ tasks, groups });
  }

  /** Each page holds the rows of one `mergeRows` call. */
  readPage(cursor: string): Omit<PullResponse, 'epoch' | 'serverTime'> {
    const { tasks = [], groups = [] } = this.changeLog[Number(cursor)] ?? {};
    const nextIndex = Math.min(Number(cursor) + 1, this.changeLog.length);
    return {
      tasks: tasks.flatMap(({ id }) => this.tasks.get(id) ?? []),
      groups: groups.flatMap(({ id }) => this.groups.get(id) ?? []),
      profile: this.profile,
      cursor: String(nextIndex),
      hasMore: nextIndex < this.changeLog.length,
    };
  }
}

/** Enough of the server for store and screen tests. The protocol is tested on the real one. */
export class FakeApiServer {
  now = Date.parse(DEFAULT_TEST_TIME);
  readonly accountsByEmail = new Map<string, FakeServerAccount>();
  readonly accountsByToken = new Map<string, FakeServerAccount>();

  createAccount(email: string, password: string): FakeServerAccount {
    if (this.accountsByEmail.has(email)) throw new ApiError('email_taken');
    const profile: Profile = {
      userId: randomUUID(),
      email,
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      language: 'en',
      remindersOn: true,
      reminderTime: '09:00',
      updatedAt: formatStamp(0),
    };
    const account = new FakeServerAccount(profile, password);
    this.accountsByEmail.set(email, account);
    return account;
  }

  createSession(account: FakeServerAccount): SessionResponse {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, profile: account.profile };
  }

  authenticateToken(token: string): FakeServerAccount {
    const account = this.accountsByToken.get(token);
    if (!account) throw new ApiError('unauthorized');
    return account;
  }
}
