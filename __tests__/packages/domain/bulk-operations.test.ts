import {
  countDaysBetween,
  createShiftMapper,
  createTombstone,
  editTask,
  LimitError,
  rescheduleTasks,
  selectIncompleteTasks,
  selectOverdueTasks,
  selectPurgeableTasks,
  type Task,
  undoRescheduling,
} from '@tickover/domain';

import { buildSnapshot, buildTask } from '@/test/builders/rows';

const NOW = Date.parse('2027-01-12T08:00:00Z');

/** `localTime` has no offset, so it is in the time zone of the test process. */
function buildCompletedTask(localTime: string): Task {
  return buildTask({ done: true, completedAt: new Date(localTime).toISOString() });
}

test('selectIncompleteTasks omits done tasks', () => {
  const incompleteTask = buildTask();
  const snapshot = buildSnapshot([incompleteTask, buildTask({ done: true })]);

  expect(selectIncompleteTasks(snapshot)).toEqual([incompleteTask]);
});

test('selectOverdueTasks omits done tasks and tasks due today', () => {
  const overdueTask = buildTask({ dueDate: '2027-01-11' });
  const snapshot = buildSnapshot([
    overdueTask,
    buildTask({ dueDate: '2027-01-11', done: true }),
    buildTask({ dueDate: '2027-01-12' }),
  ]);

  expect(selectOverdueTasks(snapshot, '2027-01-12')).toEqual([overdueTask]);
});

describe('selectPurgeableTasks', () => {
  test.each([
    ['2025-04-14T23:30:00', 1],
    ['2025-04-14T23:59:59.999', 1],
    ['2025-04-15T00:00:00', 0],
    ['2025-04-20T12:00:00', 0],
  ])('with cutoff 15 April and completion at %s local time selects %i', (localTime, expected) => {
    const snapshot = buildSnapshot([buildCompletedTask(localTime)]);

    expect(selectPurgeableTasks(snapshot, '2025-04-15')).toHaveLength(expected);
  });

  test('omits an incomplete task however old it is', () => {
    const snapshot = buildSnapshot([buildTask({ dueDate: '2020-01-01' })]);

    expect(selectPurgeableTasks(snapshot, '2025-04-15')).toEqual([]);
  });
});

describe('rescheduleTasks', () => {
  test.each([
    ['2025-06-01', '2025-06-08', '2025-06-12'],
    ['2025-06-08', '2025-06-01', '2025-05-29'],
    ['2025-03-01', '2025-04-30', '2025-08-04'],
  ])('with anchor %s and new date %s shifts 5 June to %s', (anchorDate, newDate, expected) => {
    const mapDate = createShiftMapper(countDaysBetween(anchorDate, newDate));

    const [{ task }] = rescheduleTasks([buildTask({ dueDate: '2025-06-05' })], mapDate, NOW);

    expect(task.dueDate).toBe(expected);
  });

  test('omits a task whose date does not change', () => {
    expect(rescheduleTasks([buildTask()], createShiftMapper(0), NOW)).toEqual([]);
  });

  test.each([
    ['2999-12-31', 1],
    ['1900-01-01', -1],
  ])('throws LimitError when %s is shifted by %i', (dueDate, offsetDays) => {
    const tasks = [buildTask(), buildTask({ dueDate })];

    expect(() => rescheduleTasks(tasks, createShiftMapper(offsetDays), NOW)).toThrow(LimitError);
  });
});

describe('undoRescheduling', () => {
  const reschedulings = rescheduleTasks(
    [buildTask({ dueDate: '2027-01-12' })],
    createShiftMapper(7),
    NOW,
  );
  const shiftedTask = reschedulings[0].task;
  const snapshot = buildSnapshot([shiftedTask]);

  test('restores the previous due date', () => {
    const tasks = undoRescheduling(snapshot, reschedulings, NOW);

    expect(snapshot.mergeChanges({ tasks }).tasks).toMatchObject([{ dueDate: '2027-01-12' }]);
  });

  test.each([
    ['edited', editTask(shiftedTask, { priority: 1 }, NOW)],
    ['deleted', createTombstone(shiftedTask, NOW)],
  ])('skips a task that was %s since', (_name, row) => {
    const changedSnapshot = snapshot.applyChanges({ tasks: [row] });

    expect(undoRescheduling(changedSnapshot, reschedulings, NOW)).toEqual([]);
  });
});
