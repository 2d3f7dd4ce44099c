import { countJsonValues, MAX_TASK_COUNT } from '@tickover/domain';
import CRC32 from 'crc-32';
import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import { hasBackupSignature } from '../backup/backup-file';
import { FileError } from '../file-error';
import {
  assertFileSize,
  BYTE_ORDER_MARK,
  createNotUtf8Error,
  MAX_IMPORT_MEGABYTES,
} from '../file-text';
import { convertRecord } from './convert-record';
import type { ImportEntry, ImportOptions, ImportResult } from './import-types';
import { createTooManyTasksError, readTable } from './read-table';
import { readGoogleTasks } from './readers/google-tasks';
import { readIcalendar } from './readers/icalendar';
import { readSpreadsheet } from './readers/spreadsheet';
import { countSpreadsheetColumns } from './readers/spreadsheet-columns';
import { readTickTick, TICKTICK_COLUMNS } from './readers/ticktick';
import { readTodoist, TODOIST_COLUMNS } from './readers/todoist';
import type { SourceFile, SourceRecord } from './source-record';
import { assertValueCount } from './value-limit';

// Part of the stored format: a change would let files that were imported before be added again.
const IMPORT_NAMESPACE = parseUuid('b3f0a7c4-6d1e-4f58-8c29-5e7a9d04b1c6');
const REPLACEMENT_CHARACTER = '\uFFFD';
/** Markdown around a list that was copied from a chat or a web page. */
const CODE_FENCE = /^\uFEFF?```\w*\n([^]*)\n```\n*$/;
const JSON_START = /^(?:\{\s*["}]|\[\s*[[{"\]])/;

const VENDOR_TABLES = [
  { requiredColumns: TODOIST_COLUMNS, read: readTodoist },
  { requiredColumns: TICKTICK_COLUMNS, read: readTickTick },
];

function findVendorTable(columnNames: readonly string[]): (typeof VENDOR_TABLES)[0] | undefined {
  return VENDOR_TABLES.find(({ requiredColumns }) =>
    requiredColumns.every((name) => columnNames.includes(name)),
  );
}

function readCsv(text: string, options: ImportOptions): SourceFile | null {
  // A lenient decoder leaves this character for each invalid byte. A byte-order mark shows that the
  // file was UTF-8, and that the character is content.
  if (text.includes(REPLACEMENT_CHARACTER) && !text.startsWith(BYTE_ORDER_MARK)) {
    throw createNotUtf8Error();
  }
  const table = readTable(text, (columnNames) =>
    findVendorTable(columnNames) ? columnNames.length : countSpreadsheetColumns(columnNames),
  );
  return table && (findVendorTable(table.columnNames)?.read ?? readSpreadsheet)(table, options);
}

function parseJson(text: string): unknown {
  assertValueCount(countJsonValues(text));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('malformedJson', `JSON file is incomplete or invalid: ${error}`);
  }
}

function readSourceFile(options: ImportOptions): SourceFile | null {
  assertFileSize(options.text.length, MAX_IMPORT_MEGABYTES);
  if (options.text.includes('\0')) throw createNotUtf8Error();
  const text = options.text.replace(/\r\n/g, '\n').replace(CODE_FENCE, '$1');
  // `trim` also removes a byte-order mark.
  const content = text.trim();
  if (content === '') throw new FileError('emptyFile', 'file is empty');
  if (hasBackupSignature(content)) {
    throw new FileError('unexpectedBackup', 'file is a Tickover backup; restore it instead');
  }
  if (JSON_START.test(content)) return readGoogleTasks(parseJson(content), options);
  if (/^BEGIN:VCALENDAR/i.test(content)) return readIcalendar(content, options);
  return readCsv(text, options);
}

/**
 * Returns a function that derives a task ID from a record as written, and from the number of equal
 * records before it. The ID does not depend on the day, time zone or language of the import.
 */
function createTaskIdFactory(): (record: SourceRecord) => string {
  const keyCounts = new Map<string, number>();
  return ({ title, groupName = '', dueText = '', notes = '' }) => {
    // JSON escapes the unpaired surrogates that the UUID function cannot encode.
    const key = JSON.stringify([title, groupName, dueText, CRC32.str(notes)]);
    const keyCount = (keyCounts.get(key) ?? 0) + 1;
    keyCounts.set(key, keyCount);
    return createUuidV5(key + keyCount, IMPORT_NAMESPACE);
  };
}

/** Recognises the format from `text`. Throws `FileError` when the file cannot be imported. */
export function parseImportFile(options: ImportOptions): ImportResult {
  const source = readSourceFile(options);
  if (!source) {
    throw new FileError(
      'unknownFormat',
      'file is not a task list: it is not a known export, and has no description column in a header row',
    );
  }
  const { format, records, warnings = [] } = source;
  if (records.filter((record) => !record.skipCode).length > MAX_TASK_COUNT) {
    throw createTooManyTasksError();
  }

  const createTaskId = createTaskIdFactory();
  const entries: ImportEntry[] = [];
  for (const record of records) {
    const { task, warnings: recordWarnings } = convertRecord(record, options);
    warnings.push(...recordWarnings);
    if (!task) continue;
    const { rowNumber, due } = record;
    entries.push({ taskId: createTaskId(record), rowNumber, isUndated: !due, task });
  }
  if (records.every(({ skipCode }) => skipCode === 'notTask')) {
    throw new FileError('noTasks', `${format} file has no tasks`);
  }
  return { format, tasks: entries.map(({ task }) => task), entries, warnings };
}
