import { ApiError } from '../api/api-error';
import type { AppLifecycle } from '../core-services';
import { countPendingRecords, type ListWrite } from '../repository/stored-list';
import type { CycleResult, SyncEngine } from './sync-engine';

export const CHANGE_DELAY_MS = 500;
export const POLL_INTERVAL_MS = 20_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential, with jitter so that clients do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const requestedDelayMs = error instanceof ApiError ? error.retryAfterMs : 0;
  return Math.max(requestedDelayMs, (maxDelayMs * (1 + Math.random())) / 2);
}

function hasPendingRecord({ tasks = [], groups = [], profile }: ListWrite): boolean {
  return [...tasks, ...groups, profile].some((record) => record?.isPending);
}

/**
 * Runs a cycle shortly after each change, after a failure, and at intervals in the foreground.
 * Returns a function that stops the timers.
 */
export function startSyncScheduler(engine: SyncEngine, appLifecycle: AppLifecycle): () => void {
  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasDeferredChange = false;

  const hasQueue = (): boolean => countPendingRecords(engine.repository.storedList) > 0;

  function scheduleChangeCycle(): void {
    changeTimer ??= setTimeout(() => {
      changeTimer = undefined;
      // During a backoff the change waits for the retry.
      hasDeferredChange = failureCount > 0;
      if (!hasDeferredChange && hasQueue()) void engine.runCycle();
    }, CHANGE_DELAY_MS);
  }

  function scheduleNextCycle(result: CycleResult): void {
    failureCount = result.isSuccess ? 0 : failureCount + 1;
    if (result.isSuccess && hasDeferredChange) scheduleChangeCycle();
    clearTimeout(pollTimer);
    pollTimer = setTimeout(
      () => {
        if (appLifecycle.isActive() || (failureCount > 0 && hasQueue())) void engine.runCycle();
      },
      result.isSuccess ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount, result.error),
    );
  }

  engine.subscribe(scheduleNextCycle);
  const unsubscribeFromList = engine.repository.subscribe((write) => {
    if (write && hasPendingRecord(write)) scheduleChangeCycle();
  });
  // The system suspends timers in the background, so the queue is sent on the way there.
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => {
    if (!isActive && hasQueue()) void engine.runCycle();
  });

  return () => {
    unsubscribeFromList();
    unsubscribeFromLifecycle();
    clearTimeout(changeTimer);
    clearTimeout(pollTimer);
  };
}
