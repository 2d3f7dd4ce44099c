import {
  applyStampedChanges,
  type ChangeSet,
  findGroupByName,
  formatStamp,
  getFieldStamps,
  getNextStamp,
  type Group,
  GROUP_MERGE_UNITS,
  type ListSnapshot,
  mergeGroupRows,
  mergeTaskRows,
  type MergeUnits,
  type Preferences,
  type StampedRow,
  type Task,
  TASK_MERGE_UNITS,
} from '@tickover/domain';

import { findExceededLimit, type ListLimitName } from '../import/plan-import';
import type { Backup } from './backup-file';

/** A change set with no tombstone, so a restore cannot remove anything. */
export interface RestorePlan extends ChangeSet {
  tasks: Task[];
  groups: Group[];
  preferences: Preferences;
  /** The backup's tasks by outcome, and its groups that the list lacks. */
  counts: Record<'added' | 'recovered' | 'updated' | 'unchanged' | 'addedGroups', number>;
  exceededLimit: ListLimitName | null;
}

interface GroupPlan {
  changedGroups: Group[];
  /** The ID in the list of each group of the backup. */
  groupIds: Map<string | null, string>;
  addedIds: Set<string | null>;
}

/** Wins against `tombstone`, but keeps its field stamps so that later edits elsewhere still win. */
function recoverRow<Row extends StampedRow>(
  row: Row,
  tombstone: StampedRow,
  { mergeUnits, now }: { mergeUnits: MergeUnits<Row>; now: number },
): Row {
  const updatedAt = formatStamp(getNextStamp(now, row, tombstone));
  return { ...row, fieldUpdatedAt: getFieldStamps(row, mergeUnits), updatedAt };
}

// Names stay unique: a missing group whose name is taken maps to the group that has the name, and
// a rename to a name that is taken is left out.
function planGroups(
  snapshot: ListSnapshot,
  backupGroups: readonly Group[],
  now: number,
): GroupPlan {
  const liveGroups = new Map(snapshot.groups.map((group) => [group.id, group]));
  const plan: GroupPlan = { changedGroups: [], groupIds: new Map(), addedIds: new Set() };
  const hasLiveRow = (group: Group): boolean => snapshot.getGroup(group.id) !== undefined;
  // Renames come first, because they free the names that missing groups may have.
  const orderedGroups = [
    ...backupGroups.filter(hasLiveRow),
    ...backupGroups.filter((group) => !hasLiveRow(group)),
  ];

  for (const backupGroup of orderedGroups) {
    const current = snapshot.groupRows.get(backupGroup.id);
    const group = current?.deleted
      ? recoverRow(backupGroup, current, { mergeUnits: GROUP_MERGE_UNITS, now })
      : (mergeGroupRows(current, backupGroup) as Group);
    const nameOwnerId = findGroupByName([...liveGroups.values()], group.name)?.id ?? group.id;
    plan.groupIds.set(group.id, hasLiveRow(group) ? group.id : nameOwnerId);
    if (nameOwnerId !== group.id || group === current) continue;
    if (!hasLiveRow(group)) plan.addedIds.add(group.id);
    liveGroups.set(group.id, group);
    plan.changedGroups.push(group);
  }
  return plan;
}

function mergeTask(current: Task, backupTask: Task, { addedIds }: GroupPlan, now: number): Task {
  const task = mergeTaskRows(current, backupTask) as Task;
  // Deleting a group left its tasks with none. They return to it when it is recovered.
  if (task.groupId !== null || !addedIds.has(backupTask.groupId)) return task;
  const changes = { groupId: backupTask.groupId };
  return applyStampedChanges(task, changes, TASK_MERGE_UNITS, getNextStamp(now, task));
}

/** Merges `backup` into `snapshot` by ID, field by field, and recovers the rows deleted since. */
export function planRestore(snapshot: ListSnapshot, backup: Backup, now: number): RestorePlan {
  const groupPlan = planGroups(snapshot, backup.groups, now);
  const { changedGroups, groupIds, addedIds } = groupPlan;
  const counts = { added: 0, recovered: 0, updated: 0, unchanged: 0, addedGroups: addedIds.size };

  const tasks = backup.tasks.flatMap((storedTask) => {
    const backupTask = {
      ...storedTask,
      groupId: groupIds.get(storedTask.groupId) ?? storedTask.groupId,
    };
    const current = snapshot.taskRows.get(backupTask.id);
    if (!current) {
      counts.added += 1;
      return backupTask;
    }
    if (current.deleted) {
      counts.recovered += 1;
      return recoverRow(backupTask, current, { mergeUnits: TASK_MERGE_UNITS, now });
    }
    const task = mergeTask(current, backupTask, groupPlan, now);
    counts[task === current ? 'unchanged' : 'updated'] += 1;
    return task === current ? [] : task;
  });

  const groupFilter = groupIds.get(backup.preferences.groupFilter) ?? null;
  return {
    tasks,
    groups: changedGroups,
    preferences: { ...backup.preferences, groupFilter },
    counts,
    exceededLimit: findExceededLimit(snapshot, {
      taskCount: counts.added + counts.recovered,
      groupCount: counts.addedGroups,
    }),
  };
}
