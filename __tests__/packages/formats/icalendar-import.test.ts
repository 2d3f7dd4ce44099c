import { parseFirstTask, parseText } from '@/test/builders/import-files';

describe('iCalendar', () => {
  function buildFile(...todos: string[][]): string {
    const lines = todos.flatMap((todo) => [
      'BEGIN:VTODO',
      'UID:1',
      'SUMMARY:A',
      ...todo,
      'END:VTODO',
    ]);
    return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n');
  }

  test.each([
    ['DUE;VALUE=DATE:20270304', '2027-03-04'],
    ['DUE:20270304', '2027-03-04'],
    ['DTSTART;VALUE=DATE:20270304', '2027-03-04'],
    ['DUE;TZID=America/Chicago:20270304T233000', '2027-03-04'],
    ['DUE:20270304T233000Z', '2027-03-05'],
  ])('reads %s', (line, dueDate) => {
    expect(parseFirstTask(buildFile([line])).dueDate).toBe(dueDate);
  });

  test('maps the priorities', () => {
    const todos = Array.from({ length: 10 }, (_, priority) => [`PRIORITY:${priority}`]);

    expect(parseText(buildFile(...todos)).tasks.map((task) => task.priority)).toEqual([
      3, 1, 1, 2, 2, 3, 4, 4, 5, 5,
    ]);
  });

  test('ignores the description of an alarm', () => {
    expect(
      parseFirstTask(buildFile(['BEGIN:VALARM', 'DESCRIPTION:Ring', 'END:VALARM'])).notes,
    ).toBe('');
  });

  test('unfolds and unescapes text, with space after each keyword', () => {
    const file = buildFile(['DESCRIPTION:One\\, ', ' two', 'RRULE:FREQ=DAILY  ']);

    expect(parseFirstTask(file)).toMatchObject({ notes: 'One, two', recurrence: 'daily' });
  });

  test('moves a series past its completed occurrence', () => {
    const file = buildFile(
      ['DTSTART:20270301T090000', 'DUE:20270303T090000', 'RRULE:FREQ=WEEKLY;COUNT=3'],
      ['RECURRENCE-ID:20270301T090000', 'DUE:20270303T090000', 'STATUS:COMPLETED'],
    );

    expect(parseText(file).tasks).toMatchObject([
      { dueDate: '2027-03-10', recurrence: 'weekly', recurrenceEndDate: '2027-03-17', done: false },
      { dueDate: '2027-03-03', recurrence: 'none', done: true },
    ]);
  });

  test('skips a series whose occurrences are all completed', () => {
    const file = buildFile(
      ['DUE:20270301', 'RRULE:FREQ=DAILY;COUNT=1'],
      ['RECURRENCE-ID:20270301'],
    );

    expect(parseText(file)).toMatchObject({
      tasks: [{ done: true }],
      warnings: [{ code: 'seriesEnded' }],
    });
  });

  // 30 April 2027 is a Friday.
  test.each([
    [
      'FREQ=WEEKLY;BYDAY=MO,FR;COUNT=4',
      { recurrenceWeekdays: [1, 5], recurrenceEndDate: '2027-05-10' },
    ],
    ['FREQ=DAILY;BYDAY=TH,FR;', { recurrence: 'weekly', recurrenceWeekdays: [4, 5] }],
    ['FREQ=MONTHLY', { recurrence: 'monthly', recurrenceAnchorDay: 30 }],
    [
      'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=2',
      { recurrenceAnchorDay: 31, recurrenceEndDate: '2027-05-31' },
    ],
    [
      'FREQ=MONTHLY;INTERVAL=6;UNTIL=20290101',
      { recurrence: 'semiannual', recurrenceEndDate: '2029-01-01' },
    ],
    [
      'FREQ=MONTHLY;BYDAY=-1FR',
      { recurrence: 'monthly', notes: 'Repeats: FREQ=MONTHLY;BYDAY=-1FR' },
    ],
    ['FREQ=YEARLY;INTERVAL=2', { recurrence: 'none', notes: 'Repeats: FREQ=YEARLY;INTERVAL=2' }],
    ['FREQ=HOURLY', { recurrence: 'none', notes: 'Repeats: FREQ=HOURLY' }],
  ])('reads the rule %s', (rule, fields) => {
    expect(parseFirstTask(buildFile(['DUE:20270430', `RRULE:${rule}`]))).toMatchObject({
      notes: '',
      ...fields,
    });
  });
});
