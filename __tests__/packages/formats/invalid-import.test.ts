import { ListSnapshot, preferencesSchema, taskSchema } from '@tickover/domain';
import { decodeFileText, prepareTask, writeBackup } from '@tickover/formats';
import fc from 'fast-check';

import { catchFileError, IMPORT_TODAY, parseText } from '@/test/builders/import-files';

test.each([
  ['emptyFile', '\uFEFF \n'],
  ['noTasks', 'Task,Due\n'],
  ['noTasks', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Party\nEND:VEVENT\nEND:VCALENDAR'],
  ['unknownFormat', 'Name,Email\nA,a@example.com'],
  ['unknownFormat', 'One\nTwo\nThree\nFour\nSummary\nFive'],
  ['unknownFormat', '{"items":[{"title":"A book"}]}'],
  ['notUtf8', Buffer.from('Task\nCafé', 'latin1').toString()],
  ['notUtf8', Buffer.from('Task\nPay rent', 'utf16le').toString()],
  ['malformedJson', '{"kind":"tasks#taskLists","items":['],
  ['malformedJson', '{"kind":"tasks#taskLists","items":[{"items":7}]}'],
  ['malformedCalendar', 'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:A'],
  ['malformedCalendar', `BEGIN:VCALENDAR\nX${'\n ;A=b'.repeat(10_001)}:a\nEND:VCALENDAR`],
  ['unexpectedBackup', writeBackup(ListSnapshot.EMPTY, preferencesSchema.parse({}), 0)],
])('refuses a file with %s (%#)', (code, text) => {
  expect(catchFileError(() => parseText(text))?.code).toBe(code);
});

test('names the row of an unclosed quotation mark', () => {
  const error = catchFileError(() => parseText('Task,Due\nA,\n"B,\nC,'));

  expect(error).toMatchObject({ code: 'malformedCsv', details: { rowNumber: 3 } });
});

test.each([
  ['tooManyTasks', 50_000, `Task\n${'A\n'.repeat(100_002)}`],
  ['tooManyValues', 2_000_000, `Task,Due\n${'A,'.repeat(2_000_000)}`],
  ['tooManyValues', 2_000_000, `[${'{},'.repeat(2_000_000)}{}]`],
  ['tooManyValues', 2_000_000, `BEGIN:VCALENDAR${'\nA:'.repeat(2_000_001)}`],
  ['fileTooLarge', 50, 'A'.repeat(50 * 1024 * 1024 + 1)],
])('names the limit of %s: %d (%#)', (code, limit, text) => {
  expect(catchFileError(() => parseText(text))).toMatchObject({ code, details: { limit } });
});

test('refuses bytes that are not UTF-8', () => {
  expect(catchFileError(() => decodeFileText(Buffer.from('Café', 'latin1')))?.code).toBe('notUtf8');
});

describe('arbitrary text', () => {
  const words =
    `every every! other last day days week months year starting until in Mar Friday weekday
    0 1 2 12 31 99 365 999 4501 1900 2999 99999999999999999999 2027-02-29 2999-12-31T23:59:59-1200
    1900-01-01T00:01+1400 9am 25:61 / - . ! @ ' task note done \uD800 😀`.split(/\s+/);
  const rruleParts = `FREQ=DAILY FREQ=WEEKLY FREQ=MONTHLY FREQ=YEARLY INTERVAL=6 INTERVAL=52
    INTERVAL=99999 COUNT=1 COUNT=4999 COUNT=-1 BYDAY=MO,MO,SU BYDAY=2TU BYMONTHDAY=31 BYMONTHDAY=-9
    UNTIL=99991231 UNTIL=x`.split(/\s+/);
  const phrase = fc
    .array(fc.constantFrom(...words), { maxLength: 5 })
    .map((parts) => parts.join(' '));
  const rrule = fc
    .array(fc.constantFrom(...rruleParts), { maxLength: 4 })
    .map((parts) => parts.join(';'));
  const cell = fc.oneof(
    phrase,
    phrase.map((text) => `every ${text}`),
    rrule,
    fc.string(),
  );
  const buildTable = (header: string, prefix = ''): fc.Arbitrary<string> =>
    fc
      .array(fc.array(cell, { minLength: 4, maxLength: 8 }), { maxLength: 4 })
      .map((rows) => [header, ...rows.map((cells) => prefix + cells.join('\t'))].join('\n'));
  const calendar = fc
    .tuple(fc.constantFrom('19000101', '29991231', '20270131T230000Z', 'x'), rrule, cell)
    .map(
      ([date, rule, text]) =>
        `BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:${text}\nDUE:${date}\nEXDATE:${date}\nRRULE:${rule}\nEND:VTODO\nEND:VCALENDAR`,
    );
  const takeout = fc
    .dictionary(
      fc.constantFrom('title', 'due', 'notes', 'completed', 'status'),
      fc.oneof(cell, fc.jsonValue()),
    )
    .map((task) => JSON.stringify({ items: [{ items: [task] }] }));

  test.each([
    ['any text', fc.oneof(fc.string({ unit: 'binary' }), fc.json())],
    ['a spreadsheet', buildTable('Task\tDue\tRepeat\tDone\tPriority\tGroup\tDate completed')],
    ['Todoist', buildTable('TYPE\tCONTENT\tDATE\tDEADLINE\tPRIORITY', 'task\t')],
    ['TickTick', buildTable('Title\tDue Date\tRepeat\tStatus\tTimezone\tList Name\tContent')],
    ['iCalendar', calendar],
    ['Google Tasks', takeout],
  ])('%s gives valid tasks or a FileError', (_name, textArbitrary) => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        catchFileError(() => {
          for (const entry of parseText(text, { dateOrder: 'dayFirst' }).entries) {
            expect(
              taskSchema.safeParse(prepareTask(entry, IMPORT_TODAY).task).error,
            ).toBeUndefined();
          }
        });
      }),
      { numRuns: 150 },
    );
  });
});
