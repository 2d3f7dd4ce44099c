import type { ChangeSet } from '@tickover/domain';

import type { CoreServices } from '@/services/core-services';
import { DEVICE_LIST_NAME, ListRepository } from '@/services/repository/list-repository';
import { buildLocalWrite } from '@/services/repository/local-changes';
import { createListStore, type ListStore } from '@/stores/list-store';

/** Stores `rows` in the device list, as an earlier launch would have. */
export async function storeDeviceRows(services: CoreServices, rows: ChangeSet): Promise<void> {
  const repository = new ListRepository(DEVICE_LIST_NAME, services);
  await repository.write((storedList) => buildLocalWrite(storedList, rows));
}

/** Opens the device list in a new store. A second call with the same services is a restart. */
export async function openDeviceList(services: CoreServices, rows?: ChangeSet): Promise<ListStore> {
  if (rows) await storeDeviceRows(services, rows);
  const listStore = createListStore(services);
  await listStore.getState().openList(new ListRepository(DEVICE_LIST_NAME, services));
  return listStore;
}
