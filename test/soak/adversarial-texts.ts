/** Returns a text of about `length` characters. */
export type TextGenerator = (length: number) => string;

/** Repeats `unit` between `prefix` and `suffix`. */
function repeatUnit(unit: string, prefix = '', suffix = ''): TextGenerator {
  return (length) => prefix + unit.repeat(length / unit.length) + suffix;
}

function nestUnits(opening: string, closing: string, prefix = '', suffix = ''): TextGenerator {
  return (length) => {
    const depth = Math.floor(length / (opening.length + closing.length));
    return prefix + opening.repeat(depth) + closing.repeat(depth) + suffix;
  };
}

/** Each of these is one character or phrase that some parser treats specially. */
const RUN_UNITS = [
  ...[' ', '\n', 'a', '1', '"', "'", ',', ';', '.', '-', '/', ':', '#', '!', '(', '\\'],
  ...['e\u0301', '\u0301', '😀', '1 ', '1/', 'a ', 'a, ', '# ', 'p1 '],
  ...['every ', 'every 2 ', 'every mon, ', 'mon, ', 'tomorrow ', 'jan 1 ', 'in 1 ', 'until '],
  ...['1 High Street ', '1 rue ', 'Road, ', 'http://a', 'http://a)', 'BYDAY=MO;'],
];

/** The last character makes a pattern that is anchored at the end backtrack. */
export const PLAIN_TEXTS: Record<string, TextGenerator> = Object.fromEntries([
  ...RUN_UNITS.map((unit) => [`run of ${JSON.stringify(unit)}`, repeatUnit(unit, 'x', '~')]),
  ['spaces after "every"', repeatUnit(' ', 'every 2', '~')],
  ['spaces after a date', repeatUnit(' ', '1 jan', '~')],
  ['weekdays after "every"', repeatUnit('mon, ', 'x every ', '~')],
  ['words after a house number', repeatUnit('Abc ', '1 ', '~')],
  ['nested brackets', nestUnits('(', ')', 'http://a')],
]);

function quoteCell(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

function wrapTodo(lines: string): string {
  return `BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:a\n${lines}\nEND:VTODO\nEND:VCALENDAR`;
}

function createTableWriter(header: string, leadingCells: string): (text: string) => string {
  const cellCount = header.split(',').length - leadingCells.split(',').length;
  return (text) => `${header}\n${leadingCells}${`,${quoteCell(text)}`.repeat(cellCount)}`;
}

/** Each puts a text into every field that its format parses. */
export const FILE_WRITERS: Record<string, (text: string) => string> = {
  'the whole file': (text) => text,
  'a header cell': (text) => `Task,${quoteCell(text)}\na,b`,
  'spreadsheet cells': createTableWriter('Task,Due,Repeat,Done,Priority,Group,Notes', 'a'),
  'Todoist cells': createTableWriter('TYPE,CONTENT,DATE,DEADLINE,PRIORITY', 'task'),
  'TickTick cells': createTableWriter('Title,Due Date,Repeat,Timezone,List Name,Content', 'a'),
  'iCalendar values': (text) => wrapTodo(`DUE:${text}\nCATEGORIES:${text}\nDESCRIPTION:${text}`),
  'an iCalendar rule': (text) => wrapTodo(`DUE:20270112\nRRULE:FREQ=WEEKLY;${text}`),
  'Google Tasks fields': (text) =>
    JSON.stringify({ items: [{ title: text, items: [{ title: text, due: text, notes: text }] }] }),
};

const [TODO_START, TODO_END] = wrapTodo('DUE:20270112\n|').split('|');
const CALENDAR_START = 'BEGIN:VCALENDAR\n';
const CALENDAR_END = 'END:VCALENDAR';
const TAKEOUT_START = '{"kind":"tasks#taskLists","items":[{"items":[';
const TAKEOUT_END = '{}]}]}';
const SERIES_TODO = 'BEGIN:VTODO\nUID:a\nSUMMARY:a\nDUE:20270112\nRRULE:FREQ=DAILY\nEND:VTODO\n';
const OCCURRENCE_TODO = 'BEGIN:VTODO\nUID:a\nRECURRENCE-ID:20270112\nEND:VTODO\n';

/** Files whose size is in their structure, and not in one value. */
export const STRUCTURED_FILES: Record<string, TextGenerator> = {
  'CSV: one-letter rows': repeatUnit('a\n', 'Task\n'),
  'CSV: blank rows': repeatUnit('\n', 'Task\n', 'a'),
  'CSV: CRLF rows': repeatUnit('\r\n', 'Task\n', 'a'),
  'CSV: cells in one row': repeatUnit('a,', 'Task,Due\n'),
  'CSV: quoted cells in one row': repeatUnit('"a",', 'Task,Due\n'),
  'CSV: misplaced quotes': repeatUnit('"a', 'Task,Due\n'),
  'CSV: header cells': repeatUnit(',a', 'Task', '\na'),
  'CSV: header cells and rows': (length) =>
    repeatUnit(',a', 'TYPE,CONTENT,PRIORITY')(length / 2) +
    repeatUnit('\ntask,abcdefg')(length / 2),
  'CSV: Todoist comments': repeatUnit('note,abcdefghij,\n', 'TYPE,CONTENT,PRIORITY\ntask,a,1\n'),
  'JSON: nested arrays': nestUnits('[', ']'),
  'JSON: empty tasks': repeatUnit('{},', TAKEOUT_START, TAKEOUT_END),
  'JSON: invalid tasks': repeatUnit('1,', TAKEOUT_START, TAKEOUT_END),
  'JSON: long list name and tasks': (length) =>
    JSON.stringify({
      items: [
        {
          title: 'a'.repeat(length / 2),
          items: Array(Math.floor(length / 1200)).fill({ title: 'a'.repeat(500) }),
        },
      ],
    }),
  'iCalendar: nested components': nestUnits('BEGIN:A\n', 'END:A\n', CALENDAR_START, CALENDAR_END),
  'iCalendar: empty tasks': repeatUnit('BEGIN:VTODO\nEND:VTODO\n', CALENDAR_START, CALENDAR_END),
  'iCalendar: properties': repeatUnit('A:\n', TODO_START, TODO_END),
  'iCalendar: parameters': repeatUnit(';A=b', `${TODO_START}X`, `:a${TODO_END}`),
  'iCalendar: folded lines': repeatUnit('\n a', `${TODO_START}DESCRIPTION:`, TODO_END),
  'iCalendar: occurrence IDs': repeatUnit(
    'RECURRENCE-ID:\n',
    `${TODO_START}RRULE:FREQ=DAILY\n`,
    TODO_END,
  ),
  'iCalendar: series with one UID': repeatUnit(
    SERIES_TODO + OCCURRENCE_TODO,
    CALENDAR_START,
    CALENDAR_END,
  ),
};
