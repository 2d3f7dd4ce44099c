import {
  assertWithinLimits,
  createTombstone,
  LimitError,
  ListSnapshot,
  MAX_GROUP_COUNT,
  MAX_TASK_COUNT,
  SORT_KEYS,
  sortTasks,
  type Task,
  type TaskRow,
} from '@tickover/domain';
import fc from 'fast-check';

import { ARBITRARY_GROUP_IDS, taskArbitrary } from '@/test/builders/arbitraries';
import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

const groups = ARBITRARY_GROUP_IDS.map((id) => buildGroup({ id, name: id }));

// The IDs repeat between change sets. Sizes above 64 rows take the path that sorts again.
const changeSets = fc.uniqueArray(
  fc.tuple(fc.nat(99), taskArbitrary, fc.nat(3)).map(([idIndex, task, kind]): TaskRow => {
    const row = { ...task, id: String(idIndex) };
    return kind === 0 ? createTombstone(row, 0) : row;
  }),
  { selector: (row) => row.id, maxLength: 80, size: 'max' },
);

function listIds(tasks: readonly Task[]): string[] {
  return tasks.map((task) => task.id);
}

describe('ListSnapshot', () => {
  test.each(SORT_KEYS)('equals a plain sort by %s after each change', (sortKey) => {
    fc.assert(
      fc.property(fc.array(changeSets, { maxLength: 5 }), (history) => {
        const rowsById = new Map<string, TaskRow>();
        let snapshot = buildSnapshot([], groups);

        for (const tasks of history) {
          for (const row of tasks) rowsById.set(row.id, row);
          snapshot = snapshot.applyChanges({ tasks });
          const liveTasks = [...rowsById.values()].filter((row) => !row.deleted);

          expect(listIds(snapshot.getSortedTasks(sortKey))).toEqual(
            listIds(sortTasks(liveTasks, groups, sortKey)),
          );
        }
      }),
      { numRuns: 25 },
    );
  });

  test('getTasksDueBetween equals a filter with inclusive bounds', () => {
    fc.assert(
      fc.property(fc.array(taskArbitrary), (tasks) => {
        const snapshot = buildSnapshot(tasks);

        expect(snapshot.getTasksDueBetween('2027-01-11', '2027-01-13')).toEqual(
          snapshot.tasks.filter(
            ({ dueDate }) => dueDate >= '2027-01-11' && dueDate <= '2027-01-13',
          ),
        );
      }),
    );
  });

  test('leaves the previous snapshot unchanged', () => {
    const task = buildTask();
    const snapshot = buildSnapshot([task]);

    snapshot.applyChanges({ tasks: [createTombstone(task, 0), buildTask()] });

    expect(snapshot.tasks).toEqual([task]);
    expect(snapshot.getTask(task.id)).toBe(task);
  });

  test('returns the same snapshot when a merge adds nothing', () => {
    const task = buildTask();
    const snapshot = buildSnapshot([task]);

    expect(snapshot.mergeChanges({ tasks: [{ ...task }] })).toBe(snapshot);
  });

  test('keeps a tombstone among the rows but not among the tasks', () => {
    const tombstone = createTombstone(buildTask(), 0);

    const snapshot = ListSnapshot.EMPTY.applyChanges({ tasks: [tombstone] });

    expect(snapshot.taskRows.get(tombstone.id)).toBe(tombstone);
    expect(snapshot.getTask(tombstone.id)).toBeUndefined();
  });

  test('returns no group for a deleted group', () => {
    const snapshot = buildSnapshot([], groups).applyChanges({
      groups: [createTombstone(groups[0], 0)],
    });

    expect(snapshot.getGroup(groups[0].id)).toBeUndefined();
  });
});

describe('assertWithinLimits', () => {
  const task = buildTask();
  const fullSnapshot = buildSnapshot(
    Array.from({ length: MAX_TASK_COUNT }, (_, index) => ({ ...task, id: String(index) })),
    Array.from({ length: MAX_GROUP_COUNT }, (_, index) => ({ ...groups[0], id: String(index) })),
  );

  test('accepts 50,000 tasks and 500 groups', () => {
    expect(() => assertWithinLimits(ListSnapshot.EMPTY, fullSnapshot)).not.toThrow();
  });

  test.each([
    [new LimitError('taskCount', 50_001), { tasks: [task] }],
    [new LimitError('groupCount', 501), { groups: [groups[0]] }],
  ])('throws %s', (expected, changeSet) => {
    const snapshot = fullSnapshot.applyChanges(changeSet);

    expect(() => assertWithinLimits(fullSnapshot, snapshot)).toThrow(expected);
  });

  test('accepts a change that shrinks a list which is over the limit', () => {
    const before = fullSnapshot.applyChanges({ tasks: [task, buildTask()] });
    const after = before.applyChanges({ tasks: [createTombstone(task, 0)] });

    expect(() => assertWithinLimits(before, after)).not.toThrow();
  });
});
