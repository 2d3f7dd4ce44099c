import {
  catchFileError,
  IMPORT_TODAY,
  parseFirstTask,
  parseText,
} from '@/test/builders/import-files';

const CLEAN_FILE = `Task,Due date,Priority,Group,Repeat,Done,Notes
Pay rent,2027-01-31,1,Home,monthly,no,"Flat 2
Top floor"
Café,2027-02-03,3,,,yes,
`;

function parseCell(columnName: string, cell: string): ReturnType<typeof parseFirstTask> {
  return parseFirstTask(`Task;${columnName}\nPay rent;${cell}`);
}

describe('file layout', () => {
  test('reads each column of a typed spreadsheet', () => {
    expect(parseText(CLEAN_FILE).tasks).toMatchObject([
      {
        description: 'Pay rent',
        dueDate: '2027-01-31',
        priority: 1,
        groupName: 'Home',
        recurrence: 'monthly',
        done: false,
        notes: 'Flat 2\nTop floor',
      },
      { description: 'Café', groupName: null, recurrence: 'none', done: true },
    ]);
  });

  test.each([
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
    ['header case and spaces', CLEAN_FILE.replace('Task,Due date', ' TASK , due_DATE ')],
    ['empty rows', CLEAN_FILE.replace('Café', '\n,,,,,,\nCafé')],
    ['a title that is also a column name', `Tasks,,,,,,\n\n${CLEAN_FILE}`],
    ['a repeated header', CLEAN_FILE + CLEAN_FILE.split('\n')[0]],
    ['a total row', `${CLEAN_FILE}Total,,4,,,,`],
    ['a Markdown fence', `\`\`\`csv\n${CLEAN_FILE}\`\`\`\n`],
    [
      'French headers',
      CLEAN_FILE.replace(/^.*/, 'Tâche,Échéance,Priorité,Groupe,Répétition,Fait,Notes'),
    ],
    [
      'reordered columns',
      'Done,Notes,Repeat,Group,Priority,Due,Task\nno,"Flat 2\nTop floor",monthly,Home,1,2027-01-31,Pay rent\nyes,,,,3,2027-02-03,Café',
    ],
  ])('gives the same tasks with %s', (_name, text) => {
    expect(parseText(text).tasks).toEqual(parseText(CLEAN_FILE).tasks);
  });

  test('keeps a comma in a file with one column', () => {
    expect(parseFirstTask('Task\nMilk, eggs').description).toBe('Milk, eggs');
  });

  test.each(['Task', 'Name'])('reads Description as the notes beside %s', (columnName) => {
    const task = parseFirstTask(`${columnName},Description,Due\nPay rent,By transfer,`);

    expect(task).toMatchObject({ description: 'Pay rent', notes: 'By transfer' });
  });

  test('numbers a warning as a spreadsheet numbers the row', () => {
    const { warnings } = parseText('My list\n\nTask,Notes,Due\nA,"1\n2",today\n\n,x,');

    expect(warnings).toEqual([{ code: 'untitled', rowNumber: 6, value: '' }]);
  });

  test('reports a column that it does not import', () => {
    const { warnings } = parseText('Task,Due,Cost\nPay rent,today,900');

    expect(warnings).toEqual([{ code: 'ignoredColumn', rowNumber: 1, value: 'Cost' }]);
  });

  test('keeps cells past the last column in the notes', () => {
    expect(parseFirstTask('Task,Notes\nShop,milk,eggs').notes).toBe('milk\n\nAlso: eggs');
  });
});

