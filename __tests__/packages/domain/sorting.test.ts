import { SORT_KEYS, type SortKey, sortTasks, type Task } from '@tickover/domain';
import fc from 'fast-check';

import { ARBITRARY_GROUP_IDS, taskArbitrary } from '@/test/builders/arbitraries';
import { buildGroup, buildTask } from '@/test/builders/rows';

const groups = ['work', 'Bills', 'Éducation'].map((name, index) =>
  buildGroup({ id: ARBITRARY_GROUP_IDS[index], name }),
);
const [work, bills, education] = groups;
const sortKeys = fc.constantFrom(...SORT_KEYS);

function sortReversed(tasks: Task[], sortKey: SortKey): Task[] {
  return sortTasks([...tasks].reverse(), groups, sortKey);
}

describe('sortTasks', () => {
  test.each(['default', 'due'] as const)('%s orders by date, priority, creation, ID', (sortKey) => {
    const tasks = [
      buildTask({ dueDate: '2027-01-11', priority: 5 }),
      buildTask({ dueDate: '2027-01-12', priority: 1, createdAt: '2024-03-01T00:00:00.000Z' }),
      buildTask({ dueDate: '2027-01-12', priority: 2, createdAt: '2024-01-01T00:00:00.000Z' }),
      buildTask({ dueDate: '2027-01-12', priority: 2, createdAt: '2024-02-01T00:00:00.000Z' }),
      buildTask({ dueDate: '2027-01-12', priority: 2, createdAt: '2024-02-01T00:00:00.000Z' }),
    ];

    expect(sortReversed(tasks, sortKey)).toEqual(tasks);
  });

  test('task ignores case and accents, and compares numbers by value', () => {
    const tasks = ['Task 10', 'Zoo', 'task 2', 'Éclair', 'apple'].map((description) =>
      buildTask({ description }),
    );

    expect(sortTasks(tasks, [], 'task').map((task) => task.description)).toEqual([
      'apple',
      'Éclair',
      'task 2',
      'Task 10',
      'Zoo',
    ]);
  });

  test('group orders by group name, with no group and an unknown group last', () => {
    const tasks = [bills.id, education.id, work.id, null, 'unknown-group'].map((groupId) =>
      buildTask({ groupId }),
    );

    expect(sortReversed(tasks, 'group')).toEqual(tasks);
  });

  test('returns a permutation and leaves its input unchanged', () => {
    fc.assert(
      fc.property(fc.array(taskArbitrary), sortKeys, (tasks, sortKey) => {
        const sortedTasks = sortTasks(Object.freeze([...tasks]), groups, sortKey);

        expect(sortedTasks).toHaveLength(tasks.length);
        expect(new Set(sortedTasks)).toEqual(new Set(tasks));
      }),
    );
  });

  test('does not depend on the input order', () => {
    fc.assert(
      fc.property(fc.array(taskArbitrary), sortKeys, (tasks, sortKey) => {
        expect(sortReversed(tasks, sortKey)).toEqual(sortTasks(tasks, groups, sortKey));
      }),
    );
  });

  test('orders tasks that tie on the sort key in the default order', () => {
    fc.assert(
      fc.property(fc.array(taskArbitrary), sortKeys, (tasks, sortKey) => {
        const tiedTasks = tasks.map((task) => ({ ...task, description: 'Tie', groupId: work.id }));

        expect(sortTasks(tiedTasks, groups, sortKey)).toEqual(sortReversed(tiedTasks, 'default'));
      }),
    );
  });
});
