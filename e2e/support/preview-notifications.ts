import type { Page } from '@playwright/test';

import {
  PREVIEW_EVENT_TYPE,
  PREVIEW_PENDING_KEY,
  PREVIEW_PERMISSION_KEY,
} from '@/dev/preview-notifier';
import type { NotificationEvent, ScheduledNotification } from '@/services/reminders/notifier';

export function getPendingNotifications(page: Page): Promise<ScheduledNotification[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), PREVIEW_PENDING_KEY);
}

/** Call it before opening the app. */
export async function denyNotifications(page: Page): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, 'denied'), PREVIEW_PERMISSION_KEY);
}

export async function emitNotificationEvent(page: Page, event: NotificationEvent): Promise<void> {
  await page.evaluate(({ type, detail }) => dispatchEvent(new CustomEvent(type, { detail })), {
    type: PREVIEW_EVENT_TYPE,
    detail: event,
  });
}
