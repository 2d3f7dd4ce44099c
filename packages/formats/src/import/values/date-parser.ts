import { addCalendarDays, type CalendarDate, foldText } from '@tickover/domain';

import { type DateOrder, FileError } from '../../file-error';
import type { ImportOptions } from '../import-types';
import { type DateValue, formatTime, parseIsoDate } from './date-value';
import { splitWords, WEEKDAY_NUMBERS } from './vocabulary';
import { parseWordedDate, resolveDate } from './worded-date';

/** Returns null for text that is not a date. Throws `FileError` when its order is ambiguous. */
export type DateParser = (text: string, rowNumber: number) => DateValue | null;

/** Longer text is neither a date nor a recurrence, and is never given to a regular expression. */
export const MAX_PHRASE_LENGTH = 120;

const TIME =
  /\b(\d{1,2})(?::(\d\d)(?::\d\d(?:\.\d+)?)?\s?(?:([ap])\.?m\b\.?)?|\s?([ap])\.?m\b\.?|h(\d\d)?\b)/;
const YEAR_FIRST_DATE = /^(\d{4})(?: (\d{1,2}) (\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST_DATE = /^(\d{1,2}) (\d{1,2})(?: (\d{4}|\d\d))?$/;
// A spreadsheet writes a date cell with no date format as days since its epoch: 1982 to 2064 here.
const SERIAL_DATE = /^([3-5]\d{4})(?: 0+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const MAX_MONTH = 12;

/** Separates the time of day from folded text. */
export function extractTime(foldedText: string): { remainder: string; time?: string } {
  const match = TIME.exec(foldedText);
  if (!match) return { remainder: foldedText };
  const meridiem = match[3] ?? match[4];
  const writtenHour = Number(match[1]);
  const hour = meridiem ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0) : writtenHour;
  const minute = Number(match[2] ?? match[5] ?? 0);
  if (hour > 23 || minute > 59) return { remainder: foldedText };
  return { remainder: foldedText.replace(TIME, ' '), time: formatTime(hour, minute) };
}

function splitDateText(text: string): { words: string[]; digits: string; time?: string } {
  const { remainder, time } = extractTime(text.length > MAX_PHRASE_LENGTH ? '' : foldText(text));
  const words = splitWords(remainder);
  return { words, time, digits: words.filter((word) => !WEEKDAY_NUMBERS.has(word)).join(' ') };
}

/** Returns the only order in which two leading numbers can be a day and a month. */
function getForcedOrder(firstNumber: number, secondNumber: number): DateOrder | undefined {
  if (firstNumber > MAX_MONTH === secondNumber > MAX_MONTH) return undefined;
  return firstNumber > MAX_MONTH ? 'dayFirst' : 'monthFirst';
}

function parseInOrder(
  match: RegExpExecArray,
  order: DateOrder,
  today: CalendarDate,
): DateValue | null {
  const [day, month] = order === 'dayFirst' ? [match[1], match[2]] : [match[2], match[1]];
  return resolveDate({ yearText: match[3], month: Number(month), day: Number(day) }, today);
}

/** Returns undefined when no date shows the order, or when dates show both orders. */
function inferDateOrder(dateTexts: readonly string[], today: CalendarDate): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const text of new Set(dateTexts)) {
    const match = YEAR_LAST_DATE.exec(splitDateText(text).digits);
    const order = match && getForcedOrder(Number(match[1]), Number(match[2]));
    if (order && parseInOrder(match, order, today)) orders.add(order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** `dateTexts` holds every date of the file, from which the day and month order is inferred. */
export function createDateParser(
  dateTexts: readonly string[],
  { today, timeZone, dateOrder }: ImportOptions,
): DateParser {
  let fileOrder = dateOrder;

  function parseYearLastDate(
    match: RegExpExecArray,
    value: string,
    rowNumber: number,
  ): DateValue | null {
    const dayFirst = parseInOrder(match, 'dayFirst', today);
    const monthFirst = parseInOrder(match, 'monthFirst', today);
    if (!dayFirst || !monthFirst || dayFirst.date === monthFirst.date)
      return dayFirst ?? monthFirst;

    fileOrder ??= inferDateOrder(dateTexts, today);
    if (fileOrder) return fileOrder === 'dayFirst' ? dayFirst : monthFirst;
    throw new FileError(
      'ambiguousDateOrder',
      `row ${rowNumber}: the day and month order of date "${value}" is ambiguous; set dateOrder to dayFirst or monthFirst`,
      {
        rowNumber,
        value,
        candidateDates: { dayFirst: dayFirst.date, monthFirst: monthFirst.date },
      },
    );
  }

  function parseTypedDate(text: string, rowNumber: number): DateValue | null {
    const { words, digits, time } = splitDateText(text);
    const yearFirst = YEAR_FIRST_DATE.exec(digits);
    const yearLast = YEAR_LAST_DATE.exec(digits);
    const serial = SERIAL_DATE.exec(digits);

    let value: DateValue | null;
    if (yearFirst) {
      const [yearText, month, day] = yearFirst.slice(1).filter(Boolean);
      value = resolveDate({ yearText, month: Number(month), day: Number(day) }, today);
    } else if (yearLast) value = parseYearLastDate(yearLast, text, rowNumber);
    else if (serial) value = { date: addCalendarDays(SERIAL_DATE_EPOCH, Number(serial[1])) };
    else value = parseWordedDate(words, today);
    return value && { ...value, time };
  }

  return (text, rowNumber) => {
    if (text === '') return null;
    const writtenValue = parseIsoDate(text, null);
    if (!writtenValue) return parseTypedDate(text, rowNumber);
    // Midnight with an offset stands for the date as written.
    return writtenValue.time ? parseIsoDate(text, timeZone) : writtenValue;
  };
}
