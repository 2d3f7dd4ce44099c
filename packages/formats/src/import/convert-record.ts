import {
  DEFAULT_PRIORITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_DUE_DATE,
  removeUnstorableCharacters,
} from '@tickover/domain';

import type {
  ImportedTask,
  ImportOptions,
  ImportWarning,
  NoteCode,
  WarningCode,
} from './import-types';
import { formatNoteLine } from './note-labels';
import { joinNonEmpty, type SourceRecord } from './source-record';
import { getInstant } from './values/date-value';
import { convertRepeatPattern, NO_RECURRENCE } from './values/repeat-pattern';

/** Splits after `maxLength` code points, which is how the task schema measures text. */
function splitText(text: string, maxLength: number): [head: string, overflow: string] {
  if (text.length <= maxLength) return [text, ''];
  const head = Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
  return [head, text.slice(head.length)];
}

function cleanText(text = ''): string {
  return removeUnstorableCharacters(text).trim();
}

// Purge selects by `completedAt`, so a done task with no completion date takes its due date, or
// today when that is earlier.
function getCompletedAt(record: SourceRecord, { today, timeZone }: ImportOptions): string {
  const date = record.due && record.due.date < today ? record.due.date : today;
  const instant = getInstant(record.completion ?? { date }, timeZone);
  return new Date(Math.max(instant, Date.parse(MIN_DUE_DATE))).toISOString();
}

/** Returns a task that is within every field's limit, or null for a record that is skipped. */
export function convertRecord(
  record: SourceRecord,
  options: ImportOptions,
): { task: ImportedTask | null; warnings: ImportWarning[] } {
  const { rowNumber, due, repeat, dueText = '', repeatText = '', isDone = false } = record;
  const title = cleanText(record.title);
  const skipCode = record.skipCode ?? (title === '' ? 'untitled' : undefined);
  if (skipCode) return { task: null, warnings: [{ code: skipCode, rowNumber, value: title }] };

  const dueDate = due?.date ?? options.today;
  const conversion = repeat ? convertRepeatPattern(repeat, dueDate) : null;
  const [description, titleOverflow] = splitText(title, MAX_DESCRIPTION_LENGTH);
  const fullGroupName = cleanText(record.groupName);
  const [groupName, groupOverflow] = splitText(fullGroupName, MAX_GROUP_NAME_LENGTH);

  const noteValues: SourceRecord['noteValues'] = {
    ...record.noteValues,
    time: record.noteValues?.time || due?.time,
    invalidDate: due ? '' : dueText,
    repeatUnsupported: conversion ? '' : repeatText,
    repeatApproximated: conversion?.isExact === false ? repeatText : '',
    groupOverflow: groupOverflow && fullGroupName,
  };
  const noteEntries = (Object.entries(noteValues) as [NoteCode, string][]).filter(
    ([, value]) => value,
  );
  const noteLines = noteEntries.map(([code, value]) =>
    formatNoteLine(code, value, options.language ?? 'en'),
  );
  const [notes, notesOverflow] = splitText(
    removeUnstorableCharacters(
      joinNonEmpty([titleOverflow, record.notes, noteLines.join('\n')], '\n\n'),
    ),
    MAX_NOTES_LENGTH,
  );

  const otherValues: [WarningCode, string | false | undefined][] = [
    ['undated', !due && dueText === '' && description],
    ['yearAssumed', due?.isYearAssumed && dueText],
    ['subtask', record.isSubtask && description],
    ['descriptionOverflow', titleOverflow && description],
    ['notesTruncated', notesOverflow && description],
  ];
  return {
    task: {
      description: description.trimEnd(),
      priority: record.priority ?? DEFAULT_PRIORITY,
      dueDate,
      groupName: groupName.trimEnd() || null,
      ...(conversion?.rule ?? NO_RECURRENCE),
      notes,
      done: isDone,
      completedAt: isDone ? getCompletedAt(record, options) : null,
    },
    warnings: [...noteEntries, ...otherValues].flatMap(([code, value]) =>
      value ? { code, rowNumber, value } : [],
    ),
  };
}
