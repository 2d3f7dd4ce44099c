import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getOccurrenceAfter,
} from '@tickover/domain';
import ICAL from 'ical.js';

import { FileError } from '../../file-error';
import type { ImportOptions } from '../import-types';
import { limitListName, type SourceFile, type SourceRecord } from '../source-record';
import { assertValueCount, countCharacters } from '../value-limit';
import { type DateValue, parseIsoDate } from '../values/date-value';
import { convertRepeatPattern } from '../values/repeat-pattern';
import { parseRrule } from '../values/rrule';

// RFC 7265 (jCal), which `ICAL.parse` returns.
type Property = [name: string, parameters: object, type: string, ...values: unknown[]];
type Component = [name: string, properties: Property[], components: Component[]];

/** Indexed by the iCalendar priority, in which 0 means none. */
const PRIORITIES = [3, 1, 1, 2, 2, 3, 4, 4, 5, 5];

/** ical.js searches the rest of a line for each of its parameters, which is quadratic. */
const MAX_LINE_SEMICOLON_COUNT = 10_000;

function assertSemicolonCounts(text: string): void {
  const unfoldedLines = text.split(/\n(?![ \t])/);
  if (unfoldedLines.some((line) => countCharacters(line, ';') > MAX_LINE_SEMICOLON_COUNT)) {
    throw new Error(`a line has more than ${MAX_LINE_SEMICOLON_COUNT} semicolons`);
  }
}

/** ical.js rejects a keyword with space after it. Space before a folded line is content. */
function trimLineEnds(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map((line, index, lines) => (/^[ \t]+\S/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');
}

function parseCalendars(text: string): Component[] {
  assertValueCount(countCharacters(text, '\r\n;,'));
  try {
    const trimmedText = trimLineEnds(text);
    assertSemicolonCounts(trimmedText);
    const parsed = ICAL.parse(trimmedText);
    return (typeof parsed[0] === 'string' ? [parsed] : parsed) as Component[];
  } catch (error) {
    throw new FileError('malformedCalendar', `iCalendar file is incomplete or invalid: ${error}`);
  }
}

function getValues([, properties]: Component, propertyName: string): string[] {
  return properties
    .filter(([name]) => name === propertyName)
    .flatMap(([, , , ...values]) => values.map((value) => String(value).trim()));
}

function getValue(component: Component, propertyName: string): string {
  return getValues(component, propertyName)[0] ?? '';
}

/** Only the UTC form is converted: a value with a TZID keeps its own local date. */
function parseDate(text: string, timeZone: string): DateValue | null {
  // ical.js writes a date that lacks `VALUE=DATE` as a datetime with empty time fields.
  return parseIsoDate(text.replace(/T::$/, ''), timeZone);
}

function getRruleText([, properties]: Component): string {
  const property = properties.find(([name]) => name === 'rrule');
  if (!property) return '';
  const line = ICAL.stringify.property(property, ICAL.design.icalendar, true);
  // ical.js reads a trailing semicolon as one more part, with no name.
  return line.replace(/^RRULE:|;=undefined/g, '');
}

function readTodo(todo: Component, rowNumber: number, timeZone: string): SourceRecord {
  const status = getValue(todo, 'status').toUpperCase();
  const occurrenceText = getValue(todo, 'recurrence-id');
  const dueText = getValue(todo, 'due') || getValue(todo, 'dtstart') || occurrenceText;
  const due = parseDate(dueText, timeZone);
  const completion = parseDate(getValue(todo, 'completed'), timeZone);
  const repeatText = occurrenceText ? '' : getRruleText(todo);
  return {
    rowNumber,
    title: getValue(todo, 'summary'),
    skipCode: status === 'CANCELLED' ? 'abandoned' : undefined,
    notes: getValue(todo, 'description'),
    priority: PRIORITIES[Number(getValue(todo, 'priority'))],
    dueText,
    due,
    repeatText,
    repeat: parseRrule(repeatText, due?.date, timeZone),
    isDone: status ? status === 'COMPLETED' : completion !== null || occurrenceText !== '',
    completion,
    isSubtask: getValue(todo, 'related-to') !== '',
    noteValues: {
      tags: getValues(todo, 'categories').join(', '),
      location: getValue(todo, 'location'),
      link: getValue(todo, 'url'),
    },
  };
}

/** Moves a series past the occurrences that have a VTODO of their own or are excluded. */
function advanceSeries(
  record: SourceRecord,
  { start, occurrences }: { start: DateValue | null; occurrences: DateValue[] },
): SourceRecord {
  const { due, repeat } = record;
  const conversion = due && repeat && convertRepeatPattern(repeat, due.date);
  if (!conversion || occurrences.length === 0) return record;

  // An occurrence is identified by its start, which can be earlier than its due date.
  const dueOffsetDays = countDaysBetween((start ?? due).date, due.date);
  const passedDates = new Set(occurrences.map(({ date }) => addCalendarDays(date, dueOffsetDays)));
  let date: CalendarDate | null = due.date;
  while (date !== null && passedDates.has(date)) date = getOccurrenceAfter(conversion.rule, date);
  if (date === null) return { ...record, skipCode: 'seriesEnded' };
  return { ...record, due: { ...due, date }, repeat: { ...repeat, firstDate: due.date } };
}

function readCalendar(
  calendar: Component,
  firstRowNumber: number,
  timeZone: string,
): SourceRecord[] {
  const components = calendar[2].filter(([name]) => name !== 'vtimezone');
  const groupName = limitListName(getValue(calendar, 'x-wr-calname'));
  const occurrenceTextsByUid = new Map<string, string[]>();
  for (const component of components) {
    const uid = getValue(component, 'uid');
    const occurrenceTexts = occurrenceTextsByUid.get(uid) ?? [];
    occurrenceTexts.push(getValue(component, 'recurrence-id'));
    occurrenceTextsByUid.set(uid, occurrenceTexts);
  }

  return components.map((component, index): SourceRecord => {
    const rowNumber = firstRowNumber + index;
    if (component[0] !== 'vtodo') {
      return { rowNumber, title: getValue(component, 'summary'), skipCode: 'notTask' };
    }
    const record = { ...readTodo(component, rowNumber, timeZone), groupName };
    if (!record.repeat || record.isDone) return record;
    const uid = getValue(component, 'uid');
    const occurrences = getValues(component, 'exdate')
      .concat(occurrenceTextsByUid.get(uid) ?? [])
      .flatMap((text) => parseDate(text, timeZone) ?? []);
    // A UID has one series. Reading the occurrences again for each duplicate would be quadratic.
    occurrenceTextsByUid.delete(uid);
    const start = parseDate(getValue(component, 'dtstart'), timeZone);
    return advanceSeries(record, { start, occurrences });
  });
}

export function readIcalendar(text: string, { timeZone }: ImportOptions): SourceFile {
  let recordCount = 0;
  const records = parseCalendars(text).flatMap((calendar) => {
    const calendarRecords = readCalendar(calendar, recordCount + 1, timeZone);
    recordCount += calendarRecords.length;
    return calendarRecords;
  });
  return { format: 'icalendar', records };
}
