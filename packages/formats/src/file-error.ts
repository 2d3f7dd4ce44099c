import type { CalendarDate } from '@tickover/domain';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type FileErrorCode =
  | 'fileTooLarge'
  | 'notUtf8'
  | 'emptyFile'
  | 'unknownFormat'
  | 'noTasks'
  | 'tooManyTasks'
  | 'tooManyValues'
  | 'malformedCsv'
  | 'malformedJson'
  | 'malformedCalendar'
  | 'ambiguousDateOrder'
  | 'unexpectedBackup'
  | 'notBackup'
  | 'backupTruncated'
  | 'backupAltered'
  | 'backupNewerVersion';

export interface FileErrorDetails {
  rowNumber?: number;
  /** The text that caused the error. */
  value?: string;
  /** Megabytes for `fileTooLarge`, a count for `tooManyTasks` and `tooManyValues`. */
  limit?: number;
  /** For `ambiguousDateOrder`: the date that `value` means in each order. */
  candidateDates?: Record<DateOrder, CalendarDate>;
}

/** A refusal of a whole file. The app translates `code` and `details`; `message` is for logs. */
export class FileError extends Error {
  readonly code: FileErrorCode;
  readonly details: FileErrorDetails;

  constructor(code: FileErrorCode, message: string, details: FileErrorDetails = {}) {
    super(message);
    this.name = 'FileError';
    this.code = code;
    this.details = details;
  }
}
