import type { Notifier } from './reminders/notifier';

export interface ReminderServices {
  notifier: Notifier;
}
