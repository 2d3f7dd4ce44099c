import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type TriggerNotification,
  TriggerType,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { ReminderServices } from '../reminder-services';
import {
  isSummaryId,
  type NotificationListener,
  type NotificationPermission,
  type NotificationText,
  type Notifier,
  type ScheduledNotification,
} from '../reminders/notifier';

const CHANNEL_ID = 'reminders';
const TASK_CATEGORY_ID = 'task';
const SMALL_ICON = 'ic_notification';
// notifee launches the app for the press action with this ID.
const OPEN_ACTION_ID = 'default';
const DONE_ACTION_ID = 'done';
const PERMISSION_REQUESTED_KEY = 'hasRequestedPermission';

/** On Android, notifee parses titles and bodies as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification(id: string, text: NotificationText, doneLabel: string): Notification {
  const isTask = !isSummaryId(id);
  return {
    id,
    title: encodeText(text.title),
    body: encodeText(text.body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON,
      pressAction: { id: OPEN_ACTION_ID },
      actions: isTask ? [{ title: doneLabel, pressAction: { id: DONE_ACTION_ID } }] : [],
    },
    ios: { sound: 'default', ...(isTask && { categoryId: TASK_CATEGORY_ID }) },
  };
}

function decodeTriggerNotification({
  notification: { id, data },
}: TriggerNotification): ScheduledNotification {
  return {
    id: String(id),
    fireAt: Number(data?.fireAt),
    text: { title: String(data?.title), body: String(data?.body) },
  };
}

async function forwardEvent(
  { type, detail }: Event,
  listener: NotificationListener,
): Promise<void> {
  const taskId = detail.notification?.id;
  if (taskId === undefined || isSummaryId(taskId)) return;
  if (type === EventType.PRESS) await listener({ action: 'open', taskId });
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === DONE_ACTION_ID) {
    await listener({ action: 'done', taskId });
  }
}

/** iOS reports this tap as a foreground event instead. */
async function forwardLaunchTap(listener: NotificationListener): Promise<void> {
  const detail = await notifee.getInitialNotification();
  // A relaunch from the recent apps repeats the old notification, but without `pressAction`.
  if (detail?.pressAction?.id === OPEN_ACTION_ID) {
    await forwardEvent({ type: EventType.PRESS, detail }, listener);
  }
}

function createNotifeeNotifier(): Notifier {
  const storage = createAsyncStorage('notifier');
  let doneLabel = '';
  // A force stop on Android removes the app's alarms, while notifee still lists them as pending.
  let mayHaveLostAlarms = Platform.OS === 'android';

  async function scheduleNotification(
    id: string,
    fireAt: number,
    text: NotificationText,
  ): Promise<void> {
    // `data` returns from the native store unchanged on both platforms.
    const data = { ...text, fireAt: String(fireAt) };
    await notifee.createTriggerNotification(
      { ...buildNotification(id, text, doneLabel), data },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        // Android drops an exact alarm silently unless the user grants a further permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  async function restoreAlarms(pending: ScheduledNotification[]): Promise<void> {
    for (const { id, fireAt, text } of pending) {
      if (fireAt > Date.now()) await scheduleNotification(id, fireAt, text);
    }
    mayHaveLostAlarms = false;
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
    }
    if (Platform.OS !== 'android') return 'denied';
    // Android also reports DENIED before the first request.
    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    schedule: scheduleNotification,

    async display(taskId, text) {
      await notifee.displayNotification(buildNotification(taskId, text, doneLabel));
    },

    cancel: (taskId) => notifee.cancelNotification(taskId),
    cancelAll: () => notifee.cancelAllNotifications(),

    async getPending() {
      const pending = (await notifee.getTriggerNotifications()).map(decodeTriggerNotification);
      if (mayHaveLostAlarms) await restoreAlarms(pending);
      return pending;
    },

    async getDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },

    permission: getPermission,

    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    // notifee's method does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : openSettings(),

    async setLabels({ channelName, doneAction }) {
      doneLabel = doneAction;
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // Expo starts React Native only when a scene connects, which a background action does not
      // cause. Without `foreground`, iOS would lose the action while the app is closed.
      const action = { id: DONE_ACTION_ID, title: doneAction, foreground: true };
      await notifee.setNotificationCategories([{ id: TASK_CATEGORY_ID, actions: [action] }]);
    },

    subscribe(listener) {
      notifee.onBackgroundEvent((event) => forwardEvent(event, listener));
      const unsubscribe = notifee.onForegroundEvent((event) => void forwardEvent(event, listener));
      if (Platform.OS === 'android') void forwardLaunchTap(listener);
      return () => {
        unsubscribe();
        notifee.onBackgroundEvent(async () => undefined);
      };
    },
  };
}

export function createReminderServices(): ReminderServices {
  return { notifier: createNotifeeNotifier() };
}
