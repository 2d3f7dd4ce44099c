import type { ListSnapshot, Task } from '@tickover/domain';
import { useState } from 'react';

import { PROGRESS_MIN_TASK_COUNT } from '@/constants/bulk-tools';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useStores } from '@/hooks/use-stores';

/** A change is one atomic write, so its progress has two steps and no count of stored tasks. */
export type BulkStatus = 'idle' | 'preparing' | 'saving' | 'failed';

interface BulkChangeOptions {
  selectTasks: (snapshot: ListSnapshot) => Task[];
  onApplied: () => void;
}

/** Resolves to false when nothing was stored. */
type StoreChange = (taskIds: string[]) => Promise<boolean>;

interface BulkChange {
  /** The result of `selectTasks`. It does not change while the change is being stored. */
  tasks: Task[];
  status: BulkStatus;
  isBusy: boolean;
  applyChange(confirmedTasks: readonly Task[], storeChange: StoreChange): Promise<void>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function useBulkChange({ selectTasks, onApplied }: BulkChangeOptions): BulkChange {
  const { listStore, toastStore } = useStores();
  const liveSnapshot = useScreenSnapshot();
  const [status, setStatus] = useState<BulkStatus>('idle');
  const [confirmedSnapshot, setConfirmedSnapshot] = useState<ListSnapshot | null>(null);

  async function applyChange(
    confirmedTasks: readonly Task[],
    storeChange: StoreChange,
  ): Promise<void> {
    setConfirmedSnapshot(liveSnapshot);
    setStatus('preparing');
    if (confirmedTasks.length >= PROGRESS_MIN_TASK_COUNT) await waitForPaint();

    // A sync may have changed the list since the preview. A task must match in both states.
    const confirmedIds = new Set(confirmedTasks.map((task) => task.id));
    const matchingIds = selectTasks(listStore.getState().snapshot).map((task) => task.id);
    const write = storeChange(matchingIds.filter((taskId) => confirmedIds.has(taskId)));
    setStatus('saving');
    const isStored = await write;

    setStatus(isStored ? 'idle' : 'failed');
    setConfirmedSnapshot(null);
    if (isStored) onApplied();
    // The save error toast would cover the banner of the `failed` status.
    else toastStore.getState().hideToast();
  }

  return {
    tasks: selectTasks(confirmedSnapshot ?? liveSnapshot),
    status,
    isBusy: confirmedSnapshot !== null,
    applyChange,
  };
}
