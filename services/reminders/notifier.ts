/** Android allows 50 pending alarms for an app, and iOS 64. */
export const MAX_PENDING_NOTIFICATION_COUNT = 50;

/** The ID of a summary is this prefix and its date. Every other notification has its task's ID. */
export const SUMMARY_ID_PREFIX = 'summary:';

/** `undetermined` lasts until the first `requestPermission`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Plain text, never markup. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface ScheduledNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  text: NotificationText;
}

/** Text that the operating system shows for all notifications of the app. */
export interface NotifierLabels {
  channelName: string;
  doneAction: string;
}

export interface NotificationEvent {
  /** `open` is a tap on the notification; `done` is its "Done" action. */
  action: 'open' | 'done';
  taskId: string;
}

/** With the app closed, the process is kept alive until the returned promise settles. */
export type NotificationListener = (event: NotificationEvent) => Promise<void>;

/** Local notifications. An ID has at most one pending and one displayed notification. */
export interface Notifier {
  /** Replaces the pending notification of `taskId`. Rejects unless `fireAt` is in the future. */
  schedule(taskId: string, fireAt: number, text: NotificationText): Promise<void>;
  display(taskId: string, text: NotificationText): Promise<void>;
  /** Removes the pending and the displayed notification of `taskId`. */
  cancel(taskId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Includes the notifications that earlier launches scheduled. */
  getPending(): Promise<ScheduledNotification[]>;
  getDisplayedIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Must be called before the first `schedule`, `display` or `getPending` of each launch. */
  setLabels(labels: NotifierLabels): Promise<void>;
  /** Has one listener at a time. Also reports the tap that launched the app. Omits summaries. */
  subscribe(listener: NotificationListener): () => void;
}

export function isSummaryId(notificationId: string): boolean {
  return notificationId.startsWith(SUMMARY_ID_PREFIX);
}
