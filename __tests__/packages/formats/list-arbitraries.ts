import {
  addCalendarDays,
  type ListSnapshot,
  normalizeGroupName,
  normalizeRecurrenceRule,
  RECURRENCES,
  removeUnstorableCharacters,
} from '@tickover/domain';
import fc from 'fast-check';

import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';

const csvSyntax = fc.constantFrom(
  ...'=+-@\t\r\n",;| \'',
  'none',
  'Total',
  '4501',
  '\uFFFD',
  '\uFEFF',
);
const text = fc
  .string({ unit: fc.oneof(csvSyntax, fc.string({ unit: 'binary', maxLength: 2 })), maxLength: 7 })
  .map(removeUnstorableCharacters);
const name = text.map((value) => value.trim()).filter((value) => value !== '');
const date = fc.integer({ min: 0, max: 400_000 }).map((day) => addCalendarDays('1900-01-01', day));
const datetime = fc.integer({ min: 0, max: 4e12 }).map((stamp) => new Date(stamp).toISOString());

const rule = fc
  .record({
    recurrence: fc.constantFrom(...RECURRENCES),
    recurrenceDays: fc.integer({ min: 1, max: 365 }),
    recurrenceAnchorDay: fc.option(fc.integer({ min: 29, max: 31 })),
    recurrenceWeekdays: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
    recurrenceFromCompletion: fc.boolean(),
    recurrenceEndDate: fc.option(date),
  })
  .map(normalizeRecurrenceRule);

const taskParts = fc.record({
  fields: fc.record({
    description: name,
    priority: fc.integer({ min: 1, max: 5 }),
    dueDate: date,
    notes: text,
    completedAt: fc.option(datetime, { freq: 2 }),
    updatedAt: datetime,
    seriesId: fc.option(fc.uuid()),
    fieldUpdatedAt: fc.record({ notes: fc.nat(), done: fc.nat() }, { requiredKeys: [] }),
  }),
  rule,
  groupIndex: fc.nat(4),
});

/** Lists whose text is rich in CSV syntax, formula prefixes and Unicode. */
export const snapshotArbitrary: fc.Arbitrary<ListSnapshot> = fc
  .tuple(
    fc.uniqueArray(name, { selector: normalizeGroupName, maxLength: 4 }),
    fc.array(taskParts, { minLength: 1, maxLength: 8 }),
  )
  .map(([groupNames, allParts]) => {
    const groups = groupNames.map((groupName, colorIndex) =>
      buildGroup({ name: groupName, colorIndex }),
    );
    const tasks = allParts.map((parts) =>
      buildTask({
        ...parts.fields,
        ...parts.rule,
        done: parts.fields.completedAt !== null,
        groupId: groups[parts.groupIndex]?.id ?? null,
      }),
    );
    return buildSnapshot(tasks, groups);
  });
