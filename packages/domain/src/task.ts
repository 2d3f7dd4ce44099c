import { z } from 'zod';

import type { CalendarDate } from './calendar-date';
import {
  datetimeSchema,
  dueDateSchema,
  groupIdSchema,
  ownerIdSchema,
  stampSchema,
  taskIdSchema,
  textSchema,
} from './field-schemas';
import { MAX_DESCRIPTION_LENGTH, MAX_NOTES_LENGTH, MAX_RECURRENCE_DAYS } from './limits';

export const RECURRENCES = [
  'none',
  'daily',
  'weekly',
  'monthly',
  'quarterly',
  'semiannual',
  'yearly',
  'everyNDays',
] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export const PRIORITIES = [1, 2, 3, 4, 5] as const;
export const DEFAULT_PRIORITY = 3;
export const MIN_ANCHOR_DAY = 29;

/** The fields that a user edits. */
export const taskFieldsSchema = z.object({
  description: textSchema.trim().min(1).max(MAX_DESCRIPTION_LENGTH),
  priority: z.int().min(1).max(PRIORITIES.length).default(DEFAULT_PRIORITY),
  dueDate: dueDateSchema,
  groupId: groupIdSchema.nullable().default(null),
  recurrence: z.enum(RECURRENCES).default('none'),
  recurrenceDays: z.int().min(1).max(MAX_RECURRENCE_DAYS).nullable().default(null),
  /** "Keep on day N": the day of the month that a monthly or longer rule returns to. */
  recurrenceAnchorDay: z.int().min(MIN_ANCHOR_DAY).max(31).nullable().default(null),
  /** The days of a weekly rule, 0 for Sunday to 6 for Saturday. */
  recurrenceWeekdays: z.array(z.int().min(0).max(6)).min(1).max(7).nullable().default(null),
  recurrenceFromCompletion: z.boolean().default(false),
  recurrenceEndDate: dueDateSchema.nullable().default(null),
  notes: textSchema.max(MAX_NOTES_LENGTH).default(''),
});

export const taskSchema = taskFieldsSchema
  .extend({
    id: taskIdSchema,
    ownerId: ownerIdSchema,
    /** The ID of the first task of a routine. Null on that first task. */
    seriesId: taskIdSchema.nullable().default(null),
    done: z.boolean().default(false),
    completedAt: datetimeSchema.nullable().default(null),
    createdAt: datetimeSchema,
    updatedAt: datetimeSchema,
    deleted: z.literal(false).default(false),
    fieldUpdatedAt: z
      .object({
        description: stampSchema,
        priority: stampSchema,
        dueDate: stampSchema,
        groupId: stampSchema,
        recurrence: stampSchema,
        notes: stampSchema,
        done: stampSchema,
      })
      .partial()
      .optional(),
  })
  .refine((task) => task.recurrence !== 'everyNDays' || task.recurrenceDays !== null, {
    path: ['recurrenceDays'],
    error: 'is required when recurrence is everyNDays',
  });

const taskTombstoneSchema = z.object({
  id: taskIdSchema,
  deleted: z.literal(true),
  updatedAt: datetimeSchema,
});

export const taskRowSchema = z.discriminatedUnion('deleted', [taskSchema, taskTombstoneSchema]);

export type TaskFields = z.output<typeof taskFieldsSchema>;
export type TaskFieldsInput = z.input<typeof taskFieldsSchema>;
export type Task = z.output<typeof taskSchema>;
export type TaskTombstone = z.output<typeof taskTombstoneSchema>;
export type TaskRow = Task | TaskTombstone;

export type TaskStatus = 'done' | 'overdue' | 'dueToday' | 'upcoming';

export function getTaskStatus(task: Task, today: CalendarDate): TaskStatus {
  if (task.done) return 'done';
  if (task.dueDate < today) return 'overdue';
  return task.dueDate === today ? 'dueToday' : 'upcoming';
}

/** Returns the ID that every task of a routine shares. */
export function getSeriesId(task: Task): string {
  return task.seriesId ?? task.id;
}

export function hasNotes(task: Pick<Task, 'notes'>): boolean {
  return /\S/.test(task.notes);
}
