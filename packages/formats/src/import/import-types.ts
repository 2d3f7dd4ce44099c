import type { CalendarDate, Language, Task, TaskFields } from '@tickover/domain';

import type { DateOrder } from '../file-error';

export type ImportFormat =
  'tickover' | 'spreadsheet' | 'todoist' | 'ticktick' | 'outlook' | 'googleTasks' | 'icalendar';

export interface ImportOptions {
  fileName: string;
  text: string;
  /** The date of undated tasks, and the origin of relative dates such as `in 5 days`. */
  today: CalendarDate;
  /** The IANA time zone in which an instant becomes a date. */
  timeZone: string;
  /** The user's answer to an `ambiguousDateOrder` error. */
  dateOrder?: DateOrder;
  /** The language of the labels that are added to notes. English by default. */
  language?: Language;
}

/** Content that is left out of the import. */
const SKIP_CODES = [
  'alreadyInList',
  'untitled',
  'deleted',
  'abandoned',
  'seriesEnded',
  'section',
  'notTask',
  'ignoredColumn',
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

/** A value that has no field of its own, and is appended to the task's notes. */
export type NoteCode =
  | 'time'
  | 'tags'
  | 'deadline'
  | 'location'
  | 'link'
  | 'repeatApproximated'
  | 'repeatUnsupported'
  | 'invalidDate'
  | 'invalidPriority'
  | 'invalidStatus'
  | 'extraCells'
  | 'groupOverflow';

export type WarningCode =
  | SkipCode
  | NoteCode
  | 'undated'
  | 'yearAssumed'
  | 'subtask'
  | 'descriptionOverflow'
  | 'notesTruncated';

export function isSkipCode(code: WarningCode): code is SkipCode {
  return SKIP_CODES.some((skipCode) => skipCode === code);
}

export interface ImportWarning {
  code: WarningCode;
  /** From 1. The row that a spreadsheet shows, or the record's position in JSON and iCalendar. */
  rowNumber: number;
  /** The value concerned, or else the task's title. May be empty. */
  value: string;
}

export interface ImportedTask
  extends Omit<TaskFields, 'groupId'>, Pick<Task, 'done' | 'completedAt'> {
  groupName: string | null;
}

export interface ImportEntry {
  /** Derived from the record as written in the file, so it is the same in every import. */
  taskId: string;
  rowNumber: number;
  isUndated: boolean;
  task: ImportedTask;
}

export interface ImportResult {
  format: ImportFormat;
  tasks: ImportedTask[];
  /** `tasks`, each with its origin in the file. */
  entries: ImportEntry[];
  warnings: ImportWarning[];
}
