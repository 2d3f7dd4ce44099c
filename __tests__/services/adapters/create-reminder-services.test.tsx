// Runs notifee's own JavaScript, validators included. Only its native module is replaced.

import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createReminderServices } from '@/services/adapters/create-reminder-services';
import type { NotificationEvent, Notifier } from '@/services/reminders/notifier';

jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  const methodNames = `addListener removeListeners createChannel setNotificationCategories
    createTriggerNotification displayNotification getTriggerNotifications getDisplayedNotifications
    cancelNotification cancelAllNotificationsWithIds cancelAllNotifications getInitialNotification
    getNotificationSettings requestPermission isChannelBlocked openNotificationSettings`;
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    ...Object.fromEntries(methodNames.split(/\s+/).map((name) => [name, jest.fn()])),
  };
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  return jest.requireActual('@notifee/react-native');
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const values = new Map<string, string>();
    return {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
    };
  },
}));

const nativeModule: Record<string, jest.Mock> = NativeModules.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';

// The values that notifee's native code sends and expects.
const STATUS = { notDetermined: -1, denied: 0, authorized: 1 };
const EVENT_TYPE = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
const INEXACT_WHILE_IDLE_ALARM = 1;
const EVENT_NAME = 'app.notifee.notification-event';

const TASK_ID = '00000000-0000-4000-8000-000000000001';
const TEXT = { title: 'Pay rent', body: 'Due tomorrow' };
const FIRE_AT = Date.parse('2999-01-01T09:00');
const DONE_EVENT = {
  type: EVENT_TYPE.actionPress,
  detail: { notification: { id: TASK_ID }, pressAction: { id: 'done' } },
};

let notifier: Notifier;

function setAuthorizationStatus(authorizationStatus: number): void {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

async function collectEvents(emitEvents?: () => void): Promise<NotificationEvent[]> {
  const events: NotificationEvent[] = [];
  const unsubscribe = notifier.subscribe(async (event) => void events.push(event));
  emitEvents?.();
  await new Promise((resolve) => setTimeout(resolve));
  unsubscribe();
  return events;
}

beforeEach(async () => {
  for (const method of Object.values(nativeModule).filter(jest.isMockFunction)) {
    method.mockReset().mockResolvedValue(null);
  }
  ({ notifier } = createReminderServices());
  await notifier.setLabels({ channelName: 'Reminders', doneAction: 'Done' });
});

test('schedules an inexact alarm under the ID of the task', async () => {
  await notifier.schedule(TASK_ID, FIRE_AT, TEXT);

  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: TASK_ID, ...TEXT },
      { timestamp: FIRE_AT, alarmManager: { type: INEXACT_WHILE_IDLE_ALARM } },
    ],
  ]);
});

test('rejects a time that has passed', async () => {
  await expect(notifier.schedule(TASK_ID, Date.now() - 1, TEXT)).rejects.toThrow('in the future');
});

test('reads back what it scheduled', async () => {
  const text = { title: 'Fish & <chips>', body: 'Due today' };
  await notifier.schedule(TASK_ID, FIRE_AT, text);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.calls[0];
  nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await notifier.getPending()).toEqual([{ id: TASK_ID, fireAt: FIRE_AT, text }]);
});

test('escapes markup only on Android, which parses it', async () => {
  await notifier.display(TASK_ID, { ...TEXT, title: '<b>R&D' });

  const [notification] = nativeModule.displayNotification.mock.calls[0];
  expect(notification.title).toBe(isAndroid ? '&lt;b>R&amp;D' : '<b>R&D');
});

test('gives a summary no Done action', async () => {
  await notifier.schedule('summary:2027-01-31', FIRE_AT, TEXT);

  const [notification] = nativeModule.createTriggerNotification.mock.calls[0];
  expect(notification.android?.actions ?? notification.ios?.categoryId).toBeUndefined();
});

test.each([
  [STATUS.authorized, 'granted'],
  [STATUS.denied, 'denied'],
])('maps authorizationStatus %d after a request to %s', async (status, expected) => {
  setAuthorizationStatus(status);

  expect(await notifier.requestPermission()).toBe(expected);
});

