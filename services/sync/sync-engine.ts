import { formatStamp } from '@tickover/domain';

import type { AccountServices } from '../account-services';
import { hasErrorCode } from '../api/api-error';
import type { CoreServices } from '../core-services';
import type { ListRepository } from '../repository/list-repository';
import { pullChanges } from './pull-changes';
import { QueuePusher, type Rejection } from './queue-pusher';
import type { SyncContext } from './sync-context';

// The time is shown to the minute, so most cycles need not write it.
const LAST_SYNCED_RESOLUTION_MS = 60_000;

/** `error` is an `ApiError`, or a failure of the local storage. */
export type CycleResult = { isSuccess: true } | { isSuccess: false; error: unknown };

export type SyncEngineServices = Pick<CoreServices, 'clock' | 'tabCoordinator'> &
  Pick<AccountServices, 'apiClient'>;

/** Held for a whole cycle, so that the tabs of a browser take turns. */
export function getSyncLockName(repository: ListRepository): string {
  return `${repository.name}-sync`;
}

/** Runs the cycles of one account: pull, push, acknowledge. `startSyncScheduler` decides when. */
export class SyncEngine {
  private readonly abortController = new AbortController();
  private readonly listeners = new Set<(result: CycleResult) => void>();
  private readonly context: SyncContext;
  private readonly queuePusher: QueuePusher;
  private queuedCycle: Promise<CycleResult> | null = null;

  constructor(
    readonly repository: ListRepository,
    token: string,
    private readonly services: SyncEngineServices,
  ) {
    const { apiClient, clock } = services;
    const requestContext = { token, signal: this.abortController.signal };
    this.context = { repository, apiClient, clock, requestContext };
    this.queuePusher = new QueuePusher(this.context);
  }

  /** Resolves after a cycle that started after this call. Concurrent callers share that cycle. */
  runCycle(): Promise<CycleResult> {
    this.queuedCycle ??= this.services.tabCoordinator.runExclusive(
      getSyncLockName(this.repository),
      async () => {
        this.queuedCycle = null;
        const result = await this.syncList().then<CycleResult, CycleResult>(
          () => ({ isSuccess: true }),
          (error: unknown) => ({ isSuccess: false, error }),
        );
        for (const listener of this.listeners) listener(result);
        return result;
      },
    );
    return this.queuedCycle;
  }

  /** Like `runCycle`, but also sends the rows that the server has rejected. */
  retryAllRows(): Promise<CycleResult> {
    this.queuePusher.clearRejections();
    return this.runCycle();
  }

  listRejections(): Rejection[] {
    return this.queuePusher.listRejections();
  }

  /** Reports the result of each cycle until `stop`. */
  subscribe(listener: (result: CycleResult) => void): void {
    this.listeners.add(listener);
  }

  /** Cancels the request in flight and all later cycles. The queue is unaffected. */
  stop(): void {
    this.listeners.clear();
    this.abortController.abort();
  }

  private async syncList(): Promise<void> {
    if (this.abortController.signal.aborted) throw new Error('sync engine is stopped');
    await this.repository.load();
    try {
      await this.pullAndPush();
    } catch (error) {
      if (!hasErrorCode(error, 'epoch_mismatch')) throw error;
      // The database was restored between the pull and the push. The next pull detects that.
      await this.pullAndPush();
    }
    await this.recordSyncTime();
  }

  private async pullAndPush(): Promise<void> {
    const entries = await this.queuePusher.pushQueue(await pullChanges(this.context));
    // The server merges groups that have the same name, which should show at once.
    if (entries.some(({ kind }) => kind === 'group')) await pullChanges(this.context);
  }

  private recordSyncTime(): Promise<void> {
    return this.repository.write(({ syncState }) => {
      const now = this.services.clock.getNow();
      const isRecent =
        syncState.lastSyncedAt !== null &&
        Math.abs(now - Date.parse(syncState.lastSyncedAt)) < LAST_SYNCED_RESOLUTION_MS;
      return isRecent ? {} : { syncState: { ...syncState, lastSyncedAt: formatStamp(now) } };
    });
  }
}
