import { randomUUID } from 'node:crypto';

import { editTask, ListSnapshot, MAX_GROUP_COUNT } from '@tickover/domain';
import {
  buildImportChange,
  type ImportChange,
  planImport,
  prepareTask,
  undoImport,
  writeTasksCsv,
} from '@tickover/formats';
import fc from 'fast-check';

import { IMPORT_TODAY, parseText } from '@/test/builders/import-files';
import { buildGroup, buildSnapshot } from '@/test/builders/rows';

import { snapshotArbitrary } from './list-arbitraries';

const NOW = Date.parse('2027-01-12T08:00:00Z');
const FILE = 'Task,Due,Group\nPay rent,2027-01-31,Home\nCall bank,in 5 days,home\nTidy,,\nTidy,,';

function runImport(
  snapshot: ListSnapshot,
  text: string,
  { undatedDate = IMPORT_TODAY, now = NOW } = {},
): { change: ImportChange; list: ListSnapshot } {
  const { entries } = planImport(snapshot, parseText(text));
  const preparedTasks = entries.map((entry) => prepareTask(entry, undatedDate));
  const change = buildImportChange(snapshot, preparedTasks, { now, createId: randomUUID });
  return { change, list: snapshot.mergeChanges(change) };
}

function listDescriptions(snapshot: ListSnapshot): string[] {
  return snapshot.tasks.map((task) => task.description);
}

test('adds every row, equal rows included', () => {
  const { list } = runImport(ListSnapshot.EMPTY, FILE);

  expect(listDescriptions(list)).toEqual(['Tidy', 'Tidy', 'Call bank', 'Pay rent']);
});

test('keeps the order of the file among tasks that tie', () => {
  const { list } = runImport(ListSnapshot.EMPTY, 'Task\nD\nA\nC\nB\nE');

  expect(listDescriptions(list)).toEqual(['D', 'A', 'C', 'B', 'E']);
});

test('gives the chosen date to undated tasks only', () => {
  const { change } = runImport(ListSnapshot.EMPTY, FILE, { undatedDate: '2027-06-01' });

  expect(change.tasks.map((task) => task.dueDate)).toEqual([
    '2027-01-31',
    '2027-01-17',
    '2027-06-01',
    '2027-06-01',
  ]);
});

test('keeps an edit when a device that has not synced yet imports the same file later', () => {
  const [task] = runImport(ListSnapshot.EMPTY, FILE).change.tasks;
  const editedTask = editTask(task, { notes: 'Standing order' }, NOW + 1000);

  const { list } = runImport(ListSnapshot.EMPTY, FILE, { now: NOW + 2000 });

  expect(list.mergeChanges({ tasks: [editedTask] }).getTask(task.id)?.notes).toBe('Standing order');
});

test('replaces the values of an undone import that the server still holds', () => {
  const first = runImport(ListSnapshot.EMPTY, 'Task\nTidy', { undatedDate: '2027-06-01' });
  const undoneList = first.list.mergeChanges(undoImport(first.list, first.change, NOW));

  const { change } = runImport(undoneList, 'Task\nTidy', { undatedDate: '2027-02-01' });

  expect(first.list.mergeChanges(change).tasks).toMatchObject([{ dueDate: '2027-02-01' }]);
});

test('creates one group for names that differ in case', () => {
  expect(runImport(ListSnapshot.EMPTY, FILE).list.groups).toMatchObject([{ name: 'Home' }]);
});

test('uses the existing group with the same name', () => {
  const group = buildGroup({ name: 'HOME' });

  const { change } = runImport(buildSnapshot([], [group]), FILE);

  expect(change).toMatchObject({ groups: [], tasks: { 0: { groupId: group.id } } });
});

test('adds nothing from the same file on another day, in another time zone and language', () => {
  const { list } = runImport(ListSnapshot.EMPTY, FILE);

  const plan = planImport(
    list,
    parseText(FILE, { today: '2027-08-01', timeZone: 'Asia/Tokyo', language: 'it' }),
  );

  expect(plan.entries).toEqual([]);
  expect(plan.warnings.map(({ code }) => code)).toEqual(new Array(4).fill('alreadyInList'));
});

test('does not add a task again after it was edited', () => {
  const { change, list } = runImport(ListSnapshot.EMPTY, FILE);
  const editedList = list.mergeChanges({
    tasks: [editTask(change.tasks[0], { description: 'Rent' }, NOW)],
  });

  expect(planImport(editedList, parseText(FILE)).entries).toEqual([]);
});

test('adds only the rows that a file gained', () => {
  const { list } = runImport(ListSnapshot.EMPTY, FILE);

  expect(runImport(list, `${FILE}\nTidy,,`).change.tasks).toMatchObject([{ description: 'Tidy' }]);
});

test('adds nothing from an export of the same list', () => {
  fc.assert(
    fc.property(snapshotArbitrary, (snapshot) => {
      const result = parseText(writeTasksCsv(snapshot.tasks, snapshot.groups));

      expect(planImport(snapshot, result).entries).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

test('reports that an import would pass the group limit', () => {
  const groups = Array.from({ length: MAX_GROUP_COUNT }, (_, index) =>
    buildGroup({ name: `G${index}` }),
  );

  expect(planImport(buildSnapshot([], groups), parseText(FILE)).exceededLimit).toBe('groupCount');
});

describe('undoImport', () => {
  test('deletes the imported tasks and groups', () => {
    const { change, list } = runImport(ListSnapshot.EMPTY, FILE);

    const { tasks, groups } = list.mergeChanges(undoImport(list, change, NOW));

    expect({ tasks, groups }).toEqual({ tasks: [], groups: [] });
  });

  test('keeps a task that was edited since, and its group', () => {
    const { change, list } = runImport(ListSnapshot.EMPTY, FILE);
    const editedList = list.mergeChanges({
      tasks: [editTask(change.tasks[0], { priority: 1 }, NOW)],
    });

    const { tasks, groups } = editedList.mergeChanges(undoImport(editedList, change, NOW));

    expect({ tasks, groups }).toMatchObject({
      tasks: [{ description: 'Pay rent' }],
      groups: [{ name: 'Home' }],
    });
  });

  test('lets the same file be imported again', () => {
    const { change, list } = runImport(ListSnapshot.EMPTY, FILE);
    const undoneList = list.mergeChanges(undoImport(list, change, NOW));

    expect(runImport(undoneList, FILE).list.tasks).toHaveLength(4);
  });
});
