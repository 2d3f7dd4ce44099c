import {
  countDueTasks,
  editTask,
  getPageCount,
  getTaskStatus,
  hasNotes,
  type ListQuery,
  searchTasks,
  selectListTasks,
} from '@tickover/domain';

import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

const TODAY = '2027-01-12';
const DEFAULT_QUERY: ListQuery = {
  hideDone: false,
  groupId: null,
  sortKey: 'default',
  dueDate: null,
  searchText: '',
};

const bills = buildGroup({ name: 'Bills' });
const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-11', groupId: bills.id });
const cafe = buildTask({ description: 'Visit the Café', dueDate: TODAY, notes: 'Zoë’s table' });
const gas = buildTask({ description: 'Pay gas', dueDate: TODAY, groupId: bills.id, done: true });
const bins = buildTask({ description: 'Bins (green)', dueDate: '2027-01-13' });
const snapshot = buildSnapshot([rent, cafe, gas, bins], [bills]);

describe('selectListTasks', () => {
  test.each([
    ['no filter', {}, [rent, cafe, gas, bins]],
    ['Hide Done', { hideDone: true }, [rent, cafe, bins]],
    ['a group', { groupId: bills.id }, [rent, gas]],
    ['a date', { dueDate: TODAY }, [cafe, gas]],
    ['a sort key', { sortKey: 'task' }, [bins, gas, rent, cafe]],
    ['a date and a sort key', { dueDate: TODAY, sortKey: 'group' }, [gas, cafe]],
    ['a search and Hide Done', { searchText: 'pay', hideDone: true }, [rent]],
  ] as const)('applies %s', (_name, query, expected) => {
    expect(selectListTasks(snapshot, { ...DEFAULT_QUERY, ...query })).toEqual(expected);
  });
});

describe('searchTasks', () => {
  test.each([
    ['a description in another case', 'RENT', [rent]],
    ['accented text with an unaccented query', 'cafe', [cafe]],
    ['unaccented text with an accented query', 'rént', [rent]],
    ['notes, with either apostrophe', "zoe's", [cafe]],
    ['a group name', 'bills', [rent, gas]],
    ['every word, in any field and order', 'gas bills', [gas]],
    ['punctuation literally', '(green', [bins]],
    ['all tasks with a blank query', '  ', [rent, cafe, gas, bins]],
    ['no task when one word is absent', 'pay plumber', []],
  ])('matches %s', (_name, query, expected) => {
    expect(searchTasks(snapshot.tasks, snapshot.groups, query)).toEqual(expected);
  });

  test('matches the new text of a task that was searched before its edit', () => {
    searchTasks([rent], [], 'landlord');
    const editedTask = editTask(rent, { notes: 'Landlord' }, 0);

    expect(searchTasks([editedTask], [], 'landlord')).toEqual([editedTask]);
  });
});

test.each([
  [0, 1],
  [26, 1],
  [27, 2],
  [53, 3],
])('getPageCount of %i tasks is %i', (taskCount, expected) => {
  expect(getPageCount(taskCount)).toBe(expected);
});

describe('countDueTasks', () => {
  test('counts only incomplete tasks', () => {
    expect(countDueTasks(snapshot, TODAY, null)).toEqual({ overdueCount: 1, dueTodayCount: 1 });
  });

  test('follows the group filter', () => {
    expect(countDueTasks(snapshot, TODAY, bills.id)).toEqual({ overdueCount: 1, dueTodayCount: 0 });
  });
});

test.each([
  ['overdue', rent],
  ['dueToday', cafe],
  ['done', gas],
  ['upcoming', bins],
])('getTaskStatus returns %s', (expected, task) => {
  expect(getTaskStatus(task, TODAY)).toBe(expected);
});

test.each([
  ['', false],
  [' \n\t\u00a0', false],
  [' a ', true],
])('hasNotes of %j is %s', (notes, expected) => {
  expect(hasNotes({ notes })).toBe(expected);
});
