import { IMPORT_TODAY, parseFirstTask, parseText } from '@/test/builders/import-files';

function listCodes(text: string): string[] {
  return parseText(text).warnings.map(({ code }) => code);
}

describe('Todoist', () => {
  const HEADER = 'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DEADLINE\n';

  test.each(['Flat [6Xv2].csv', 'Flat.csv', 'Flat [12] (1).csv'])(
    'names the group after %s',
    (fileName) => {
      expect(parseFirstTask(`${HEADER}task,A,,4,1,,`, { fileName }).groupName).toBe('Flat');
    },
  );

  test('maps the priorities', () => {
    const rows = [1, 2, 3, 4].map((priority) => `task,A,,${priority},1,,`).join('\n');

    expect(parseText(HEADER + rows).tasks.map((task) => task.priority)).toEqual([1, 2, 3, 3]);
  });

  test('moves note rows, labels and the deadline to the notes', () => {
    const task = parseFirstTask(
      `${HEADER}task,Mail a@b.example @work,Draft,4,1,today,2027-02-01\nnote,Short,,,,,`,
    );

    expect(task).toMatchObject({
      description: 'Mail a@b.example',
      notes: 'Draft\n\nShort\n\nTags: work\nDeadline: 2027-02-01',
    });
  });

  test('reports sections and subtasks, but not meta rows', () => {
    expect(
      listCodes(`${HEADER}meta,view_style=list,,,,,\nsection,Later,,,,,\ntask,A,,4,2,today,`),
    ).toEqual(['section', 'subtask']);
  });

  test.each([
    ['4 Jan', { dueDate: '2027-01-04', recurrence: 'none' }],
    ['in 5 days', { dueDate: '2027-01-17', recurrence: 'none' }],
    ['Friday', { dueDate: '2027-01-15', recurrence: 'none' }],
    ['every Friday', { dueDate: '2027-01-15', recurrence: 'weekly', recurrenceWeekdays: null }],
    ['every workday', { dueDate: IMPORT_TODAY, recurrenceWeekdays: [1, 2, 3, 4, 5] }],
    ['every 14 days starting 1 Nov', { dueDate: '2026-11-01', recurrenceDays: 14 }],
    ['every other Monday', { dueDate: '2027-01-18', recurrenceDays: 14 }],
    ['every! 3 weeks', { recurrenceDays: 21, recurrenceFromCompletion: true }],
    ['every day until 2027-03-01', { recurrence: 'daily', recurrenceEndDate: '2027-03-01' }],
    ['every 5th', { dueDate: '2027-02-05', recurrence: 'monthly' }],
    ['every last day', { dueDate: '2027-01-31', recurrence: 'monthly', recurrenceAnchorDay: 31 }],
    ['every 14 Mar', { dueDate: '2027-03-14', recurrence: 'yearly' }],
    ['every day at 9am', { recurrence: 'daily', notes: 'Time: 09:00' }],
    [
      'every 3rd friday',
      { dueDate: '2027-01-15', recurrence: 'monthly', notes: 'Repeats: every 3rd friday' },
    ],
    ['every 2 hours', { recurrence: 'none', notes: 'Repeats: every 2 hours' }],
  ])('reads the date %s', (date, fields) => {
    expect(parseFirstTask(`${HEADER}task,A,,4,1,${date},`)).toMatchObject({ notes: '', ...fields });
  });
});

