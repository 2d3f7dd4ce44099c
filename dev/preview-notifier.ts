// Stands in for the phone's notifications in the browser preview. It displays nothing. Its state is
// in `localStorage`, where a developer or a browser test can read and change it.

import type {
  NotificationEvent,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '@/services/reminders/notifier';

/** Holds a JSON array of `ScheduledNotification`. */
export const PREVIEW_PENDING_KEY = 'previewNotifier.pending';
/** Holds `granted` or `denied`. A request grants the permission when the key is absent. */
export const PREVIEW_PERMISSION_KEY = 'previewNotifier.permission';
/** The type of a `CustomEvent` on `window` whose `detail` is a `NotificationEvent`. */
export const PREVIEW_EVENT_TYPE = 'previewNotifier.event';

function readPending(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(PREVIEW_PENDING_KEY) ?? '[]');
}

function replacePending(id: string, replacements: ScheduledNotification[]): void {
  const others = readPending().filter((notification) => notification.id !== id);
  localStorage.setItem(PREVIEW_PENDING_KEY, JSON.stringify([...others, ...replacements]));
}

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(PREVIEW_PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function grantPermission(): void {
  localStorage.setItem(PREVIEW_PERMISSION_KEY, 'granted');
}

export function createPreviewNotifier(): Notifier {
  return {
    schedule: async (id, fireAt, text) => replacePending(id, [{ id, fireAt, text }]),
    display: async () => undefined,
    cancel: async (id) => replacePending(id, []),
    cancelAll: async () => localStorage.removeItem(PREVIEW_PENDING_KEY),
    getPending: async () => readPending(),
    getDisplayedIds: async () => [],
    permission: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') grantPermission();
      return readPermission();
    },
    // Simulates a user who allows notifications in the system settings.
    openSystemSettings: async () => grantPermission(),
    setLabels: async () => undefined,
    subscribe(listener) {
      const handleEvent = (event: Event): void =>
        void listener((event as CustomEvent<NotificationEvent>).detail);
      window.addEventListener(PREVIEW_EVENT_TYPE, handleEvent);
      return () => window.removeEventListener(PREVIEW_EVENT_TYPE, handleEvent);
    },
  };
}