test('reports an undetermined permission before the first request', async () => {
  setAuthorizationStatus(isAndroid ? STATUS.denied : STATUS.notDetermined);

  expect(await notifier.permission()).toBe('undetermined');
});

test('reports a tap and the Done action, and no other event', async () => {
  const events = await collectEvents(() => {
    for (const type of Object.values(EVENT_TYPE)) {
      DeviceEventEmitter.emit(EVENT_NAME, { ...DONE_EVENT, type });
    }
    const detail = { notification: { id: 'summary:2027-01-31' } };
    DeviceEventEmitter.emit(EVENT_NAME, { type: EVENT_TYPE.press, detail });
  });

  expect(events).toEqual([
    { action: 'open', taskId: TASK_ID },
    { action: 'done', taskId: TASK_ID },
  ]);
});

function describeAndroid(): void {
  test('posts to a channel that it has created, with the small icon and both actions', async () => {
    await notifier.schedule(TASK_ID, FIRE_AT, TEXT);

    const [channel] = nativeModule.createChannel.mock.calls[0];
    const [{ android }] = nativeModule.createTriggerNotification.mock.calls[0];
    expect(channel.name).toBe('Reminders');
    expect(android).toMatchObject({ channelId: channel.id, smallIcon: 'ic_notification' });
    expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    expect(android.actions).toEqual([{ title: 'Done', pressAction: { id: 'done' } }]);
  });

  test('sets the future alarms again once per launch, in case of a force stop', async () => {
    nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: { id: TASK_ID, data: { ...TEXT, fireAt: String(FIRE_AT) } } },
      { notification: { id: 'summary:2020-01-01', data: { ...TEXT, fireAt: '1577869200000' } } },
    ]);

    await notifier.getPending();
    await notifier.getPending();

    expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [{ id: TASK_ID, ...TEXT }, { timestamp: FIRE_AT }],
    ]);
  });

  test('reports a blocked channel as denied', async () => {
    setAuthorizationStatus(STATUS.authorized);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.permission()).toBe('denied');
  });

  test('keeps the headless task running until the listener has finished', async () => {
    const headlessTasks = new Map(jest.mocked(AppRegistry.registerHeadlessTask).mock.calls);
    const finishedEvents: NotificationEvent[] = [];
    const unsubscribe = notifier.subscribe(async (event) => {
      await new Promise((resolve) => setTimeout(resolve));
      finishedEvents.push(event);
    });

    await headlessTasks.get(EVENT_NAME)?.()(DONE_EVENT);
    unsubscribe();

    expect(finishedEvents).toEqual([{ action: 'done', taskId: TASK_ID }]);
  });

  test('reports the tap that launched the app', async () => {
    const detail = { notification: { id: TASK_ID }, pressAction: { id: 'default' } };
    nativeModule.getInitialNotification.mockResolvedValue(detail);

    expect(await collectEvents()).toEqual([{ action: 'open', taskId: TASK_ID }]);
  });

  test('ignores the old notification in a relaunch from the recent apps', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: { id: TASK_ID } });

    expect(await collectEvents()).toEqual([]);
  });

  test('opens the notification settings of the app', async () => {
    await notifier.openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
}

function describeIos(): void {
  test('uses a registered category whose Done action starts the app', async () => {
    await notifier.schedule(TASK_ID, FIRE_AT, TEXT);

    const [{ ios }] = nativeModule.createTriggerNotification.mock.calls[0];
    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      { id: ios.categoryId, actions: [{ id: 'done', title: 'Done', foreground: true }] },
    ]);
  });

  test('reports an action that arrives in the background', async () => {
    const events = await collectEvents(() =>
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, DONE_EVENT),
    );

    expect(events).toEqual([{ action: 'done', taskId: TASK_ID }]);
  });

  test('opens the settings of the app', async () => {
    await notifier.openSystemSettings();

    expect(jest.requireMock('expo-linking').openSettings).toHaveBeenCalledTimes(1);
  });
}

describe(`on ${Platform.OS}`, isAndroid ? describeAndroid : describeIos);
