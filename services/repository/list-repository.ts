import { type ChangeSet, splitIntoBatches } from '@tickover/domain';

import type { CoreServices } from '../core-services';
import type { KeyValueStore } from '../key-value-store';
import { type FirstPage, readFirstPage, writeFirstPage } from './first-page';
import {
  applyWrite,
  createEmptyStoredList,
  decodeEntries,
  encodeWrite,
  INITIAL_SYNC_STATE,
  listSyncedKeys,
  type ListWrite,
  type StoredList,
} from './stored-list';
import { encodeWriteLog, isWriteLogKey, readWriteLog } from './write-log';

export const DEVICE_LIST_NAME = 'list-device';

export function getAccountListName(userId: string): string {
  return `list-account-${userId}`;
}

// Below SQLite's limit on the number of bound parameters.
const KEY_BATCH_SIZE = 500;

/** `write` is null when the whole list was reloaded. */
export type ListListener = (write: ListWrite | null) => void;

/** One list in one database, with one key for each row and a copy of all records in memory. */
export class ListRepository {
  private readonly keyValueStore: KeyValueStore;
  private readonly listeners = new Set<ListListener>();
  private list = createEmptyStoredList();
  /** The sequence of the last write that `list` reflects. Null until the first load. */
  private sequence: number | null = null;

  constructor(
    readonly name: string,
    private readonly services: Pick<CoreServices, 'openKeyValueStore' | 'tabCoordinator'>,
  ) {
    this.keyValueStore = services.openKeyValueStore(name);
  }

  get storedList(): Readonly<StoredList> {
    return this.list;
  }

  /** Loads the list, or the writes of other tabs since the last load. */
  load(): Promise<void> {
    return this.services.tabCoordinator.runExclusive(this.name, async () => {
      await this.readNewWrites();
    });
  }

  /** Never rejects: without the first page, the list appears when `load` ends. */
  loadFirstPage(): Promise<ChangeSet> {
    return readFirstPage(this.keyValueStore).catch(() => ({}));
  }

  /** Never rejects, because it stores no user data. */
  saveFirstPage(page: FirstPage): Promise<void> {
    return writeFirstPage(this.keyValueStore, page).catch(() => undefined);
  }

  /**
   * Calls `buildWrite` with the latest stored list and stores its result atomically, with no other
   * write in between. When this rejects, neither storage nor `storedList` has changed.
   */
  write(buildWrite: (storedList: Readonly<StoredList>) => ListWrite): Promise<void> {
    return this.services.tabCoordinator.runExclusive(this.name, async () => {
      const sequence = (await this.readNewWrites()) + 1;
      const write = buildWrite(this.list);
      const entries = encodeWrite(write);
      const keys = Object.keys(entries);
      if (keys.length === 0) return;

      await this.keyValueStore.setMany(Object.assign(entries, encodeWriteLog(sequence, keys)));
      this.sequence = sequence;
      applyWrite(this.list, write);
      for (const key of keys) this.list.unreadableKeys.delete(key);
      this.notifyListeners(write);
      this.services.tabCoordinator.publish(this.name);
    });
  }

  /** Keeps the pending records and the unreadable values, which may be pending. */
  removeSyncedRecords(): Promise<void> {
    return this.removeKeys(async () => listSyncedKeys(this.list));
  }

  removeAllRecords(): Promise<void> {
    return this.removeKeys(async () =>
      (await this.keyValueStore.getAllKeys()).filter((key) => !isWriteLogKey(key)),
    );
  }

  /** Reports the writes of this tab and of other tabs. */
  subscribe(listener: ListListener): () => void {
    this.listeners.add(listener);
    // A failed load is repeated, and reported, by the next write.
    const unsubscribeFromTabs = this.services.tabCoordinator.subscribe(
      this.name,
      () => void this.load().catch(() => undefined),
    );
    return () => {
      this.listeners.delete(listener);
      unsubscribeFromTabs();
    };
  }

  private removeKeys(listKeys: () => Promise<string[]>): Promise<void> {
    return this.services.tabCoordinator.runExclusive(this.name, async () => {
      const sequence = (await this.readNewWrites()) + 1;
      // Removal is not atomic, so the cursor is reset first: it must never be ahead of the rows.
      await this.keyValueStore.setMany({
        ...encodeWrite({ syncState: INITIAL_SYNC_STATE }),
        ...encodeWriteLog(sequence, null),
      });
      for (const batch of splitIntoBatches(await listKeys(), KEY_BATCH_SIZE)) {
        await this.keyValueStore.removeMany(batch);
      }
      await this.readNewWrites();
      this.services.tabCoordinator.publish(this.name);
    });
  }

  /** Returns the stored sequence. The caller must hold the lock. */
  private async readNewWrites(): Promise<number> {
    const { sequence, keys } = await readWriteLog(this.keyValueStore);
    if (sequence === this.sequence) return sequence;

    if (keys && sequence - 1 === this.sequence) {
      const write = await this.readKeysInto(this.list, keys);
      this.sequence = sequence;
      this.notifyListeners(write);
    } else {
      this.list = await this.readAllKeys();
      this.sequence = sequence;
      this.notifyListeners(null);
    }
    return sequence;
  }

  private async readAllKeys(): Promise<StoredList> {
    const list = createEmptyStoredList();
    const keys = await this.keyValueStore.getAllKeys();
    for (const batch of splitIntoBatches(keys, KEY_BATCH_SIZE)) {
      await this.readKeysInto(list, batch);
    }
    return list;
  }

  private async readKeysInto(list: StoredList, keys: string[]): Promise<ListWrite> {
    const { write, unreadableKeys } = decodeEntries(await this.keyValueStore.getMany(keys));
    applyWrite(list, write);
    for (const key of unreadableKeys) list.unreadableKeys.add(key);
    return write;
  }

  private notifyListeners(write: ListWrite | null): void {
    for (const listener of this.listeners) listener(write);
  }
}
