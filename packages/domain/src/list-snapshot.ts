import type { CalendarDate } from './calendar-date';
import type { Group, GroupRow } from './group';
import { LimitError, MAX_GROUP_COUNT, MAX_TASK_COUNT } from './limits';
import { mergeGroupRows, mergeTaskRows } from './merge';
import { findFirstIndex, updateSortedArray } from './sorted-array';
import {
  compareByDefaultOrder,
  compareByDescription,
  compareGroupsByAge,
  orderTasksByDescription,
  orderTasksByGroup,
  type SortKey,
} from './sorting';
import type { Task, TaskRow } from './task';

/** The rows that one user action changes. They are stored together or not at all. */
export interface ChangeSet {
  tasks?: readonly TaskRow[];
  groups?: readonly GroupRow[];
}

interface RowIndex<Row, LiveRow> {
  rowsById: ReadonlyMap<string, Row>;
  liveRows: readonly LiveRow[];
}

function diffRows<Row extends TaskRow | GroupRow>(
  rowsById: ReadonlyMap<string, Row>,
  rows: readonly Row[],
): {
  rowsById: ReadonlyMap<string, Row>;
  removedItems: Extract<Row, { deleted: false }>[];
  addedItems: Extract<Row, { deleted: false }>[];
} | null {
  const changedRows = rows.filter((row) => rowsById.get(row.id) !== row);
  if (changedRows.length === 0) return null;

  const isLive = (row: Row | undefined): row is Extract<Row, { deleted: false }> =>
    row?.deleted === false;
  const updatedRowsById = new Map(rowsById);
  for (const row of changedRows) updatedRowsById.set(row.id, row);
  return {
    rowsById: updatedRowsById,
    removedItems: changedRows.map((row) => rowsById.get(row.id)).filter(isLive),
    addedItems: changedRows.filter(isLive),
  };
}

/**
 * An immutable view of all rows of a list. It keeps its tasks sorted between changes, so the cost
 * of a change depends on the changed rows and not on a sort of the whole list.
 */
export class ListSnapshot {
  static readonly EMPTY = new ListSnapshot(
    { rowsById: new Map(), liveRows: [] },
    { rowsById: new Map(), liveRows: [] },
  );

  private constructor(
    private readonly taskIndex: RowIndex<TaskRow, Task>,
    private readonly groupIndex: RowIndex<GroupRow, Group>,
    /** Computed on first use, then updated by each change. */
    private descriptionOrder?: readonly Task[],
  ) {}

  /** Live tasks in the default order. */
  get tasks(): readonly Task[] {
    return this.taskIndex.liveRows;
  }

  /** Live groups, oldest first. */
  get groups(): readonly Group[] {
    return this.groupIndex.liveRows;
  }

  /** All task rows by ID, tombstones included. */
  get taskRows(): ReadonlyMap<string, TaskRow> {
    return this.taskIndex.rowsById;
  }

  /** All group rows by ID, tombstones included. */
  get groupRows(): ReadonlyMap<string, GroupRow> {
    return this.groupIndex.rowsById;
  }

  getTask(taskId: string): Task | undefined {
    const row = this.taskRows.get(taskId);
    return row?.deleted ? undefined : row;
  }

  /** Returns undefined for null, and for a group that is deleted or unknown. */
  getGroup(groupId: string | null): Group | undefined {
    const row = groupId === null ? undefined : this.groupRows.get(groupId);
    return row?.deleted ? undefined : row;
  }

  /** Both dates are inclusive. The result is in the default order. */
  getTasksDueBetween(firstDate: CalendarDate, lastDate: CalendarDate): Task[] {
    return this.tasks.slice(
      findFirstIndex(this.tasks, (task) => task.dueDate >= firstDate),
      findFirstIndex(this.tasks, (task) => task.dueDate > lastDate),
    );
  }

  getSortedTasks(sortKey: SortKey): readonly Task[] {
    if (sortKey === 'group') return orderTasksByGroup(this.tasks, this.groups);
    if (sortKey !== 'task') return this.tasks;
    this.descriptionOrder ??= orderTasksByDescription(this.tasks);
    return this.descriptionOrder;
  }

  /** Like `applyChanges`, but merges each row with the row that has its ID. */
  mergeChanges({ tasks = [], groups = [] }: ChangeSet): ListSnapshot {
    return this.applyChanges({
      tasks: tasks.map((row) => mergeTaskRows(this.taskRows.get(row.id), row)),
      groups: groups.map((row) => mergeGroupRows(this.groupRows.get(row.id), row)),
    });
  }

  /**
   * Replaces rows by ID; an ID may occur once in `changeSet`. Returns this snapshot when it already
   * holds the same row objects.
   */
  applyChanges(changeSet: ChangeSet): ListSnapshot {
    const taskDiff = diffRows(this.taskRows, changeSet.tasks ?? []);
    const groupDiff = diffRows(this.groupRows, changeSet.groups ?? []);
    if (!taskDiff && !groupDiff) return this;

    const groupIndex = groupDiff
      ? {
          rowsById: groupDiff.rowsById,
          liveRows: updateSortedArray(this.groups, groupDiff, compareGroupsByAge),
        }
      : this.groupIndex;
    if (!taskDiff) return new ListSnapshot(this.taskIndex, groupIndex, this.descriptionOrder);

    return new ListSnapshot(
      {
        rowsById: taskDiff.rowsById,
        liveRows: updateSortedArray(this.tasks, taskDiff, compareByDefaultOrder),
      },
      groupIndex,
      this.descriptionOrder &&
        updateSortedArray(this.descriptionOrder, taskDiff, compareByDescription),
    );
  }
}

/** Throws `LimitError` when a change grows the list past a limit. A larger list may still shrink. */
export function assertWithinLimits(before: ListSnapshot, after: ListSnapshot): void {
  if (after.tasks.length > Math.max(MAX_TASK_COUNT, before.tasks.length)) {
    throw new LimitError('taskCount', after.tasks.length);
  }
  if (after.groups.length > Math.max(MAX_GROUP_COUNT, before.groups.length)) {
    throw new LimitError('groupCount', after.groups.length);
  }
}
