import type { Clock } from '@/services/core-services';
import type { ReminderServices } from '@/services/reminder-services';

import { FakeNotifier } from './fake-notifier';

export interface FakeReminderServices extends ReminderServices {
  notifier: FakeNotifier;
}

export function createFakeReminderServices(clock?: Clock): FakeReminderServices {
  return { notifier: new FakeNotifier(clock) };
}
