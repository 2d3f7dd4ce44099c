import {
  type ChangeSet,
  completeTask,
  type Completion,
  createTask,
  createTombstone,
  type DateMapper,
  editTask,
  getCompletionRows,
  getLocalDate,
  type ListSnapshot,
  reopenTask,
  rescheduleTasks,
  type Rescheduling,
  resolveGroupName,
  type Task,
  type TaskFields,
  type TaskFieldsInput,
  undoCompletions,
  undoRescheduling,
} from '@tickover/domain';

import type { CoreServices } from '@/services/core-services';

import type { ListStore } from './list-store';

/** `groupName` replaces `groupId`: it selects the group with that name, or creates it. */
interface GroupNameField {
  groupName?: string;
}

/**
 * Each action is one atomic change, and skips the IDs of deleted tasks. On failure it resolves to
 * null or false, and the app root tells the user.
 */
export interface TaskActions {
  addTask(fields: TaskFieldsInput & GroupNameField): Promise<Task | null>;
  /** Writes only the fields whose values change. */
  updateTasks(taskIds: string[], changes: Partial<TaskFields> & GroupNameField): Promise<boolean>;
  deleteTasks(taskIds: string[]): Promise<boolean>;
  /** Skips tasks that are already done. */
  completeTasks(taskIds: string[]): Promise<Completion[] | null>;
  reopenTask(taskId: string): Promise<boolean>;
  /** Reopens the tasks and deletes their unmodified successors. */
  undoCompletions(taskIds: string[]): Promise<boolean>;
  rescheduleTasks(taskIds: string[], mapDate: DateMapper): Promise<Rescheduling[] | null>;
  undoRescheduling(reschedulings: Rescheduling[]): Promise<boolean>;
}

function getTasks(snapshot: ListSnapshot, taskIds: string[]): Task[] {
  return [...new Set(taskIds)].flatMap((taskId) => snapshot.getTask(taskId) ?? []);
}

export function createTaskActions(
  listStore: ListStore,
  { clock, createId }: Pick<CoreServices, 'clock' | 'createId'>,
): TaskActions {
  const { commitChange } = listStore.getState();

  async function commitRows(
    buildChange: (snapshot: ListSnapshot, now: number) => ChangeSet,
  ): Promise<boolean> {
    return (await commitChange(buildChange)) !== null;
  }

  function resolveGroupField(
    snapshot: ListSnapshot,
    name: string | undefined,
    now: number,
  ): { groupField: { groupId?: string }; groups: ChangeSet['groups'] } {
    if (name === undefined) return { groupField: {}, groups: [] };
    const group = resolveGroupName(snapshot.groups, { name, createId }, now);
    return { groupField: { groupId: group.id }, groups: [group] };
  }

  return {
    async addTask({ groupName, ...fields }) {
      const change = await commitChange((snapshot, now) => {
        const { groupField, groups } = resolveGroupField(snapshot, groupName, now);
        return { tasks: [createTask(createId(), { ...fields, ...groupField }, now)], groups };
      });
      return change && change.tasks[0];
    },

    updateTasks: (taskIds, { groupName, ...changes }) =>
      commitRows((snapshot, now) => {
        const { groupField, groups } = resolveGroupField(snapshot, groupName, now);
        const tasks = getTasks(snapshot, taskIds).map((task) =>
          editTask(task, { ...changes, ...groupField }, now),
        );
        return { tasks, groups };
      }),

    deleteTasks: (taskIds) =>
      commitRows((snapshot, now) => ({
        tasks: getTasks(snapshot, taskIds).map((task) => createTombstone(task, now)),
      })),

    async completeTasks(taskIds) {
      const today = getLocalDate(clock.getNow());
      const change = await commitChange((snapshot, now) => {
        const completions = getTasks(snapshot, taskIds)
          .filter((task) => !task.done)
          .map((task) => completeTask(snapshot, task, { now, today }));
        return { tasks: getCompletionRows(completions), completions };
      });
      return change && change.completions;
    },

    reopenTask: (taskId) =>
      commitRows((snapshot, now) => ({
        tasks: getTasks(snapshot, [taskId]).map((task) => reopenTask(task, now)),
      })),

    undoCompletions: (taskIds) =>
      commitRows((snapshot, now) => ({
        tasks: undoCompletions(snapshot, getTasks(snapshot, taskIds), now),
      })),

    async rescheduleTasks(taskIds, mapDate) {
      const change = await commitChange((snapshot, now) => {
        const reschedulings = rescheduleTasks(getTasks(snapshot, taskIds), mapDate, now);
        return { tasks: reschedulings.map(({ task }) => task), reschedulings };
      });
      return change && change.reschedulings;
    },

    undoRescheduling: (reschedulings) =>
      commitRows((snapshot, now) => ({ tasks: undoRescheduling(snapshot, reschedulings, now) })),
  };
}
