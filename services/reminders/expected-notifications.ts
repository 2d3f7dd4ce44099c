import {
  addCalendarDays,
  type CalendarDate,
  findFirstIndex,
  getLocalDate,
  type ListSnapshot,
  type Task,
} from '@tickover/domain';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import {
  MAX_PENDING_NOTIFICATION_COUNT,
  type ScheduledNotification,
  SUMMARY_ID_PREFIX,
} from './notifier';

const MAX_SUMMARY_COUNT = 10;
const INDIVIDUAL_COUNT = MAX_PENDING_NOTIFICATION_COUNT - MAX_SUMMARY_COUNT;

interface ReminderOptions {
  /** `HH:mm` in the local time zone. */
  reminderTime: string;
  /** Epoch milliseconds. */
  now: number;
  t: TFunction;
}

interface Reminder {
  task: Task;
  reminderDate: CalendarDate;
}

function getFireAt(reminderDate: CalendarDate, reminderTime: string): number {
  return parseISO(`${reminderDate}T${reminderTime}`).getTime();
}

/** Returns the reminders in firing order. Stops at the first date that no notification covers. */
function listReminders(
  { tasks }: ListSnapshot,
  { reminderTime, now }: ReminderOptions,
): Reminder[] {
  const today = getLocalDate(now);
  const firstDate = getFireAt(today, reminderTime) > now ? today : addCalendarDays(today, 1);
  const reminders: Reminder[] = [];
  const summaryDates = new Set<CalendarDate>();
  let dueDate = firstDate;
  // A task due on `firstDate` has missed the day before, so it is reminded on its due date.
  let reminderDate = firstDate;

  const firstIndex = findFirstIndex(tasks, (task) => task.dueDate >= firstDate);
  for (let index = firstIndex; index < tasks.length; index += 1) {
    const task = tasks[index];
    if (task.done) continue;
    if (task.dueDate !== dueDate) {
      dueDate = task.dueDate;
      reminderDate = addCalendarDays(dueDate, -1);
    }
    if (reminders.length >= INDIVIDUAL_COUNT) summaryDates.add(reminderDate);
    reminders.push({ task, reminderDate });
    if (summaryDates.size > MAX_SUMMARY_COUNT) break;
  }
  return reminders;
}

function groupByReminderDate(reminders: Reminder[]): Reminder[][] {
  const remindersByDate = new Map<CalendarDate, Reminder[]>();
  for (const reminder of reminders) {
    const dateReminders = remindersByDate.get(reminder.reminderDate) ?? [];
    dateReminders.push(reminder);
    remindersByDate.set(reminder.reminderDate, dateReminders);
  }
  return [...remindersByDate.values()];
}

function formatBody(reminders: Reminder[], t: TFunction): string {
  const isDueThatDay = ({ task, reminderDate }: Reminder): boolean => task.dueDate === reminderDate;
  if (reminders.every(isDueThatDay)) return t('notifications.dueToday');
  if (reminders.some(isDueThatDay)) return t('notifications.dueTodayAndTomorrow');
  return t('notifications.dueTomorrow');
}

/** `reminders` is not empty, and has one `reminderDate`. */
function buildNotification(
  id: string,
  reminders: Reminder[],
  { reminderTime, t }: ReminderOptions,
): ScheduledNotification {
  const { task, reminderDate } = reminders[0];
  const { description } = task;
  const otherCount = reminders.length - 1;
  const title =
    otherCount === 0
      ? description
      : t('notifications.summaryTitle', { description, count: otherCount });
  return {
    id,
    fireAt: getFireAt(reminderDate, reminderTime),
    text: { title, body: formatBody(reminders, t) },
  };
}

/**
 * Returns the notifications that should be pending: one for each incomplete task. When those exceed
 * the limit, it returns the earliest 40 and one summary for each of the next 10 reminder dates.
 */
export function computeExpectedNotifications(
  snapshot: ListSnapshot,
  options: ReminderOptions,
): ScheduledNotification[] {
  const reminders = listReminders(snapshot, options);
  const individualCount =
    reminders.length > MAX_PENDING_NOTIFICATION_COUNT ? INDIVIDUAL_COUNT : reminders.length;

  const taskNotifications = reminders
    .slice(0, individualCount)
    .map((reminder) => buildNotification(reminder.task.id, [reminder], options));
  const summaries = groupByReminderDate(reminders.slice(individualCount))
    .slice(0, MAX_SUMMARY_COUNT)
    .map((group) => buildNotification(SUMMARY_ID_PREFIX + group[0].reminderDate, group, options));
  return [...taskNotifications, ...summaries];
}
