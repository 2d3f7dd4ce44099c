import { findGroupByName, type Group, GROUP_COLOR_COUNT, groupSchema } from './group';
import type { ChangeSet, ListSnapshot } from './list-snapshot';
import {
  applyStampedChanges,
  formatStamp,
  getNextStamp,
  GROUP_MERGE_UNITS,
  TASK_MERGE_UNITS,
} from './stamps';
import { createTombstone } from './task-changes';

/** Returns the least used colour of `groups`; on a tie, the first in the palette. */
export function getNextColorIndex(groups: readonly Group[]): number {
  const usageCounts = new Array<number>(GROUP_COLOR_COUNT).fill(0);
  for (const group of groups) usageCounts[group.colorIndex] += 1;
  return usageCounts.indexOf(Math.min(...usageCounts));
}

export function createGroup(fields: Pick<Group, 'id' | 'name' | 'colorIndex'>, now: number): Group {
  const createdAt = formatStamp(now);
  return groupSchema.parse({ ...fields, createdAt, updatedAt: createdAt });
}

/** Returns the group of `groups` that has `name`, or a new group with that name. */
export function resolveGroupName(
  groups: readonly Group[],
  { name, colorIndex, createId }: { name: string; colorIndex?: number; createId: () => string },
  now: number,
): Group {
  return (
    findGroupByName(groups, name) ??
    createGroup({ id: createId(), name, colorIndex: colorIndex ?? getNextColorIndex(groups) }, now)
  );
}

export function editGroup(
  group: Group,
  changes: Partial<Pick<Group, 'name' | 'colorIndex'>>,
  now: number,
): Group {
  const validGroup = groupSchema.parse({ ...group, ...changes });
  return applyStampedChanges(group, validGroup, GROUP_MERGE_UNITS, getNextStamp(now, group));
}

/** Also sets the group's tasks to no group. */
export function deleteGroup(snapshot: ListSnapshot, group: Group, now: number): ChangeSet {
  const tasks = snapshot.tasks
    .filter((task) => task.groupId === group.id)
    .map((task) =>
      applyStampedChanges(task, { groupId: null }, TASK_MERGE_UNITS, getNextStamp(now, task)),
    );
  return { tasks, groups: [createTombstone(group, now)] };
}
