import {
  clampStamps,
  createTask,
  deleteGroup,
  editTask,
  findGroupByName,
  formatStamp,
  getLatestStamp,
  getNextColorIndex,
  resolveGroupName,
} from '@tickover/domain';

import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

const NOW = Date.parse('2027-01-12T08:00:00Z');

describe('task changes', () => {
  test('createTask drops the options that do not apply to the recurrence', () => {
    const fields = { description: 'Pay rent', dueDate: '2027-01-31', recurrenceAnchorDay: 31 };

    const task = createTask(buildTask().id, { ...fields, recurrence: 'daily' }, NOW);

    expect(task.recurrenceAnchorDay).toBeNull();
  });

  test('editTask stamps only the fields that change', () => {
    const task = buildTask({ priority: 3 });

    const { fieldUpdatedAt } = editTask(task, { priority: 3, notes: 'New' }, NOW);

    expect(fieldUpdatedAt).toMatchObject({ notes: NOW, priority: Date.parse(task.updatedAt) });
  });

  test('editTask returns the same row when no value changes', () => {
    const task = buildTask({ recurrence: 'weekly', recurrenceWeekdays: [1, 4] });

    expect(editTask(task, { recurrenceWeekdays: [4, 1] }, NOW)).toBe(task);
  });

  test('editTask keeps a done task done', () => {
    const task = buildTask({ recurrence: 'daily', done: true });

    expect(editTask(task, { dueDate: '2027-02-01' }, NOW)).toMatchObject({
      done: true,
      completedAt: task.completedAt,
    });
  });

  test('editTask throws on an invalid value', () => {
    expect(() => editTask(buildTask(), { description: ' ' }, NOW)).toThrow('description');
  });

  test('clampStamps lowers every stamp above the maximum', () => {
    const task = editTask(buildTask(), { notes: 'New' }, NOW + 5000);

    expect(getLatestStamp(clampStamps(task, NOW))).toBe(NOW);
  });
});

describe('group changes', () => {
  const home = buildGroup({ name: 'Home', colorIndex: 0 });
  const createId = (): string => 'new-group';

  test('resolveGroupName returns the existing group for " home "', () => {
    expect(resolveGroupName([home], { name: ' home ', createId }, NOW)).toBe(home);
  });

  test('resolveGroupName creates a group with the next colour', () => {
    expect(resolveGroupName([home], { name: ' Bills ', createId }, NOW)).toMatchObject({
      id: 'new-group',
      name: 'Bills',
      colorIndex: 1,
    });
  });

  test('findGroupByName treats composed and decomposed accents as equal', () => {
    const cafe = buildGroup({ name: 'Caf\u00e9' });

    expect(findGroupByName([home, cafe], 'CAFE\u0301')).toBe(cafe);
  });

  test('getNextColorIndex reuses a colour that no group has', () => {
    expect(getNextColorIndex([home, buildGroup({ colorIndex: 2 })])).toBe(1);
  });

  test('deleteGroup sets only the tasks of that group to no group', () => {
    const homeTask = buildTask({ groupId: home.id });
    const snapshot = buildSnapshot([homeTask, buildTask({ groupId: 'bills' })], [home]);

    expect(deleteGroup(snapshot, home, NOW)).toMatchObject({
      tasks: [{ id: homeTask.id, groupId: null }],
      groups: [{ id: home.id, deleted: true, updatedAt: formatStamp(NOW) }],
    });
  });
});
