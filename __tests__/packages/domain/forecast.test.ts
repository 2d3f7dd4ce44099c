import {
  addCalendarMonths,
  type CalendarDate,
  completeTask,
  forecastMonth,
  getCompletionRows,
  hasForecastOn,
  listForecastTasks,
  listMonthDates,
  type ListSnapshot,
  reopenTask,
  selectRoutines,
  setDayOfMonth,
  summarizeMonth,
  type Task,
} from '@tickover/domain';
import fc from 'fast-check';

import { createDateArbitrary, createRuleArbitrary } from '@/test/builders/arbitraries';
import { buildSnapshot, buildTask } from '@/test/builders/rows';

const NOW = Date.parse('2027-01-12T08:00:00Z');
const NO_FILTER = { hideDone: false, groupId: null };

function listForecastDates(tasks: Task[], month: CalendarDate): CalendarDate[] {
  const forecast = forecastMonth(selectRoutines(buildSnapshot(tasks), null), month);
  return listMonthDates(month).filter((date) => hasForecastOn(forecast, date));
}

function completeOnDueDate(snapshot: ListSnapshot, task: Task): ReturnType<typeof completeTask> {
  return completeTask(snapshot, task, { now: NOW, today: task.dueDate });
}

function listSuccessorDates(task: Task, lastDate: CalendarDate): CalendarDate[] {
  const snapshot = buildSnapshot([task]);
  const dueDates: CalendarDate[] = [];
  let { successor } = completeOnDueDate(snapshot, task);
  while (successor && successor.dueDate <= lastDate) {
    dueDates.push(successor.dueDate);
    ({ successor } = completeOnDueDate(snapshot, successor));
  }
  return dueDates;
}

describe('forecastMonth', () => {
  test('equals the due dates that repeated completion on the due date produces', () => {
    const dates = createDateArbitrary('2023-01-01', '2025-12-31');
    const monthEndDates = fc
      .tuple(dates, fc.integer({ min: 28, max: 31 }))
      .map(([date, dayOfMonth]) => setDayOfMonth(date, dayOfMonth));
    const rules = createRuleArbitrary(createDateArbitrary('2023-01-01', '2029-12-31'));

    fc.assert(
      fc.property(fc.oneof(dates, monthEndDates), rules, (dueDate, rule) => {
        const task = buildTask({ ...rule, dueDate });
        const monthCount = rule.recurrence === 'daily' ? 4 : 52;
        const months = Array.from({ length: monthCount }, (_, index) =>
          addCalendarMonths(dueDate, index - 1),
        );
        const lastDate = setDayOfMonth(months[monthCount - 1], 31);

        expect(months.flatMap((month) => listForecastDates([task], month))).toEqual(
          listSuccessorDates(task, lastDate),
        );
      }),
      { numRuns: 200 },
    );
  });

  test('starts after the due date', () => {
    const task = buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' });

    expect(listForecastDates([task], '2027-01-01')).toEqual(['2027-01-19', '2027-01-26']);
  });

  test('reaches the last month from the first due date', () => {
    const task = buildTask({ recurrence: 'monthly', dueDate: '1900-01-31' });

    expect(listForecastDates([task], '2999-12-01')).toEqual(['2999-12-28']);
  });

  test('lists only the routines that recur on a date', () => {
    const daily = buildTask({ recurrence: 'daily', dueDate: '2027-01-12' });
    const weekly = buildTask({ recurrence: 'weekly', dueDate: '2027-01-12' });

    const forecast = forecastMonth([daily, weekly], '2027-01-01');

    expect(listForecastTasks(forecast, '2027-01-18')).toEqual([daily]);
    expect(listForecastTasks(forecast, '2027-01-19')).toEqual([daily, weekly]);
  });
});

describe('selectRoutines', () => {
  test('omits done tasks and tasks that do not recur', () => {
    const snapshot = buildSnapshot([buildTask({ recurrence: 'daily', done: true }), buildTask()]);

    expect(selectRoutines(snapshot, null)).toEqual([]);
  });

  test('follows the group filter', () => {
    const homeTask = buildTask({ recurrence: 'daily', groupId: 'home' });
    const snapshot = buildSnapshot([homeTask, buildTask({ recurrence: 'daily' })]);

    expect(selectRoutines(snapshot, 'home')).toEqual([homeTask]);
  });

  test('omits a reopened task whose successor exists', () => {
    const task = buildTask({ recurrence: 'weekly' });
    const completion = completeOnDueDate(buildSnapshot([task]), task);
    const snapshot = buildSnapshot(getCompletionRows([completion])).applyChanges({
      tasks: [reopenTask(completion.task, NOW)],
    });

    expect(selectRoutines(snapshot, null)).toEqual([completion.successor]);
  });
});

describe('summarizeMonth', () => {
  const snapshot = buildSnapshot([
    buildTask({ dueDate: '2026-12-31' }),
    buildTask({ dueDate: '2027-01-01', recurrence: 'daily', groupId: 'home' }),
    buildTask({ dueDate: '2027-01-01', done: true }),
    buildTask({ dueDate: '2027-01-31' }),
    buildTask({ dueDate: '2027-02-01' }),
  ]);

  test('counts the stored tasks of each date, and no forecast occurrence', () => {
    const summaries = summarizeMonth(snapshot, '2027-01-20', NO_FILTER);

    expect(summaries.filter((summary) => summary.taskCount > 0)).toEqual([
      { date: '2027-01-01', taskCount: 2, incompleteCount: 1 },
      { date: '2027-01-31', taskCount: 1, incompleteCount: 1 },
    ]);
  });

  test.each([
    ['Hide Done', { hideDone: true }],
    ['the group filter', { groupId: 'home' }],
  ])('follows %s', (_name, filter) => {
    const [firstDay] = summarizeMonth(snapshot, '2027-01-01', { ...NO_FILTER, ...filter });

    expect(firstDay.taskCount).toBe(1);
  });

  test('includes 29 February of a leap year', () => {
    expect(summarizeMonth(snapshot, '2028-02-01', NO_FILTER).at(-1)?.date).toBe('2028-02-29');
  });
});
