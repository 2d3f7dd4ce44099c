import type { ListSnapshot } from '@tickover/domain';

import { isSummaryId, type Notifier, type ScheduledNotification } from './notifier';

function isSameNotification(left: ScheduledNotification, right: ScheduledNotification): boolean {
  return (
    left.fireAt === right.fireAt &&
    left.text.title === right.text.title &&
    left.text.body === right.text.body
  );
}

/** Unlike `Promise.all`, waits for every operation before it rejects. */
async function waitForAll(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

/** Makes the pending notifications equal `expected`, with one call for each difference. */
export async function reconcileNotifications(
  notifier: Notifier,
  expected: ScheduledNotification[],
): Promise<void> {
  const pending = await notifier.getPending();
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  const expectedIds = new Set(expected.map(({ id }) => id));

  const obsolete = pending.filter(({ id }) => !expectedIds.has(id));
  const changed = expected.filter((notification) => {
    const current = pendingById.get(notification.id);
    return !current || !isSameNotification(current, notification);
  });

  // Cancelling first keeps the pending count within the operating system's limit.
  await waitForAll(obsolete.map(({ id }) => notifier.cancel(id)));
  await waitForAll(changed.map(({ id, fireAt, text }) => notifier.schedule(id, fireAt, text)));
}

/** Removes the displayed notifications of tasks that are done or deleted. */
export async function dismissObsoleteNotifications(
  notifier: Notifier,
  snapshot: ListSnapshot,
): Promise<void> {
  const obsoleteIds = (await notifier.getDisplayedIds()).filter(
    (id) => !isSummaryId(id) && snapshot.getTask(id)?.done !== false,
  );
  await waitForAll(obsoleteIds.map((id) => notifier.cancel(id)));
}
