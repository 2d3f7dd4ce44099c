import {
  emailSchema,
  groupRowSchema,
  groupSchema,
  passwordSchema,
  preferencesSchema,
  removeUnstorableCharacters,
  taskRowSchema,
  taskSchema,
  timeZoneSchema,
} from '@tickover/domain';

const UPDATED_AT = '2025-01-01T09:00:00.000Z';

const SPECIFICATION_TASK = {
  id: '5b0f6c1e-8a57-4f0e-9d3a-2c1b7e9a4d10',
  ownerId: null,
  description: 'Pay rent',
  priority: 1,
  dueDate: '2025-01-31',
  groupId: null,
  recurrence: 'monthly',
  recurrenceDays: null,
  notes: '',
  done: false,
  completedAt: null,
  createdAt: UPDATED_AT,
  updatedAt: UPDATED_AT,
  deleted: false,
};

function listInvalidFields(overrides: object): PropertyKey[] {
  const { error } = taskSchema.safeParse({ ...SPECIFICATION_TASK, ...overrides });
  return [...new Set(error?.issues.map((issue) => issue.path[0]))];
}

describe('taskSchema', () => {
  test('fills in the optional fields', () => {
    expect(taskSchema.parse(SPECIFICATION_TASK)).toEqual({
      ...SPECIFICATION_TASK,
      seriesId: null,
      recurrenceAnchorDay: null,
      recurrenceWeekdays: null,
      recurrenceFromCompletion: false,
      recurrenceEndDate: null,
    });
  });

  test('defaults priority to 3', () => {
    expect(taskSchema.parse({ ...SPECIFICATION_TASK, priority: undefined }).priority).toBe(3);
  });

  test('normalises a datetime with an offset to UTC', () => {
    const task = taskSchema.parse({
      ...SPECIFICATION_TASK,
      updatedAt: '2025-01-01T10:00:00+01:00',
    });

    expect(task.updatedAt).toBe(UPDATED_AT);
  });

  test.each([
    ['a description of 500 characters', { description: 'a'.repeat(500) }],
    ['notes of 20,000 characters', { notes: 'a'.repeat(20_000) }],
    ['the first due date', { dueDate: '1900-01-01' }],
    ['the last due date', { dueDate: '2999-12-31' }],
    ['29 February of a leap year', { dueDate: '2024-02-29' }],
    ['an interval of 365 days', { recurrence: 'everyNDays', recurrenceDays: 365 }],
    ['an emoji', { description: 'Buy 🍋' }],
  ])('accepts %s', (_name, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
  });

  test.each([
    ['description', 'only whitespace', '  '],
    ['description', '501 characters', 'a'.repeat(501)],
    ['description', 'NUL', 'a\0b'],
    ['notes', '20,001 characters', 'a'.repeat(20_001)],
    ['notes', 'an unpaired surrogate', '\uD83C'],
    ['priority', '0', 0],
    ['priority', '6', 6],
    ['priority', 'a fraction', 1.5],
    ['dueDate', 'a date before 1900', '1899-12-31'],
    ['dueDate', 'a date after 2999', '3000-01-01'],
    ['dueDate', '29 February of a common year', '2025-02-29'],
    ['recurrence', 'an unknown value', 'hourly'],
    ['recurrenceDays', '0', 0],
    ['recurrenceDays', '366', 366],
    ['recurrenceAnchorDay', '28', 28],
    ['recurrenceWeekdays', 'no weekday', []],
    ['id', 'a value that is not a UUID', 'task-1'],
    ['updatedAt', 'a value that is not a datetime', 'yesterday'],
  ])('rejects %s with %s', (field, _name, value) => {
    expect(listInvalidFields({ [field]: value })).toEqual([field]);
  });

  test('requires recurrenceDays for everyNDays', () => {
    expect(listInvalidFields({ recurrence: 'everyNDays' })).toEqual(['recurrenceDays']);
  });
});

describe('row schemas', () => {
  test('drop the content of a task tombstone', () => {
    expect(taskRowSchema.parse({ ...SPECIFICATION_TASK, deleted: true })).toEqual({
      id: SPECIFICATION_TASK.id,
      deleted: true,
      updatedAt: UPDATED_AT,
    });
  });

  test('read a group with only the required fields as a live row', () => {
    const group = groupRowSchema.parse({ id: 'home', name: ' Home ', updatedAt: UPDATED_AT });

    expect(group).toMatchObject({ name: 'Home', colorIndex: 0, deleted: false });
  });
});

test.each([
  [0, false],
  [40, true],
  [41, false],
])('groupSchema with a name of %i characters has success %s', (length, expected) => {
  const group = { id: 'home', name: 'a'.repeat(length), updatedAt: UPDATED_AT };

  expect(groupSchema.safeParse(group).success).toBe(expected);
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('passwordSchema with %i characters has success %s', (length, expected) => {
  expect(passwordSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('emailSchema removes capitals and surrounding spaces', () => {
  expect(emailSchema.parse('  User@Example.COM ')).toBe('user@example.com');
});

test('timeZoneSchema rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Europe/Nowhere').success).toBe(false);
});

test('preferencesSchema has the documented defaults', () => {
  expect(preferencesSchema.parse({})).toMatchObject({
    hideDone: false,
    groupFilter: null,
    sortKey: 'default',
    reminderTime: '09:00',
  });
});

test('removeUnstorableCharacters keeps surrogate pairs', () => {
  expect(removeUnstorableCharacters('a\0🍋\uD83Cb')).toBe('a🍋b');
});
