import {
  completeTask,
  type Completion,
  createTombstone,
  editGroup,
  editTask,
  formatStamp,
  getCompletionRows,
  getFieldStamps,
  getSuccessorId,
  type GroupRow,
  mergeGroupRows,
  mergeTaskRows,
  reopenTask,
  type Task,
  TASK_MERGE_UNITS,
  type TaskRow,
  undoCompletions,
} from '@tickover/domain';
import fc from 'fast-check';

import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

const NOW = Date.parse('2027-01-12T08:00:00Z');
const task = buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' });
const group = buildGroup();

function completeAt(now: number, target = task, otherTasks: Task[] = []): Completion {
  return completeTask(buildSnapshot([target, ...otherTasks]), target, { now, today: '2027-01-12' });
}

function getSuccessor({ successor }: Completion): Task {
  if (!successor) throw new Error('completion has no successor');
  return successor;
}

describe('tombstones', () => {
  const editedTask = editTask(task, { notes: 'Edited' }, NOW);

  test('sync rule 1: a tombstone keeps no content', () => {
    expect(createTombstone(task, NOW)).toEqual({
      id: task.id,
      deleted: true,
      updatedAt: formatStamp(NOW),
    });
  });

  test.each([
    ['a later tombstone wins against a live row', NOW + 1, true],
    ['a later live row wins against a tombstone', NOW - 1, false],
    ['the live row wins a tie with a tombstone', NOW, false],
  ])('sync rule 1: %s', (_name, deletionTime, isDeleted) => {
    const tombstone = createTombstone(task, deletionTime);
    const expected = isDeleted ? tombstone : editedTask;

    expect(mergeTaskRows(editedTask, tombstone)).toBe(expected);
    expect(mergeTaskRows(tombstone, editedTask)).toBe(expected);
  });

  test('sync rule 1: a later tombstone deletes a group', () => {
    expect(mergeGroupRows(group, createTombstone(group, NOW)).deleted).toBe(true);
  });
});

describe('live rows', () => {
  test('sync rule 2: a later completion keeps notes that were written elsewhere', () => {
    const merged = mergeTaskRows(
      editTask(task, { notes: 'Browser' }, NOW),
      completeAt(NOW + 1).task,
    );

    expect(merged).toMatchObject({ notes: 'Browser', done: true });
  });

  test('sync rule 2: the later value of a field wins', () => {
    const merged = mergeTaskRows(
      editTask(task, { priority: 1 }, NOW + 1),
      editTask(task, { priority: 5 }, NOW),
    );

    expect(merged).toMatchObject({ priority: 1 });
  });

  test('sync rule 2: the greater value wins a tie', () => {
    const merged = mergeTaskRows(
      editTask(task, { priority: 5 }, NOW),
      editTask(task, { priority: 1 }, NOW),
    );

    expect(merged).toMatchObject({ priority: 5 });
  });

  test('sync rule 2: done and completedAt are one field', () => {
    const reopenedTask = reopenTask(completeAt(NOW).task, NOW + 2);

    expect(mergeTaskRows(completeAt(NOW + 1).task, reopenedTask)).toMatchObject({
      done: false,
      completedAt: null,
    });
  });

  test('sync rule 2: the recurrence fields are one field', () => {
    const merged = mergeTaskRows(
      editTask(task, { recurrence: 'everyNDays', recurrenceDays: 10 }, NOW),
      editTask(task, { recurrenceWeekdays: [1] }, NOW + 1),
    );

    expect(merged).toMatchObject({
      recurrence: 'weekly',
      recurrenceDays: null,
      recurrenceWeekdays: [1],
    });
  });

  test('sync rule 2: a row without fieldUpdatedAt uses updatedAt for every field', () => {
    const unstampedTask = { ...task, priority: 1, updatedAt: formatStamp(NOW + 1) };

    expect(mergeTaskRows(editTask(task, { notes: 'Earlier' }, NOW), unstampedTask)).toBe(
      unstampedTask,
    );
  });

  test('sync rule 2: the name and the colour of a group merge separately', () => {
    const merged = mergeGroupRows(
      editGroup(group, { name: 'House' }, NOW),
      editGroup(group, { colorIndex: 3 }, NOW + 1),
    );

    expect(merged).toMatchObject({ name: 'House', colorIndex: 3 });
  });
});

describe('stamps', () => {
  test('sync rule 3: a change is stamped with the current time', () => {
    expect(editTask(task, { priority: 1 }, NOW).updatedAt).toBe(formatStamp(NOW));
  });

  test('sync rule 3: a change is stamped after its row when the clock is behind', () => {
    const futureTask = editTask(task, { priority: 1 }, NOW + 5000);

    expect(editTask(futureTask, { priority: 2 }, NOW).updatedAt).toBe(formatStamp(NOW + 5001));
  });

  test('sync rule 3: merging creates no new stamp', () => {
    const merged = mergeTaskRows(
      editTask(task, { priority: 1 }, NOW + 1),
      editTask(task, { notes: 'Earlier' }, NOW),
    );

    expect(merged).toMatchObject({
      updatedAt: formatStamp(NOW + 1),
      fieldUpdatedAt: { priority: NOW + 1, notes: NOW },
    });
  });
});

