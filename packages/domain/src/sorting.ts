import { getGroupCreatedAt, type Group } from './group';
import type { Task } from './task';

export const SORT_KEYS = ['default', 'task', 'group', 'due'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

// One instance: Hermes constructs a collator for each `localeCompare` call that has options.
const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareByDefaultOrder(left: Task, right: Task): number {
  return (
    compareStrings(left.dueDate, right.dueDate) ||
    left.priority - right.priority ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function compareByDescription(left: Task, right: Task): number {
  return (
    collator.compare(left.description, right.description) || compareByDefaultOrder(left, right)
  );
}

export function compareGroupsByAge(left: Group, right: Group): number {
  return (
    compareStrings(getGroupCreatedAt(left), getGroupCreatedAt(right)) ||
    compareStrings(left.id, right.id)
  );
}

/**
 * Orders by description, and is stable for equal ones. It sorts only the distinct descriptions,
 * because a routine repeats its description and `Intl.Collator` is a slow native call on Hermes.
 */
export function orderTasksByDescription(tasks: readonly Task[]): Task[] {
  const descriptions = [...new Set(tasks.map((task) => task.description))].sort(collator.compare);
  const buckets: Task[][] = [];
  const bucketsByDescription = new Map<string, Task[]>();
  descriptions.forEach((description, index) => {
    const isNew = index === 0 || collator.compare(descriptions[index - 1], description) !== 0;
    if (isNew) buckets.push([]);
    bucketsByDescription.set(description, buckets[buckets.length - 1]);
  });
  for (const task of tasks) bucketsByDescription.get(task.description)?.push(task);
  return buckets.flat();
}

/** Orders by group name, with no group or an unknown group last. Stable within each group. */
export function orderTasksByGroup(tasks: readonly Task[], groups: readonly Group[]): Task[] {
  const sortedGroups = [...groups].sort(
    (left, right) => collator.compare(left.name, right.name) || compareGroupsByAge(left, right),
  );
  const buckets = new Map<string | null, Task[]>(sortedGroups.map((group) => [group.id, []]));
  const ungroupedTasks: Task[] = [];
  for (const task of tasks) (buckets.get(task.groupId) ?? ungroupedTasks).push(task);
  return ([] as Task[]).concat(...buckets.values(), ungroupedTasks);
}

/** Every order ends with the default order, which makes `due` and `default` the same order. */
export function sortTasks(
  tasks: readonly Task[],
  groups: readonly Group[],
  sortKey: SortKey,
): Task[] {
  const sortedTasks = [...tasks].sort(compareByDefaultOrder);
  if (sortKey === 'task') return orderTasksByDescription(sortedTasks);
  return sortKey === 'group' ? orderTasksByGroup(sortedTasks, groups) : sortedTasks;
}
