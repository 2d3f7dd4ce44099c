// A stamp is the time of a change in epoch milliseconds. Each merge unit (a field, or a set of
// fields that change together) has its own stamp in `fieldUpdatedAt`; a unit with no entry has the
// row's `updatedAt`.

import type { Group } from './group';
import type { ProfileSettings } from './profile';
import type { Task } from './task';

export interface StampedRow {
  createdAt?: string;
  updatedAt: string;
  fieldUpdatedAt?: Partial<Record<string, number>>;
}

/** Maps each key of `fieldUpdatedAt` to the fields that it stamps. */
export type MergeUnits<Row> = Readonly<Record<string, readonly (keyof Row)[]>>;

export const TASK_MERGE_UNITS: MergeUnits<Task> = {
  description: ['description'],
  priority: ['priority'],
  dueDate: ['dueDate'],
  groupId: ['groupId'],
  recurrence: [
    'recurrence',
    'recurrenceDays',
    'recurrenceAnchorDay',
    'recurrenceWeekdays',
    'recurrenceFromCompletion',
    'recurrenceEndDate',
    'seriesId',
  ],
  notes: ['notes'],
  done: ['done', 'completedAt'],
};

export const GROUP_MERGE_UNITS: MergeUnits<Group> = {
  name: ['name'],
  colorIndex: ['colorIndex'],
};

export const PROFILE_MERGE_UNITS: MergeUnits<ProfileSettings> = {
  timezone: ['timezone'],
  remindersOn: ['remindersOn'],
  reminderTime: ['reminderTime'],
  language: ['language'],
};

export function formatStamp(stamp: number): string {
  return new Date(stamp).toISOString();
}

/** Returns a stamp that is later than the last change of each of `rows`, whatever `now` is. */
export function getNextStamp(now: number, ...rows: (StampedRow | undefined)[]): number {
  return Math.max(now, ...rows.map((row) => (row ? Date.parse(row.updatedAt) + 1 : 0)));
}

export function getFieldStamps<Row extends StampedRow>(
  row: Row,
  mergeUnits: MergeUnits<Row>,
): Record<string, number> {
  const rowStamp = Date.parse(row.updatedAt);
  const fieldStamps: Record<string, number> = {};
  for (const unitName of Object.keys(mergeUnits)) {
    fieldStamps[unitName] = row.fieldUpdatedAt?.[unitName] ?? rowStamp;
  }
  return fieldStamps;
}

/** A total order on field values, with null first. Arrays compare by their elements. */
function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (left === null) return -1;
  if (right === null) return 1;
  if (typeof left === 'number' && typeof right === 'number') return left - right;
  const [leftText, rightText] = [String(left), String(right)];
  return Number(leftText > rightText) - Number(leftText < rightText);
}

export function compareFields<Row>(left: Row, right: Row, fields: readonly (keyof Row)[]): number {
  for (const field of fields) {
    const order = compareValues(left[field], right[field]);
    if (order !== 0) return order;
  }
  return 0;
}

/** Stamps the merge units whose values `changes` alters. Returns `row` itself when there is none. */
export function applyStampedChanges<Row extends StampedRow>(
  row: Row,
  changes: Partial<Row>,
  mergeUnits: MergeUnits<Row>,
  stamp: number,
): Row {
  const changedRow = { ...row, ...changes };
  const changedUnits = Object.entries(mergeUnits).filter(
    ([, fields]) => compareFields(row, changedRow, fields) !== 0,
  );
  if (changedUnits.length === 0) return row;

  const fieldUpdatedAt = getFieldStamps(row, mergeUnits);
  for (const [unitName] of changedUnits) fieldUpdatedAt[unitName] = stamp;
  return { ...changedRow, fieldUpdatedAt, updatedAt: formatStamp(stamp) };
}

export function getLatestStamp(row: StampedRow): number {
  const fieldStamps = Object.values(row.fieldUpdatedAt ?? {}).map((stamp) => stamp ?? 0);
  return Math.max(Date.parse(row.updatedAt), ...fieldStamps);
}

/** Lowers every stamp of `row` to at most `maxStamp`. Returns `row` itself when none is higher. */
export function clampStamps<Row extends StampedRow>(row: Row, maxStamp: number): Row {
  if (getLatestStamp(row) <= maxStamp) return row;

  const clampDatetime = (datetime: string): string =>
    formatStamp(Math.min(Date.parse(datetime), maxStamp));
  const clampedRow = { ...row, updatedAt: clampDatetime(row.updatedAt) };
  if (row.createdAt) clampedRow.createdAt = clampDatetime(row.createdAt);
  if (!row.fieldUpdatedAt) return clampedRow;
  const clampedEntries = Object.entries(row.fieldUpdatedAt).map(([unitName, stamp = 0]) => [
    unitName,
    Math.min(stamp, maxStamp),
  ]);
  return { ...clampedRow, fieldUpdatedAt: Object.fromEntries(clampedEntries) };
}
