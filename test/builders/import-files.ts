import {
  FileError,
  type ImportedTask,
  type ImportOptions,
  type ImportResult,
  parseImportFile,
} from '@tickover/formats';

/** A Tuesday. */
export const IMPORT_TODAY = '2027-01-12';

export function parseText(text: string, options: Partial<ImportOptions> = {}): ImportResult {
  return parseImportFile({
    fileName: 'tasks.csv',
    text,
    today: IMPORT_TODAY,
    timeZone: 'Europe/Berlin',
    ...options,
  });
}

export function parseFirstTask(text: string, options?: Partial<ImportOptions>): ImportedTask {
  return parseText(text, options).tasks[0];
}

/** Returns the `FileError` that `operation` throws, or null when it throws nothing. */
export function catchFileError(operation: () => unknown): FileError | null {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof FileError) return error;
    throw error;
  }
}