describe('TickTick', () => {
  function buildFile(cells: Record<string, string>): string {
    const row = { 'List Name': 'Home', Title: 'A', Content: '', ...cells };
    return `"Version: 7.1"\n"Status:\n0 Normal"\n${Object.keys(row).join()}\n${Object.values(row).join()}`;
  }

  test.each([
    ['5', 1],
    ['3', 2],
    ['0', 3],
    ['1', 4],
  ])('maps priority %s', (cell, priority) => {
    expect(parseFirstTask(buildFile({ Priority: cell })).priority).toBe(priority);
  });

  test.each(['2027-03-04T11:00:00+0000', '2027-03-04 11:00:00'])(
    'converts the all-day date %s with the time zone of its row',
    (instant) => {
      const file = buildFile({
        'Due Date': instant,
        Timezone: 'Pacific/Auckland',
        'Is All Day': 'true',
      });

      expect(parseFirstTask(file)).toMatchObject({
        dueDate: '2027-03-05',
        groupName: 'Home',
        notes: '',
      });
    },
  );

  test('uses the time zone of the import for a row with an unknown one', () => {
    const file = buildFile({ 'Due Date': '2027-03-04T23:00:00+0000', Timezone: 'Nowhere' });

    expect(parseFirstTask(file).dueDate).toBe('2027-03-05');
  });

  test('leaves a row with status 0 open although it has a completion time', () => {
    const file = buildFile({ Status: '0', 'Completed Time': '2027-01-02T10:00:00+0000' });

    expect(parseFirstTask(file)).toMatchObject({ done: false, completedAt: null });
  });

  test('reads an archived row as done', () => {
    const file = buildFile({ Status: '2', 'Completed Time': '2027-01-02T10:00:00+0000' });

    expect(parseFirstTask(file)).toMatchObject({
      done: true,
      completedAt: '2027-01-02T10:00:00.000Z',
    });
  });

  test('skips an abandoned row', () => {
    expect(parseText(buildFile({ Status: '-1' }))).toMatchObject({
      tasks: [],
      warnings: [{ code: 'abandoned' }],
    });
  });

  test('reads the repeat rule', () => {
    expect(
      parseFirstTask(buildFile({ Repeat: 'RRULE:FREQ=WEEKLY;INTERVAL=2' })).recurrenceDays,
    ).toBe(14);
  });
});

describe('Outlook', () => {
  const HEADER = 'Subject,Due Date,Date Completed,Categories,Priority,Status\n';

  test('takes the first category as the group', () => {
    expect(parseText(`${HEADER}A,3/25/2027,,Work;Calls,Low,Not Started`)).toMatchObject({
      format: 'outlook',
      tasks: [{ dueDate: '2027-03-25', groupName: 'Work', priority: 5, notes: 'Tags: Calls' }],
    });
  });

  test('reads 1/1/4501 as no date', () => {
    expect(parseText(`${HEADER}A,1/1/4501,1/1/4501,,Normal,`)).toMatchObject({
      tasks: [{ dueDate: IMPORT_TODAY, done: false, notes: '' }],
      warnings: [{ code: 'undated' }],
    });
  });

  test.each(['Complete', 'Completed'])('reads status %s as done', (status) => {
    expect(parseFirstTask(`${HEADER}A,,,,High,${status}`).done).toBe(true);
  });
});

describe('Google Tasks', () => {
  function buildFile(items: object[], recurrences?: object[]): string {
    const lists = [{ title: 'Empty' }, { title: 'Home', items, recurrences }];
    return JSON.stringify({ kind: 'tasks#taskLists', items: lists });
  }

  test('does not convert the older due date', () => {
    const file = buildFile([{ title: 'A', due: '2027-03-05T00:00:00.000Z' }]);

    expect(parseFirstTask(file, { timeZone: 'America/Denver' })).toMatchObject({
      dueDate: '2027-03-05',
      groupName: 'Home',
    });
  });

  test('converts the current scheduled time', () => {
    const scheduledTimes = [
      { start: '2027-01-01T10:00:00Z' },
      { current: true, start: '2027-03-04T23:00:00Z' },
    ];

    expect(
      parseFirstTask(buildFile([{ title: 'A', scheduled_time: scheduledTimes }])).dueDate,
    ).toBe('2027-03-05');
  });

  test('skips and reports deleted and untitled records', () => {
    expect(listCodes(buildFile([{ title: 'A', deleted: true }, { title: ' ' }]))).toEqual([
      'deleted',
      'untitled',
    ]);
  });

  test('keeps a rule on the latest open task of its series only', () => {
    const schedule = {
      first_instance_date: '2027-03-01T00:00:00Z',
      interval: { daily: {}, interval_multiplier: 2 },
      end_condition: { instance_number_limit: 4 },
    };
    const items = [
      ['01', 'completed'],
      ['05', 'needsAction'],
      ['03', 'needsAction'],
    ].map(([day, status]) => ({
      title: 'A',
      status,
      due: `2027-03-${day}T00:00:00Z`,
      task_recurrence_id: 'series',
    }));

    expect(parseText(buildFile(items, [{ id: 'series', schedule }])).tasks).toMatchObject([
      { recurrence: 'none', done: true },
      { recurrenceDays: 2, recurrenceEndDate: '2027-03-07' },
      { recurrence: 'none', done: false },
    ]);
  });
});
