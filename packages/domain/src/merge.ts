// The app and the server merge two versions of a row with these functions.
//
// - Against a tombstone, the later `updatedAt` wins whole; on a tie the live row wins.
// - Two live rows are compared by merge unit: the later stamp wins, and on a tie the greater value.
//
// Each function returns `current` itself when `incoming` adds nothing, and otherwise `incoming`
// itself when `current` adds nothing, so callers detect a change with `!==`.

import type { GroupRow } from './group';
import type { ProfileSettings } from './profile';
import {
  compareFields,
  getFieldStamps,
  GROUP_MERGE_UNITS,
  type MergeUnits,
  PROFILE_MERGE_UNITS,
  type StampedRow,
  TASK_MERGE_UNITS,
} from './stamps';
import type { TaskRow } from './task';

function mergeLiveRows<Row extends StampedRow>(
  current: Row,
  incoming: Row,
  mergeUnits: MergeUnits<Row>,
): Row {
  const currentStamps = getFieldStamps(current, mergeUnits);
  const incomingStamps = getFieldStamps(incoming, mergeUnits);
  const fieldUpdatedAt = { ...currentStamps };
  const merged: Row = { ...current, fieldUpdatedAt };

  if (incoming.updatedAt > current.updatedAt) merged.updatedAt = incoming.updatedAt;
  if (incoming.createdAt && (!current.createdAt || incoming.createdAt < current.createdAt)) {
    merged.createdAt = incoming.createdAt;
  }
  const hasMergedTimes = (row: Row): boolean =>
    row.updatedAt === merged.updatedAt && row.createdAt === merged.createdAt;
  let equalsCurrent = hasMergedTimes(current);
  let equalsIncoming = hasMergedTimes(incoming);

  for (const [unitName, fields] of Object.entries(mergeUnits)) {
    const order =
      incomingStamps[unitName] - currentStamps[unitName] ||
      compareFields(incoming, current, fields);
    if (order < 0) equalsIncoming = false;
    if (order > 0) {
      equalsCurrent = false;
      fieldUpdatedAt[unitName] = incomingStamps[unitName];
      for (const field of fields) merged[field] = incoming[field];
    }
  }

  if (equalsCurrent) return current;
  return equalsIncoming ? incoming : merged;
}

function getMergeTarget(row: TaskRow | GroupRow): string {
  return ('mergedInto' in row && row.mergedInto) || '';
}

function selectLaterRow<Row extends TaskRow | GroupRow>(current: Row, incoming: Row): Row {
  if (current.updatedAt !== incoming.updatedAt) {
    return incoming.updatedAt > current.updatedAt ? incoming : current;
  }
  if (current.deleted !== incoming.deleted) return current.deleted ? incoming : current;
  return getMergeTarget(incoming) > getMergeTarget(current) ? incoming : current;
}

export function mergeTaskRows(current: TaskRow | undefined, incoming: TaskRow): TaskRow {
  if (!current || current === incoming) return incoming;
  if (current.deleted || incoming.deleted) return selectLaterRow(current, incoming);
  return mergeLiveRows(current, incoming, TASK_MERGE_UNITS);
}

export function mergeGroupRows(current: GroupRow | undefined, incoming: GroupRow): GroupRow {
  if (!current || current === incoming) return incoming;
  if (current.deleted || incoming.deleted) return selectLaterRow(current, incoming);
  return mergeLiveRows(current, incoming, GROUP_MERGE_UNITS);
}

export function mergeProfiles<Row extends ProfileSettings>(current: Row, incoming: Row): Row {
  return mergeLiveRows<Row>(current, incoming, PROFILE_MERGE_UNITS);
}