describe('successors', () => {
  const completion = completeAt(NOW);
  const successor = getSuccessor(completion);

  test("sync rule 4: a successor inherits its parent's stamps, and done has stamp 0", () => {
    expect(successor.fieldUpdatedAt).toEqual({
      ...getFieldStamps(task, TASK_MERGE_UNITS),
      done: 0,
    });
  });

  test('sync rule 4: a late second completion does not reopen or overwrite the successor', () => {
    const changedSuccessor = completeAt(
      NOW + 2,
      editTask(successor, { priority: 1 }, NOW + 1),
    ).task;

    const merged = mergeTaskRows(changedSuccessor, getSuccessor(completeAt(NOW + 9000)));

    expect(merged).toMatchObject({ priority: 1, done: true });
  });

  test('sync rule 4: a completion raises updatedAt of an existing successor', () => {
    const secondCompletion = completeAt(NOW + 9000, reopenTask(completion.task, NOW), [successor]);

    expect(secondCompletion.successor).toEqual({
      ...successor,
      updatedAt: formatStamp(NOW + 9000),
    });
  });

  test('sync rule 4: a completion uses one stamp for both rows', () => {
    expect(successor.updatedAt).toBe(completion.task.updatedAt);
  });

  test('sync rule 4: an undo uses one stamp for both rows', () => {
    const snapshot = buildSnapshot(getCompletionRows([completion]));

    expect(undoCompletions(snapshot, [completion.task], NOW + 7)).toMatchObject([
      { id: task.id, updatedAt: formatStamp(NOW + 7) },
      { id: getSuccessorId(task.id), updatedAt: formatStamp(NOW + 7) },
    ]);
  });
});

describe('algebraic properties', () => {
  const times = fc.nat(3).map((offset) => NOW + offset);
  const changes = fc.record(
    {
      priority: fc.integer({ min: 1, max: 5 }),
      notes: fc.constantFrom('', 'a', 'b'),
      groupId: fc.constantFrom(null, 'home'),
      recurrenceWeekdays: fc.constantFrom<number[] | null>(null, [1], [1, 4]),
    },
    { requiredKeys: [] },
  );
  const liveRows = fc
    .tuple(fc.array(fc.tuple(changes, times), { maxLength: 3 }), fc.option(times))
    .map(([edits, completionTime]): TaskRow => {
      const row = edits.reduce((current, [fields, now]) => editTask(current, fields, now), task);
      return completionTime === null ? row : completeAt(completionTime, row).task;
    });
  const taskRows = fc.oneof(
    liveRows,
    times.map((now) => createTombstone(task, now)),
  );
  const groupRows = fc.oneof(
    fc
      .tuple(fc.constantFrom('Home', 'House'), fc.nat(2), times)
      .map(([name, colorIndex, now]): GroupRow => editGroup(group, { name, colorIndex }, now)),
    times.map((now) => createTombstone(group, now)),
  );

  test('mergeTaskRows is commutative', () => {
    fc.assert(
      fc.property(taskRows, taskRows, (left, right) => {
        expect(mergeTaskRows(left, right)).toEqual(mergeTaskRows(right, left));
      }),
    );
  });

  test('mergeTaskRows is idempotent', () => {
    fc.assert(
      fc.property(taskRows, taskRows, (left, right) => {
        const merged = mergeTaskRows(left, right);

        expect(mergeTaskRows(merged, { ...right })).toEqual(merged);
      }),
    );
  });

  test('mergeTaskRows is associative for live rows', () => {
    fc.assert(
      fc.property(liveRows, liveRows, liveRows, (first, second, third) => {
        expect(mergeTaskRows(mergeTaskRows(first, second), third)).toEqual(
          mergeTaskRows(first, mergeTaskRows(second, third)),
        );
      }),
    );
  });

  test('mergeGroupRows is commutative', () => {
    fc.assert(
      fc.property(groupRows, groupRows, (left, right) => {
        expect(mergeGroupRows(left, right)).toEqual(mergeGroupRows(right, left));
      }),
    );
  });
});

test('of two group tombstones that tie, the one with mergedInto wins in either order', () => {
  const tombstone = createTombstone(group, NOW);
  const mergedTombstone = { ...tombstone, mergedInto: 'home' };

  expect(mergeGroupRows(tombstone, mergedTombstone)).toBe(mergedTombstone);
  expect(mergeGroupRows(mergedTombstone, tombstone)).toBe(mergedTombstone);
});
