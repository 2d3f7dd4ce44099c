import {
  assertWithinLimits,
  type ChangeSet,
  LimitError,
  type LimitName,
  ListSnapshot,
} from '@tickover/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/core-services';
import type { ListRepository } from '@/services/repository/list-repository';
import {
  buildLocalWrite,
  createSnapshot,
  getWrittenRows,
} from '@/services/repository/local-changes';
import type { ListWrite } from '@/services/repository/stored-list';
import { StorageVersionError } from '@/services/repository/write-log';

export interface SaveError {
  reason: 'storage' | LimitName;
}

export interface ListState {
  status: 'closed' | 'loading' | 'ready' | 'unreadable' | 'newerVersion';
  repository: ListRepository | null;
  /** The stored rows, plus the changes being written. While `loading`, at most the first page. */
  snapshot: ListSnapshot;
  unreadableRowCount: number;
  /** A new object for each failed change. The app root reports it to the user. */
  saveError: SaveError | null;
  /** Never rejects: `status` reports a failure. */
  openList(repository: ListRepository): Promise<void>;
  closeList(): void;
  /**
   * The only path for local changes. Shows the result of `buildChange` at once, then stores it
   * atomically. Resolves to that result, or to null after setting `saveError` and returning
   * `snapshot` to the stored state. `now` includes the server offset. While the list is
   * loading, it waits for all rows first.
   */
  commitChange<Change extends ChangeSet>(
    buildChange: (snapshot: ListSnapshot, now: number) => Change,
  ): Promise<Change | null>;
}

export type ListStore = StoreApi<ListState>;

export function createListStore({ clock }: Pick<CoreServices, 'clock'>): ListStore {
  return createStore<ListState>((set, get) => {
    // Each open list has its own set, so a write that outlives its list cannot affect the next one.
    let unsavedChanges = new Set<ChangeSet>();
    let unsubscribe: (() => void) | undefined;
    let loading: Promise<void> | undefined;

    function showStoredRows({ storedList }: ListRepository, write: ListWrite | null): void {
      let snapshot = write
        ? get().snapshot.applyChanges(getWrittenRows(write))
        : createSnapshot(storedList);
      for (const change of unsavedChanges) snapshot = snapshot.mergeChanges(change);
      set({ snapshot, unreadableRowCount: storedList.unreadableKeys.size });
    }

    async function loadList(repository: ListRepository): Promise<void> {
      const isCurrent = (): boolean => get().repository === repository;
      const firstPage = await repository.loadFirstPage();
      if (isCurrent()) set({ snapshot: ListSnapshot.EMPTY.applyChanges(firstPage) });
      try {
        await repository.load();
      } catch (error) {
        const status = error instanceof StorageVersionError ? 'newerVersion' : 'unreadable';
        if (isCurrent()) set({ status, snapshot: ListSnapshot.EMPTY });
        return;
      }
      if (!isCurrent()) return;
      unsubscribe?.();
      unsubscribe = repository.subscribe((write) => showStoredRows(repository, write));
      showStoredRows(repository, null);
      set({ status: 'ready' });
    }

    async function storeChange(repository: ListRepository, change: ChangeSet): Promise<void> {
      const changes = unsavedChanges.add(change);
      try {
        await repository.write((storedList) => {
          if (!changes.has(change)) throw new Error('change depends on a change that failed');
          return buildLocalWrite(storedList, change);
        });
        changes.delete(change);
      } catch (error) {
        // Later changes were computed from this one, so they are dropped with it.
        if (changes.has(change)) changes.clear();
        if (get().repository === repository) showStoredRows(repository, null);
        throw error;
      }
    }

    return {
      status: 'closed',
      repository: null,
      snapshot: ListSnapshot.EMPTY,
      unreadableRowCount: 0,
      saveError: null,

      openList(repository) {
        get().closeList();
        set({ status: 'loading', repository });
        loading = loadList(repository);
        return loading;
      },

      closeList() {
        unsubscribe?.();
        unsavedChanges = new Set();
        set({
          status: 'closed',
          repository: null,
          snapshot: ListSnapshot.EMPTY,
          unreadableRowCount: 0,
        });
      },

      async commitChange(buildChange) {
        if (get().status === 'loading') await loading;
        const { repository, snapshot, status } = get();
        try {
          if (!repository || status !== 'ready') throw new Error(`list status is ${status}`);
          const now = clock.getNow() + repository.storedList.syncState.serverOffsetMs;
          const change = buildChange(snapshot, now);
          const changedSnapshot = snapshot.mergeChanges(change);
          assertWithinLimits(snapshot, changedSnapshot);
          set({ snapshot: changedSnapshot });
          await storeChange(repository, change);
          return change;
        } catch (error) {
          set({ saveError: { reason: error instanceof LimitError ? error.limitName : 'storage' } });
          return null;
        }
      },
    };
  });
}
