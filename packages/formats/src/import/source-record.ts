import { MAX_DESCRIPTION_LENGTH } from '@tickover/domain';

import type { ImportFormat, ImportWarning, NoteCode, SkipCode } from './import-types';
import type { DateValue } from './values/date-value';
import type { RepeatPattern } from './values/repeat-pattern';

/** A record of any format, before the limits of a task's fields are applied. */
export interface SourceRecord {
  rowNumber: number;
  title: string;
  skipCode?: SkipCode;
  notes?: string;
  groupName?: string;
  priority?: number;
  /** The due date as written; empty or absent when the record has none. */
  dueText?: string;
  /** Null or absent when `dueText` is empty or unreadable. */
  due?: DateValue | null;
  /** The recurrence as written; empty or absent when the record has none. */
  repeatText?: string;
  /** Null or absent when `repeatText` is empty or unreadable. */
  repeat?: RepeatPattern | null;
  isDone?: boolean;
  completion?: DateValue | null;
  isSubtask?: boolean;
  /** Empty values are ignored. */
  noteValues?: Partial<Record<NoteCode, string>>;
}

export interface SourceFile {
  format: ImportFormat;
  records: SourceRecord[];
  /** Warnings that belong to no record. */
  warnings?: ImportWarning[];
}

export function joinNonEmpty(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** A list's name is copied to each of its tasks, which multiplies its size. */
export function limitListName(name: string): string {
  return name.slice(0, MAX_DESCRIPTION_LENGTH);
}
