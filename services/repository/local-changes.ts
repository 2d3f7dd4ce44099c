import { type ChangeSet, ListSnapshot, mergeGroupRows, mergeTaskRows } from '@tickover/domain';

import type { ListWrite, StoredList, StoredRecord } from './stored-list';

function mergeIntoRecords<Row extends { id: string }>(
  records: ReadonlyMap<string, StoredRecord<Row>>,
  rows: readonly Row[],
  mergeRows: (current: Row | undefined, incoming: Row) => Row,
): StoredRecord<Row>[] {
  return rows.flatMap((incoming) => {
    const current = records.get(incoming.id)?.row;
    const row = mergeRows(current, incoming);
    return row === current ? [] : { row, isPending: true };
  });
}

/**
 * Merges `changeSet` by ID and queues the rows that change. Merging keeps the fields that a pull or
 * another tab stored after `changeSet` was computed.
 */
export function buildLocalWrite(storedList: StoredList, changeSet: ChangeSet): ListWrite {
  return {
    tasks: mergeIntoRecords(storedList.tasks, changeSet.tasks ?? [], mergeTaskRows),
    groups: mergeIntoRecords(storedList.groups, changeSet.groups ?? [], mergeGroupRows),
  };
}

export function getWrittenRows(write: ListWrite): ChangeSet {
  return {
    tasks: write.tasks?.map((record) => record.row),
    groups: write.groups?.map((record) => record.row),
  };
}

export function createSnapshot(storedList: StoredList): ListSnapshot {
  return ListSnapshot.EMPTY.applyChanges(
    getWrittenRows({
      tasks: [...storedList.tasks.values()],
      groups: [...storedList.groups.values()],
    }),
  );
}
