import {
  groupNameSchema,
  normalizeRecurrenceRule,
  removeUnstorableCharacters,
  type Schedule,
  taskFieldsSchema,
} from '@tickover/domain';
import type { z } from 'zod';

import type { DraftFields } from './task-draft';

export const submittedFieldsSchema = taskFieldsSchema.extend({
  groupName: groupNameSchema.optional(),
});

export type SubmittedFields = z.output<typeof submittedFieldsSchema>;

/** The fields of a unit have a meaning only together, so they are written together. */
const FIELD_UNITS: (keyof SubmittedFields)[][] = [
  ['description'],
  ['priority'],
  ['dueDate'],
  ['notes'],
  ['groupId', 'groupName'],
  [
    'recurrence',
    'recurrenceDays',
    'recurrenceAnchorDay',
    'recurrenceWeekdays',
    'recurrenceFromCompletion',
    'recurrenceEndDate',
  ],
];

/** Options that do not apply are reset. Text that is not a whole number of days becomes 0. */
export function getDraftSchedule(fields: DraftFields): Schedule {
  const recurrenceDays = /^\d+$/.test(fields.recurrenceDays.trim())
    ? Number(fields.recurrenceDays)
    : 0;
  return { ...normalizeRecurrenceRule({ ...fields, recurrenceDays }), dueDate: fields.dueDate };
}

/** The result is not validated yet. */
export function convertDraftFields(fields: DraftFields): z.input<typeof submittedFieldsSchema> {
  return {
    ...getDraftSchedule(fields),
    description: removeUnstorableCharacters(fields.description),
    priority: fields.priority,
    groupId: fields.groupId,
    groupName: fields.groupName ?? undefined,
    notes: removeUnstorableCharacters(fields.notes),
  };
}

/** Returns the fields of `fields` that belong to a unit that differs from `baseline`. */
export function getChangedFields(
  baseline: SubmittedFields,
  fields: SubmittedFields,
): Partial<SubmittedFields> {
  const changedNames = FIELD_UNITS.filter((unit) =>
    unit.some((name) => JSON.stringify(baseline[name]) !== JSON.stringify(fields[name])),
  ).flat();
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
