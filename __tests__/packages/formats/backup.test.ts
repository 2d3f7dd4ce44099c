import {
  createTombstone,
  deleteGroup,
  editGroup,
  editTask,
  ListSnapshot,
  preferencesSchema,
} from '@tickover/domain';
import { parseBackup, planRestore, type RestorePlan, writeBackup } from '@tickover/formats';
import fc from 'fast-check';

import { catchFileError } from '@/test/builders/import-files';
import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

import { snapshotArbitrary } from './list-arbitraries';

const NOW = Date.parse('2027-01-12T08:00:00Z');
const group = buildGroup({ name: 'Home' });
const task = buildTask({ description: 'Pay rent', groupId: group.id });
const original = buildSnapshot([task], [group]);
const preferences = preferencesSchema.parse({
  theme: 'dark',
  language: 'fr',
  groupFilter: group.id,
});
const backupText = writeBackup(original, preferences, NOW);

function restoreRows(
  snapshot: ListSnapshot,
  text = backupText,
): { plan: RestorePlan; list: ListSnapshot } {
  const plan = planRestore(snapshot, parseBackup(text), NOW);
  return { plan, list: snapshot.mergeChanges(plan) };
}

describe('backup file', () => {
  test('backup then restore is lossless', () => {
    fc.assert(
      fc.property(snapshotArbitrary, (snapshot) => {
        const { list } = restoreRows(ListSnapshot.EMPTY, writeBackup(snapshot, preferences, NOW));

        expect([list.tasks, list.groups]).toEqual([snapshot.tasks, snapshot.groups]);
      }),
    );
  });

  test('carries every preference', () => {
    expect(restoreRows(ListSnapshot.EMPTY).plan.preferences).toEqual(preferences);
  });

  test('holds no account ID and no setting that is not a preference', () => {
    const snapshot = buildSnapshot([buildTask({ ownerId: 'secret' })]);
    const settings = { ...preferences, token: 'secret' };

    expect(writeBackup(snapshot, settings, NOW)).not.toContain('secret');
  });

  test('accepts a byte-order mark, indentation and CRLF', () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}`;

    expect(parseBackup(text)).toEqual(parseBackup(backupText));
  });

  test.each([
    ['backupTruncated', backupText.slice(0, -20)],
    ['backupAltered', backupText.replace('Pay rent', 'Pay Rent')],
    ['backupNewerVersion', backupText.replace('"version":1', '"version":2')],
    ['notBackup', 'Task\nPay rent'],
    ['notBackup', '{"items":[]}'],
  ])('refuses a file with %s (%#)', (code, text) => {
    expect(catchFileError(() => parseBackup(text))?.code).toBe(code);
  });
});

describe('planRestore', () => {
  test('changes nothing in the list that was backed up', () => {
    expect(restoreRows(original).plan).toMatchObject({
      tasks: [],
      groups: [],
      counts: { unchanged: 1 },
    });
  });

  test('recovers a task that was deleted on a device whose clock is ahead', () => {
    const { plan, list } = restoreRows(
      original.mergeChanges({ tasks: [createTombstone(task, NOW + 1e9)] }),
    );

    expect(list.tasks).toMatchObject([{ id: task.id, description: 'Pay rent' }]);
    expect(plan.counts.recovered).toBe(1);
  });

  test('keeps an edit that is later than the backup', () => {
    const editedTask = editTask(task, { priority: 1 }, NOW);

    expect(restoreRows(buildSnapshot([editedTask], [group])).list.tasks).toEqual([editedTask]);
  });

  test('takes an edit that only the backup has', () => {
    const laterList = buildSnapshot([editTask(task, { notes: 'Flat 2' }, NOW)], [group]);

    const { list } = restoreRows(original, writeBackup(laterList, preferences, NOW));

    expect(list.tasks[0].notes).toBe('Flat 2');
  });

  test('never removes a task', () => {
    fc.assert(
      fc.property(snapshotArbitrary, (snapshot) => {
        expect(restoreRows(snapshot).list.tasks).toEqual(
          expect.arrayContaining([...snapshot.tasks]),
        );
      }),
      { numRuns: 30 },
    );
  });

  test('recovers a deleted group with its tasks', () => {
    const { list } = restoreRows(original.mergeChanges(deleteGroup(original, group, NOW)));

    expect(list.getGroup(list.tasks[0].groupId)?.name).toBe('Home');
  });

  test('uses the existing group that has the same name', () => {
    const existingGroup = buildGroup({ name: 'home' });

    const { plan } = restoreRows(buildSnapshot([], [existingGroup]));

    expect(plan).toMatchObject({
      groups: [],
      tasks: [{ groupId: existingGroup.id }],
      preferences: { groupFilter: existingGroup.id },
    });
  });

  test('leaves out a rename to a name that is taken', () => {
    const laterList = buildSnapshot([], [editGroup(group, { name: 'Work' }, NOW)]);
    const snapshot = buildSnapshot([], [group, buildGroup({ name: 'Work' })]);

    const { list } = restoreRows(snapshot, writeBackup(laterList, preferences, NOW));

    expect(list.groups.map(({ name }) => name)).toEqual(['Home', 'Work']);
  });
});