describe('dates', () => {
  test.each([
    '2027-03-25',
    '2027/3/25',
    '20270325',
    '25/03/2027',
    '3/25/27',
    '25.03.2027',
    '25-Mar-27',
    'Thu 25 Mar 2027',
    'Thursday, March 25th, 2027',
    '25 de marzo de 2027',
    '25 mars 2027',
    '25 Mar',
    '46471',
    '3/25/2027 12:00:00 AM',
    '2027-03-25T00:00:00+09:00',
    '2027-03-24T23:00:00Z',
  ])('reads %s', (cell) => {
    expect(parseCell('Due', cell)).toMatchObject({ dueDate: '2027-03-25', notes: '' });
  });

  test.each([
    ['tomorrow', '2027-01-13'],
    ['in 2 weeks', '2027-01-26'],
    ['Friday', '2027-01-15'],
    ['20 Dec', '2026-12-20'],
    ['20 Sep', '2027-09-20'],
  ])('resolves %s from today', (cell, dueDate) => {
    expect(parseCell('Due', cell).dueDate).toBe(dueDate);
  });

  test('moves a time to the notes', () => {
    expect(parseCell('Due', '25 Mar 2027 at 2:30 pm').notes).toBe('Time: 14:30');
  });

  test('labels the notes in the given language', () => {
    const task = parseFirstTask('Task,Due\nA,2027-03-25 14:30', { language: 'fr' });

    expect(task.notes).toBe('Heure: 14:30');
  });

  test.each(['soon', '2027-02-30', '31/31/2027', '1899-12-31'])(
    'gives today to a task due %s, and keeps that text',
    (cell) => {
      expect(parseCell('Due', cell)).toMatchObject({
        dueDate: IMPORT_TODAY,
        notes: `Due: ${cell}`,
      });
    },
  );

  test.each([
    ['25/03/2027', '2027-02-01'],
    ['03/25/2027', '2027-01-02'],
  ])('takes the day and month order from a later row with %s', (cell, dueDate) => {
    expect(parseFirstTask(`Task,Due\nA,01/02/2027\nB,${cell}`).dueDate).toBe(dueDate);
  });

  test.each([
    ['no row shows the order', 'B,03/04/2027'],
    ['rows show both orders', 'B,25/03/2027\nC,03/25/2027'],
  ])('asks for the order when %s', (_name, rows) => {
    expect(catchFileError(() => parseText(`Task,Due\nA,01/02/2027\n${rows}`))).toMatchObject({
      code: 'ambiguousDateOrder',
      details: {
        rowNumber: 2,
        value: '01/02/2027',
        candidateDates: { dayFirst: '2027-02-01', monthFirst: '2027-01-02' },
      },
    });
  });

  test('uses the order that the user gave', () => {
    const task = parseFirstTask('Task,Due\nA,01/02/2027', { dateOrder: 'monthFirst' });

    expect(task.dueDate).toBe('2027-01-02');
  });

  test('does not ask when both orders give the same date', () => {
    expect(parseCell('Due', '03/03/2027').dueDate).toBe('2027-03-03');
  });
});

describe('other cells', () => {
  test.each([
    ['High', 1],
    ['P2', 2],
    ['4.0', 4],
    ['low', 5],
    ['n/a', 3],
  ])('reads priority %s', (cell, priority) => {
    expect(parseCell('Priority', cell)).toMatchObject({ priority, notes: '' });
  });

  test.each([
    ['x', true],
    ['TRUE', true],
    ['Sí', true],
    ['✓', true],
    ['0', false],
    ['In progress', false],
  ])('reads status %s', (cell, done) => {
    expect(parseCell('Done', cell)).toMatchObject({ done, notes: '' });
  });

  test('reads a date in the Completed column as the local time of completion', () => {
    expect(parseCell('Completed', '2026-07-01 09:30')).toMatchObject({
      done: true,
      completedAt: '2026-07-01T07:30:00.000Z',
    });
  });

  test.each([
    ['Priority', '9'],
    ['Status', 'Maybe'],
    ['Repeats', 'every 2 months'],
    ['Repeats', 'now and then'],
  ])('keeps the unreadable %s value %s in the notes', (columnName, cell) => {
    expect(parseCell(columnName, cell).notes).toBe(`${columnName}: ${cell}`);
  });

  test.each([
    ['Annually', { recurrence: 'yearly' }],
    ['Semi-annually', { recurrence: 'semiannual' }],
    ['fortnightly', { recurrence: 'everyNDays', recurrenceDays: 14 }],
    ['cada 3 meses', { recurrence: 'quarterly' }],
    ['tous les jours', { recurrence: 'daily' }],
    ['Mon, Thu', { recurrence: 'weekly', recurrenceWeekdays: [1, 4], dueDate: '2027-01-14' }],
    ['never', { recurrence: 'none' }],
  ])('reads recurrence %s', (cell, fields) => {
    expect(parseCell('Repeat', cell)).toMatchObject({ ...fields, notes: '' });
  });

  test('moves the end of a long description to the notes', () => {
    const task = parseFirstTask(`Task\n${'😀'.repeat(500)}end`);

    expect(task).toMatchObject({ description: '😀'.repeat(500), notes: 'end' });
  });

  test('shortens a long group name and keeps it whole in the notes', () => {
    const name = 'g'.repeat(41);

    expect(parseCell('Group', name)).toMatchObject({
      groupName: 'g'.repeat(40),
      notes: `Group: ${name}`,
    });
  });

  test('reports notes that are cut at their limit', () => {
    const { tasks, warnings } = parseText(`Task,Due,Notes\nA,today,${'n'.repeat(20_001)}`);

    expect(tasks[0].notes).toHaveLength(20_000);
    expect(warnings).toEqual([{ code: 'notesTruncated', rowNumber: 2, value: 'A' }]);
  });
});
