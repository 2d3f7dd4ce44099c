import {
  type CalendarDate,
  formatStamp,
  MAX_DUE_DATE,
  MIN_DUE_DATE,
  normalizeRecurrenceRule,
  type RecurrenceRule,
  RECURRENCES,
  type Task,
} from '@tickover/domain';
import fc from 'fast-check';

import { buildTask } from './rows';

export const ARBITRARY_GROUP_IDS = ['group-a', 'group-b', 'group-c'];

export function createDateArbitrary(
  firstDate = MIN_DUE_DATE,
  lastDate = MAX_DUE_DATE,
): fc.Arbitrary<CalendarDate> {
  return fc
    .date({ min: new Date(firstDate), max: new Date(lastDate), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

export function createRuleArbitrary(
  endDates: fc.Arbitrary<CalendarDate>,
): fc.Arbitrary<RecurrenceRule> {
  return fc
    .record({
      recurrence: fc.constantFrom(...RECURRENCES),
      recurrenceDays: fc.integer({ min: 1, max: 365 }),
      recurrenceAnchorDay: fc.constantFrom(null, null, 29, 30, 31),
      recurrenceWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      recurrenceFromCompletion: fc.boolean(),
      recurrenceEndDate: fc.option(endDates, { freq: 2 }),
    })
    .map(normalizeRecurrenceRule);
}

/** The value ranges are small, so that tasks often tie on a sort field. */
export const taskArbitrary: fc.Arbitrary<Task> = fc
  .record({
    description: fc.constantFrom('apple', 'Apple', 'Éclair', 'task 2', 'Task 10', 'Zoo'),
    priority: fc.integer({ min: 1, max: 5 }),
    dueDate: createDateArbitrary('2027-01-10', '2027-01-15'),
    groupId: fc.constantFrom(null, 'unknown-group', ...ARBITRARY_GROUP_IDS),
    done: fc.boolean(),
    createdAt: fc.nat(2).map(formatStamp),
  })
  .map(buildTask);
