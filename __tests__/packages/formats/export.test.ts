import { LANGUAGES, type Task } from '@tickover/domain';
import { writeTasksCsv, writeTasksHtml } from '@tickover/formats';
import fc from 'fast-check';

import { parseText } from '@/test/builders/import-files';
import { buildGroup, buildTask } from '@/test/builders/rows';

import { snapshotArbitrary } from './list-arbitraries';

const CSV_HEADER =
  '\uFEFFdescription,priority,due_date,group,recurrence,done,completed_at,notes\r\n';

function writeRecord(overrides: Partial<Task>): string {
  return writeTasksCsv([buildTask(overrides)], []).slice(CSV_HEADER.length);
}

describe('writeTasksCsv', () => {
  test('writes a byte-order mark and the header for an empty list', () => {
    expect(writeTasksCsv([], [])).toBe(CSV_HEADER);
  });

  test('writes the eight columns of a task', () => {
    const group = buildGroup({ name: 'Café' });
    const task = buildTask({
      description: 'Pay "A", B',
      groupId: group.id,
      recurrence: 'everyNDays',
      recurrenceDays: 10,
      done: true,
      notes: 'One\nTwo',
    });

    expect(writeTasksCsv([task], [group])).toBe(
      `${CSV_HEADER}"Pay ""A"", B",3,2027-01-12,Café,every 10 days,true,2024-01-01T00:00:00.000Z,"One\nTwo"\r\n`,
    );
  });

  test.each(['=1+1', '+1', '-1', '@A1', '\tx', '\rx', '=1\n2', "'=1"])(
    'puts an apostrophe before %j',
    (notes) => {
      expect(writeRecord({ notes })).toContain(`,"'${notes}"\r\n`);
    },
  );

  test('export then import keeps all eight columns, with CRLF in a cell read as LF', () => {
    fc.assert(
      fc.property(snapshotArbitrary, (snapshot) => {
        const toLineFeeds = (text: string): string => text.replace(/\r\n/g, '\n');
        const expectedTasks = snapshot.tasks.map((task) => ({
          description: toLineFeeds(task.description),
          priority: task.priority,
          dueDate: task.dueDate,
          groupName: toLineFeeds(snapshot.getGroup(task.groupId)?.name ?? '') || null,
          recurrence: task.recurrence,
          recurrenceDays: task.recurrenceDays,
          done: task.done,
          completedAt: task.completedAt,
          notes: toLineFeeds(task.notes),
        }));

        const { tasks } = parseText(writeTasksCsv(snapshot.tasks, snapshot.groups));

        expect(tasks).toMatchObject(expectedTasks);
      }),
      { numRuns: 200 },
    );
  });
});

describe('writeTasksHtml', () => {
  const options = { language: 'en', today: '2027-01-12' } as const;

  test('escapes the description, the group name and the notes', () => {
    const group = buildGroup({ name: '<i>' });
    const task = buildTask({ description: '<script>', notes: 'A & "B"', groupId: group.id });

    const html = writeTasksHtml([task], [group], options);

    expect(html).toMatch(/&lt;script&gt;.*A &amp; &quot;B&quot;.*&lt;i&gt;/);
    expect(html).not.toMatch(/<script>|<i>/);
  });

  test('names the status of an overdue task in text', () => {
    const html = writeTasksHtml([buildTask({ dueDate: '2027-01-11' })], [], options);

    expect(html).toMatch(/Mon,? 11 Jan 2027<small>Overdue/);
  });

  test('describes the options of a recurrence', () => {
    const task = buildTask({
      recurrence: 'weekly',
      recurrenceWeekdays: [1, 4],
      recurrenceEndDate: '2027-03-01',
    });

    expect(writeTasksHtml([task], [], options)).toMatch(
      /Weekly<small>Mon, Thu<.*until .*1 Mar 2027/,
    );
  });

  test('writes headings and dates in each language', () => {
    const documents = LANGUAGES.map((language) =>
      writeTasksHtml([buildTask()], [], { ...options, language }),
    );

    expect(documents).toEqual([
      expect.stringMatching(/Priority[^]*12 Jan 2027/),
      expect.stringMatching(/Prioridad[^]*12 ene 2027/),
      expect.stringMatching(/Priorité[^]*12 janv\. 2027/),
      expect.stringMatching(/Priorità[^]*12 gen 2027/),
    ]);
  });

  test('says that an empty list has no tasks', () => {
    expect(writeTasksHtml([], [], options)).toContain('No tasks yet');
  });
});
