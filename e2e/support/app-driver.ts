import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { GroupRow, TaskRow } from '@tickover/domain';

import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';
import { encodeWrite } from '@/services/repository/stored-list';
import { encodeWriteLog } from '@/services/repository/write-log';
import type { Settings } from '@/stores/settings-store';
import { signUpAccount, TEST_PASSWORD, type TestAccount } from '@/test/server/test-account';

import { seedKeyValueStore } from './seed-storage';

export const DEFAULT_TODAY = '2027-01-12';

// A static file, which gives access to the origin's storage without starting the app.
const SEED_PATH = '/manifest.json';

interface ListRows {
  tasks?: readonly TaskRow[];
  groups?: readonly GroupRow[];
}

interface OpenOptions {
  settings?: Partial<Settings>;
  /** The ISO datetime at which the page's clock starts running. Null keeps the real clock. */
  now?: string | null;
  path?: string;
}

interface Account extends TestAccount {
  password: string;
}

/** Brings the app in one page to a starting state. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  /** With no `settings`, this is the first run. */
  async open({ settings, now = `${DEFAULT_TODAY}T08:00Z`, path = '/' }: OpenOptions = {}) {
    if (settings) {
      const entries = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
      await this.seedDatabase('settings', Object.fromEntries(entries));
    }
    if (now !== null) await this.page.clock.setSystemTime(now);
    await this.page.goto(path);
  }

  /** Opens the app in device storage, which only the dev export offers. */
  async openDeviceList({ tasks = [], groups = [], ...options }: ListRows & OpenOptions = {}) {
    await this.seedDatabase(DEVICE_LIST_NAME, {
      ...encodeWrite({
        tasks: tasks.map((row) => ({ row, isPending: false })),
        groups: groups.map((row) => ({ row, isPending: false })),
      }),
      ...encodeWriteLog(1, null),
    });
    await this.open({ ...options, settings: { storageMode: 'device', ...options.settings } });
  }

  /** Opens the app signed in to a new account that holds `tasks` and `groups`. */
  async openWebList({ tasks, groups, ...options }: ListRows & OpenOptions = {}): Promise<Account> {
    const account = await this.createAccount({ tasks, groups });
    await this.signIn(account, options);
    return account;
  }

  /** Uses the API only: the page does not change. */
  async createAccount({ tasks = [], groups = [] }: ListRows = {}): Promise<Account> {
    const email = `user-${randomUUID().slice(0, 8)}@example.com`;
    const account = await signUpAccount(this.serverUrl, { email });
    await account.push({ tasks, groups });
    return { ...account, password: TEST_PASSWORD };
  }

  /** Opens the app, signs in through the form, and waits for the List. */
  async signIn(
    { email, password }: Pick<Account, 'email' | 'password'>,
    { path, ...options }: OpenOptions = {},
  ) {
    await this.open({ ...options, settings: { storageMode: 'web', ...options.settings } });
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await this.page.getByText('Bulk Tools').first().waitFor();
    if (path) await this.page.goto(path);
  }

  /** Writes raw entries to one of the app's databases. Call it before opening the app. */
  async seedDatabase(databaseName: string, entries: Record<string, string>) {
    if (!this.page.url().endsWith(SEED_PATH)) await this.page.goto(SEED_PATH);
    await seedKeyValueStore(this.page, databaseName, entries);
  }
}
