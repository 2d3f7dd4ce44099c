import type { PushRequest, Task } from '@tickover/domain';

import { createAxiosApiClient } from '@/services/adapters/create-axios-api-client';
import type { ListRepository } from '@/services/repository/list-repository';
import { countPendingRecords } from '@/services/repository/stored-list';
import { openAccountCache } from '@/services/sync/account-cache';
import { SyncEngine } from '@/services/sync/sync-engine';
import { createGroupActions, type GroupActions } from '@/stores/group-actions';
import { createListStore, type ListStore } from '@/stores/list-store';
import { createTaskActions, type TaskActions } from '@/stores/task-actions';

import { createFakeCoreServices, type FakeCoreServices } from '../fakes/fake-core-services';
import type { TestAccount } from '../server/test-account';

export const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Receives the function that sends the request, and may skip, delay or outlast it. */
export type RequestInterceptor = <Body>(send: () => Promise<Body>) => Promise<Body>;
export type PushInterceptor = (send: () => Promise<void>, request: PushRequest) => Promise<void>;

export const sendUnchanged: RequestInterceptor = (send) => send();

interface SyncTestClientOptions {
  serverUrl: string;
  account: TestAccount;
  /** The true time. The client's clock differs from it by `clockErrorMs`. */
  getNow?: () => number;
  /** Two clients with the same services are two tabs of one browser. */
  services?: FakeCoreServices;
}

/** One device: the real repository, stores, engine and HTTP client on in-memory storage. */
export class SyncTestClient {
  readonly services: FakeCoreServices;
  readonly listStore: ListStore;
  readonly taskActions: TaskActions;
  readonly groupActions: GroupActions;
  /** Every push that the engine started, oldest first. */
  readonly pushes: PushRequest[] = [];
  clockErrorMs = 0;
  interceptPull: RequestInterceptor = sendUnchanged;
  interceptPush: PushInterceptor = sendUnchanged;
  engine: SyncEngine;

  private constructor(private readonly options: SyncTestClientOptions) {
    const { getNow = Date.now, services = createFakeCoreServices() } = options;
    services.clock.getNow = () => getNow() + this.clockErrorMs;
    this.services = services;
    this.listStore = createListStore(services);
    this.taskActions = createTaskActions(this.listStore, services);
    this.groupActions = createGroupActions(this.listStore, services);
    this.engine = this.createEngine();
  }

  static async start(options: SyncTestClientOptions): Promise<SyncTestClient> {
    const client = new SyncTestClient(options);
    await client.listStore.getState().openList(client.repository);
    return client;
  }

  get repository(): ListRepository {
    return this.engine.repository;
  }

  get tasks(): readonly Task[] {
    return this.listStore.getState().snapshot.tasks;
  }

  get pendingCount(): number {
    return countPendingRecords(this.repository.storedList);
  }

  /** Discards everything but the storage. */
  async restart(): Promise<void> {
    this.engine = this.createEngine();
    await this.listStore.getState().openList(this.repository);
  }

  /** Runs one cycle, and throws its error when it fails. */
  async syncList(): Promise<void> {
    const result = await this.engine.runCycle();
    if (!result.isSuccess) throw result.error;
  }

  async addTask(fields: Partial<Parameters<TaskActions['addTask']>[0]> = {}): Promise<Task> {
    const task = await this.taskActions.addTask({
      description: 'Water the plants',
      dueDate: '2027-01-12',
      ...fields,
    });
    if (!task) throw new Error('task was not stored');
    return task;
  }

  private createEngine(): SyncEngine {
    const { account, serverUrl } = this.options;
    const httpClient = createAxiosApiClient(serverUrl);
    return new SyncEngine(openAccountCache(account.profile.userId, this.services), account.token, {
      ...this.services,
      apiClient: {
        ...httpClient,
        pullChanges: (cursor, context) =>
          this.interceptPull(() => httpClient.pullChanges(cursor, context)),
        pushChanges: (request, context) => {
          this.pushes.push(request);
          return this.interceptPush(() => httpClient.pushChanges(request, context), request);
        },
      },
    });
  }
}

/** Two rounds: the first pushes every queue and the second pulls the result. */
export async function syncClients(clients: SyncTestClient[]): Promise<void> {
  for (const client of [...clients, ...clients]) await client.syncList();
}
