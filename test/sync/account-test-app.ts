import { type AccountStore, createAccountStore } from '@/stores/account-store';
import { createListStore, type ListStore } from '@/stores/list-store';
import { createSettingsStore, type SettingsStore } from '@/stores/settings-store';
import { createTaskActions, type TaskActions } from '@/stores/task-actions';
import { createTodayStore, type TodayStore } from '@/stores/today-store';

import {
  createFakeAccountServices,
  type FakeAccountServices,
} from '../fakes/fake-account-services';
import type { FakeApiServer, FakeServerAccount } from '../fakes/fake-api-server';
import { createFakeCoreServices, type FakeCoreServices } from '../fakes/fake-core-services';

export const CREDENTIALS = { email: 'first@example.com', password: 'correct horse' };
export const OTHER_CREDENTIALS = { email: 'second@example.com', password: 'battery staple' };

export type AccountTestServices = FakeCoreServices & FakeAccountServices;

/** The app's stores on fake services, with no user interface. */
export interface AccountTestApp {
  services: AccountTestServices;
  accountStore: AccountStore;
  listStore: ListStore;
  settingsStore: SettingsStore;
  todayStore: TodayStore;
  taskActions: TaskActions;
  addTask(description: string): Promise<string>;
  listDescriptions(): string[];
  stop(): void;
}

export function createAccountTestServices(server?: FakeApiServer): AccountTestServices {
  return { ...createFakeCoreServices(), ...createFakeAccountServices(server) };
}

/** Passing the services of a stopped app simulates a restart. Needs Jest's fake timers. */
export async function startAccountTestApp(
  services = createAccountTestServices(),
): Promise<AccountTestApp> {
  const settingsStore = createSettingsStore(services);
  const listStore = createListStore(services);
  const todayStore = createTodayStore(services);
  const taskActions = createTaskActions(listStore, services);
  const accountStore = createAccountStore({ services, settingsStore, listStore, todayStore });
  await settingsStore.getState().loadSettings();
  const stop = await accountStore.getState().start();
  await jest.advanceTimersByTimeAsync(0);

  return {
    services,
    accountStore,
    listStore,
    settingsStore,
    todayStore,
    taskActions,
    stop,
    async addTask(description) {
      const task = await taskActions.addTask({ description, dueDate: '2027-01-12' });
      if (!task) throw new Error(`task "${description}" was not stored`);
      return task.id;
    },
    listDescriptions: () =>
      listStore
        .getState()
        .snapshot.tasks.map((task) => task.description)
        .sort(),
  };
}

export async function startDeviceApp(): Promise<AccountTestApp> {
  const app = await startAccountTestApp();
  await app.accountStore.getState().switchToDevice({ shouldCopy: false });
  return app;
}

export function createServerAccount(
  { services }: Pick<AccountTestApp, 'services'>,
  { email, password } = CREDENTIALS,
): FakeServerAccount {
  return services.apiClient.server.createAccount(email, password);
}

/** Resolves after the first cycle. */
export async function signIn(app: AccountTestApp, credentials = CREDENTIALS): Promise<void> {
  await app.accountStore.getState().signIn(credentials);
  await jest.advanceTimersByTimeAsync(0);
}

export async function startSignedInApp(): Promise<AccountTestApp & { account: FakeServerAccount }> {
  const app = await startAccountTestApp();
  const account = createServerAccount(app);
  await signIn(app);
  return { ...app, account };
}

export function listServerDescriptions(account: FakeServerAccount): string[] {
  return [...account.tasks.values()].flatMap((row) => (row.deleted ? [] : row.description)).sort();
}
