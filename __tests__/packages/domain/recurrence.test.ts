import { getCatchUpDate, getNextDueDate, listNextDueDates, type Task } from '@tickover/domain';

import { buildTask } from '@/test/builders/rows';

function getDateAfterTimelyCompletion(overrides: Partial<Task>): string | null {
  const task = buildTask(overrides);
  return getNextDueDate(task, task.dueDate);
}

describe('getNextDueDate', () => {
  test.each([
    ['daily', '2025-03-01', '2025-03-02'],
    ['weekly', '2025-03-01', '2025-03-08'],
    ['monthly', '2025-03-01', '2025-04-01'],
    ['quarterly', '2025-03-01', '2025-06-01'],
    ['semiannual', '2025-03-01', '2025-09-01'],
    ['yearly', '2025-03-01', '2026-03-01'],
  ] as const)('adds the %s interval to %s', (recurrence, dueDate, expected) => {
    expect(getDateAfterTimelyCompletion({ recurrence, dueDate })).toBe(expected);
  });

  test('adds recurrenceDays for everyNDays', () => {
    const task = buildTask({ recurrence: 'everyNDays', recurrenceDays: 10, dueDate: '2025-03-01' });

    expect(getNextDueDate(task, '2025-03-01')).toBe('2025-03-11');
  });

  test('returns null for a task that does not recur', () => {
    expect(getDateAfterTimelyCompletion({ recurrence: 'none' })).toBeNull();
  });

  test.each([
    ['monthly', '2025-01-31', '2025-02-28'],
    ['monthly', '2024-01-31', '2024-02-29'],
    ['monthly', '2026-01-30', '2026-02-28'],
    ['quarterly', '2025-11-30', '2026-02-28'],
    ['yearly', '2024-02-29', '2025-02-28'],
  ] as const)('clamps a %s task due %s to %s', (recurrence, dueDate, expected) => {
    expect(getDateAfterTimelyCompletion({ recurrence, dueDate })).toBe(expected);
  });

  test('does not return to the end of the month by default', () => {
    const task = buildTask({ recurrence: 'monthly', dueDate: '2025-02-28' });

    expect(getNextDueDate(task, '2025-02-28')).toBe('2025-03-28');
  });

  test.each([
    ['daily', '2022-09-24', '2022-09-25'],
    ['weekly', '2022-09-24', '2022-10-01'],
    ['weekly', '2025-10-21', '2025-10-28'],
    ['daily', '2025-11-02', '2025-11-03'],
  ] as const)('crosses a daylight-saving change: %s from %s', (recurrence, dueDate, expected) => {
    expect(getDateAfterTimelyCompletion({ recurrence, dueDate })).toBe(expected);
  });

  test('counts from the due date when the task is completed late', () => {
    const task = buildTask({ recurrence: 'daily', dueDate: '2025-05-05' });

    expect(getNextDueDate(task, '2025-05-08')).toBe('2025-05-06');
  });

  test('counts from the completion date with recurrenceFromCompletion', () => {
    const task = buildTask({
      recurrence: 'weekly',
      dueDate: '2025-05-05',
      recurrenceFromCompletion: true,
    });

    expect(getNextDueDate(task, '2025-05-08')).toBe('2025-05-15');
  });

  test('returns null past the maximum due date', () => {
    expect(getDateAfterTimelyCompletion({ recurrence: 'daily', dueDate: '2999-12-31' })).toBeNull();
  });

  test('treats an anchored task postponed into the next month as the earlier occurrence', () => {
    const task = buildTask({
      recurrence: 'monthly',
      dueDate: '2025-02-02',
      recurrenceAnchorDay: 31,
    });

    expect(getNextDueDate(task, '2025-02-02')).toBe('2025-02-28');
  });
});

describe('listNextDueDates', () => {
  test('returns to the anchor day after a shorter month', () => {
    const task = buildTask({
      recurrence: 'monthly',
      dueDate: '2025-01-31',
      recurrenceAnchorDay: 31,
    });

    expect(listNextDueDates(task, 3)).toEqual(['2025-02-28', '2025-03-31', '2025-04-30']);
  });

  test('returns to 29 February in a leap year', () => {
    const task = buildTask({
      recurrence: 'yearly',
      dueDate: '2024-02-29',
      recurrenceAnchorDay: 29,
    });

    expect(listNextDueDates(task, 4).at(-1)).toBe('2028-02-29');
  });

  test('follows the chosen weekdays', () => {
    const task = buildTask({
      recurrence: 'weekly',
      dueDate: '2027-01-12',
      recurrenceWeekdays: [1, 4],
    });

    expect(listNextDueDates(task, 3)).toEqual(['2027-01-14', '2027-01-18', '2027-01-21']);
  });

  test('includes the end date and stops after it', () => {
    const task = buildTask({
      recurrence: 'daily',
      dueDate: '2027-01-12',
      recurrenceEndDate: '2027-01-14',
    });

    expect(listNextDueDates(task, 3)).toEqual(['2027-01-13', '2027-01-14']);
  });
});

describe('getCatchUpDate', () => {
  test('returns the first occurrence from today', () => {
    const task = buildTask({ recurrence: 'weekly', dueDate: '2026-12-04' });

    expect(getCatchUpDate(task, '2027-01-12')).toBe('2027-01-15');
  });

  test('returns null when the rule ends before today', () => {
    const task = buildTask({
      recurrence: 'weekly',
      dueDate: '2026-12-04',
      recurrenceEndDate: '2027-01-01',
    });

    expect(getCatchUpDate(task, '2027-01-12')).toBeNull();
  });
});
