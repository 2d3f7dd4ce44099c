import {
  completeTask,
  createTombstone,
  editTask,
  formatStamp,
  getCompletionRows,
  getSuccessorId,
  listRecentCompletions,
  type ListSnapshot,
  reopenTask,
  type Task,
  undoCompletions,
} from '@tickover/domain';

import { buildSnapshot, buildTask } from '@/test/builders/rows';

const NOW = Date.parse('2025-05-08T10:00:00Z');
const TODAY = '2025-05-08';

const routine = buildTask({
  description: 'Take vitamin D',
  priority: 1,
  groupId: 'health',
  notes: 'With food',
  recurrence: 'daily',
  recurrenceEndDate: '2026-01-01',
  dueDate: '2025-05-05',
});
const successorId = getSuccessorId(routine.id);

function requireTask(snapshot: ListSnapshot, taskId: string): Task {
  const task = snapshot.getTask(taskId);
  if (!task) throw new Error(`snapshot has no live task ${taskId}`);
  return task;
}

function applyCompletion(snapshot: ListSnapshot, taskId: string, now = NOW): ListSnapshot {
  const completion = completeTask(snapshot, requireTask(snapshot, taskId), { now, today: TODAY });
  return snapshot.mergeChanges({ tasks: getCompletionRows([completion]) });
}

function applyToTask(
  snapshot: ListSnapshot,
  taskId: string,
  changeTask: (task: Task) => Task,
): ListSnapshot {
  return snapshot.mergeChanges({ tasks: [changeTask(requireTask(snapshot, taskId))] });
}

function applyUndo(snapshot: ListSnapshot): ListSnapshot {
  const tasks = undoCompletions(snapshot, [requireTask(snapshot, routine.id)], NOW);
  return snapshot.mergeChanges({ tasks });
}

const completedSnapshot = applyCompletion(buildSnapshot([routine]), routine.id);
const reopenedSnapshot = applyToTask(completedSnapshot, routine.id, (task) =>
  reopenTask(task, NOW),
);

describe('completeTask', () => {
  test('sets done and completedAt', () => {
    expect(completedSnapshot.getTask(routine.id)).toMatchObject({
      done: true,
      completedAt: formatStamp(NOW),
    });
  });

  test('creates one successor after the old due date when completed late', () => {
    expect(completedSnapshot.tasks.map((task) => task.dueDate)).toEqual([
      '2025-05-05',
      '2025-05-06',
    ]);
  });

  test('copies the fields and the recurrence options to the successor', () => {
    expect(completedSnapshot.getTask(successorId)).toMatchObject({
      description: 'Take vitamin D',
      priority: 1,
      groupId: 'health',
      notes: 'With food',
      recurrence: 'daily',
      recurrenceEndDate: '2026-01-01',
      done: false,
      completedAt: null,
    });
  });

  test.each([
    ['does not recur', { recurrence: 'none' }],
    ['has reached its end date', { recurrence: 'daily', recurrenceEndDate: '2027-01-12' }],
  ] as const)('creates no successor for a task that %s', (_name, overrides) => {
    const task = buildTask({ ...overrides, dueDate: '2027-01-12' });

    expect(applyCompletion(buildSnapshot([task]), task.id).tasks).toHaveLength(1);
  });

  test('derives a version 5 UUID for the successor', () => {
    expect(successorId).toMatch(/^[\da-f]{8}-[\da-f]{4}-5[\da-f]{3}-/);
  });

  test('creates no second successor after complete, reopen, complete', () => {
    expect(applyCompletion(reopenedSnapshot, routine.id).tasks).toHaveLength(2);
  });

  test('creates no second successor when one task is completed twice', () => {
    const completion = completeTask(buildSnapshot([routine]), routine, {
      now: NOW + 1,
      today: TODAY,
    });

    const snapshot = completedSnapshot.mergeChanges({ tasks: getCompletionRows([completion]) });

    expect(snapshot.tasks).toHaveLength(2);
  });

  test('recreates a deleted successor', () => {
    const tombstone = createTombstone(requireTask(reopenedSnapshot, successorId), NOW + 5000);
    const snapshot = reopenedSnapshot.mergeChanges({ tasks: [tombstone] });

    expect(applyCompletion(snapshot, routine.id).getTask(successorId)?.dueDate).toBe('2025-05-06');
  });

  test('leaves both done when a task and its successor are completed together', () => {
    const completions = reopenedSnapshot.tasks.map((task) =>
      completeTask(reopenedSnapshot, task, { now: NOW, today: TODAY }),
    );

    const snapshot = reopenedSnapshot.mergeChanges({ tasks: getCompletionRows(completions) });

    expect(snapshot.tasks.map((task) => task.done)).toEqual([true, true, false]);
  });
});

test('reopenTask clears completedAt and leaves the successor', () => {
  expect(reopenedSnapshot.tasks).toMatchObject([
    { id: routine.id, done: false, completedAt: null },
    { id: successorId },
  ]);
});

describe('undoCompletions', () => {
  test('reopens the task and deletes its successor', () => {
    expect(applyUndo(completedSnapshot).tasks).toMatchObject([{ id: routine.id, done: false }]);
  });

  test('deletes the successor of a reopened task', () => {
    expect(applyUndo(reopenedSnapshot).tasks).toMatchObject([{ id: routine.id, done: false }]);
  });

  test('deletes the successor after complete, reopen, complete', () => {
    expect(applyUndo(applyCompletion(reopenedSnapshot, routine.id)).tasks).toHaveLength(1);
  });

  test('keeps an edited successor', () => {
    const snapshot = applyToTask(completedSnapshot, successorId, (task) =>
      editTask(task, { priority: 2 }, NOW),
    );

    expect(applyUndo(snapshot).getTask(successorId)?.priority).toBe(2);
  });

  test('keeps a completed successor', () => {
    const snapshot = applyCompletion(completedSnapshot, successorId);

    expect(applyUndo(snapshot).getTask(successorId)?.done).toBe(true);
  });
});

test('listRecentCompletions returns the completions of one series, latest first', () => {
  const snapshot = applyCompletion(completedSnapshot, successorId, NOW + 1000).applyChanges({
    tasks: [buildTask({ done: true })],
  });
  const latestTask = requireTask(snapshot, getSuccessorId(successorId));

  expect(listRecentCompletions(snapshot, latestTask, 3)).toEqual([
    formatStamp(NOW + 1000),
    formatStamp(NOW),
  ]);
});
