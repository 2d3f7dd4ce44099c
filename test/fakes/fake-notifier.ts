import type { Clock } from '@/services/core-services';
import {
  MAX_PENDING_NOTIFICATION_COUNT,
  type NotificationEvent,
  type NotificationListener,
  type NotificationPermission,
  type NotificationText,
  type Notifier,
  type NotifierLabels,
  type ScheduledNotification,
} from '@/services/reminders/notifier';

/** Records calls in memory. Reusing one instance for a second app simulates a restart. */
export class FakeNotifier implements Notifier {
  readonly pending = new Map<string, ScheduledNotification>();
  readonly displayed = new Map<string, NotificationText>();
  /** Every `schedule` and `cancel`, oldest first. */
  readonly calls: { method: 'schedule' | 'cancel'; taskId: string }[] = [];
  currentPermission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  systemSettingsOpenCount = 0;
  shouldFailScheduling = false;
  labels: NotifierLabels | null = null;
  private listener: NotificationListener | null = null;

  /** With `clock`, `schedule` rejects a time that has passed, as notifee does. */
  constructor(private readonly clock?: Pick<Clock, 'getNow'>) {}

  async schedule(taskId: string, fireAt: number, text: NotificationText): Promise<void> {
    if (this.shouldFailScheduling) throw new Error(`injected failure for taskId ${taskId}`);
    if (this.clock && fireAt <= this.clock.getNow()) throw new Error(`fireAt ${fireAt} has passed`);
    if (!this.pending.has(taskId) && this.pending.size >= MAX_PENDING_NOTIFICATION_COUNT) {
      throw new Error(`${this.pending.size} notifications are already pending`);
    }
    this.calls.push({ method: 'schedule', taskId });
    this.pending.set(taskId, { id: taskId, fireAt, text });
  }

  async display(taskId: string, text: NotificationText): Promise<void> {
    this.displayed.set(taskId, text);
  }

  async cancel(taskId: string): Promise<void> {
    this.calls.push({ method: 'cancel', taskId });
    this.pending.delete(taskId);
    this.displayed.delete(taskId);
  }

  async cancelAll(): Promise<void> {
    this.pending.clear();
    this.displayed.clear();
  }

  async getPending(): Promise<ScheduledNotification[]> {
    return [...this.pending.values()];
  }

  async getDisplayedIds(): Promise<string[]> {
    return [...this.displayed.keys()];
  }

  async permission(): Promise<NotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    if (this.currentPermission === 'undetermined') this.currentPermission = this.promptAnswer;
    return this.currentPermission;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async setLabels(labels: NotifierLabels): Promise<void> {
    this.labels = labels;
  }

  subscribe(listener: NotificationListener): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  /** Resolves when the app has handled `event`. */
  async emitEvent(event: NotificationEvent): Promise<void> {
    if (!this.listener) throw new Error(`no listener for action ${event.action}`);
    await this.listener(event);
  }
}
