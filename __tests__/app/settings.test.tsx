import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DARK_COLORS } from '@/constants/colors';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';
import { createFakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

const mockPickTime = jest.fn();

jest.mock('@/components/pickers/use-pickers', () => ({
  usePickers: () => ({ pickTime: mockPickTime }),
}));
jest.mock('@/config/environment', () => ({ API_URL: 'https://tickover.example' }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const NOTIFICATION_SWITCH = 'Remind me the day before';
const EMAIL_SWITCH = 'Email me the day before';
const CREDENTIALS = { email: 'you@example.com', password: 'correct horse' };

const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13' });

async function refreshNotifications({ stores }: RenderedApp): Promise<void> {
  await act(() => stores.reminderStore.getState().refreshNotifications());
}

async function openSettings(options?: Parameters<typeof renderApp>[0]): Promise<RenderedApp> {
  const app = await renderApp(options);
  await refreshNotifications(app);
  await pressControl('Settings', 'tab');
  return app;
}

describe('reminders in device storage', () => {
  test('acceptance check 12: a task due tomorrow is notified today at 09:00', async () => {
    const { services } = await renderApp({ tasks: [rent], now: '2027-01-12T08:00' });

    await waitFor(() =>
      expect([...services.notifier.pending.values()]).toEqual([
        {
          id: rent.id,
          fireAt: Date.parse('2027-01-12T09:00'),
          text: { title: 'Pay rent', body: 'Due tomorrow' },
        },
      ]),
    );
  });

  test('turning the switch off cancels the notifications', async () => {
    const { services } = await openSettings({ tasks: [rent] });
    expect(screen.getByRole('switch', { name: NOTIFICATION_SWITCH })).toBeChecked();

    await pressControl(NOTIFICATION_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: NOTIFICATION_SWITCH })).not.toBeChecked();
    expect(services.notifier.pending.size).toBe(0);
  });

  test('a new reminder time is shown and used', async () => {
    const app = await openSettings({ tasks: [rent] });
    mockPickTime.mockResolvedValue('18:30');

    await pressControl('Reminder time, 09:00');
    await refreshNotifications(app);

    expect(screen.getByRole('button', { name: 'Reminder time, 18:30' })).toBeOnTheScreen();
    expect(app.services.notifier.pending.get(rent.id)?.fireAt).toBe(Date.parse('2027-01-12T18:30'));
  });

  test('a denial keeps the switch off, and its banner opens the system settings', async () => {
    const { services } = await openSettings();
    services.notifier.promptAnswer = 'denied';

    await pressControl(NOTIFICATION_SWITCH, 'switch');
    await pressControl('Open system settings');

    expect(screen.getByRole('switch', { name: NOTIFICATION_SWITCH })).not.toBeChecked();
    expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
    expect(services.notifier.systemSettingsOpenCount).toBe(1);
  });

  test('a scheduling failure is shown until "Try again" succeeds', async () => {
    const services = createFakeServices();
    services.notifier.shouldFailScheduling = true;
    await openSettings({ tasks: [rent], services });
    expect(screen.getByText('Some reminders couldn’t be set.')).toBeOnTheScreen();

    services.notifier.shouldFailScheduling = false;
    await pressControl('Try again');

    expect(screen.queryByText('Some reminders couldn’t be set.')).toBeNull();
  });

  test('a tap on a notification opens the editor of its task', async () => {
    const { services } = await renderApp({ tasks: [rent] });

    await act(() => services.notifier.emitEvent({ action: 'open', taskId: rent.id }));

    expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
  });
});

describe('reminders in web storage', () => {
  async function switchToWebStorage({ services, stores }: RenderedApp): Promise<void> {
    services.apiClient.server.createAccount(CREDENTIALS.email, CREDENTIALS.password);
    await act(() => stores.accountStore.getState().switchToWeb({ shouldCopy: true }));
    await act(() => stores.accountStore.getState().signIn(CREDENTIALS));
    await flushUpdates();
  }

  test('acceptance check 12: no local notification is scheduled', async () => {
    const app = await openSettings({ tasks: [rent] });
    expect(app.services.notifier.pending.size).toBe(1);

    await switchToWebStorage(app);

    await waitFor(() => expect(app.services.notifier.pending.size).toBe(0));
    expect(app.getTasks()).toMatchObject([{ id: rent.id }]);
  });

  test('the switch and the time edit the profile, not the device settings', async () => {
    const app = await openSettings();
    await switchToWebStorage(app);
    await pressControl('Settings', 'tab');
    mockPickTime.mockResolvedValue('07:15');

    await pressControl(EMAIL_SWITCH, 'switch');
    await pressControl('Reminder time, 09:00');

    const { accountStore, settingsStore } = app.stores;
    expect(accountStore.getState().profile).toMatchObject({
      remindersOn: false,
      reminderTime: '07:15',
    });
    expect(settingsStore.getState().settings).toMatchObject({
      remindersOn: true,
      reminderTime: '09:00',
    });
  });

  test('a failed write leaves the switch on and says so', async () => {
    const app = await openSettings();
    await switchToWebStorage(app);
    await pressControl('Settings', 'tab');
    app.services.storage.shouldFailWrites = true;

    await pressControl(EMAIL_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: EMAIL_SWITCH })).toBeChecked();
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });

  test('Export is offered only there', async () => {
    const app = await openSettings();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();

    await switchToWebStorage(app);
    await pressControl('Settings', 'tab');

    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});

test('About shows the version and opens the privacy page', async () => {
  const { services } = await openSettings();

  await pressControl('Privacy');

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
  expect(services.openedLinks).toEqual(['https://tickover.example/privacy.html']);
});

describe('Manage groups', () => {
  const home = buildGroup({ name: 'Home', colorIndex: 0 });
  const bills = buildGroup({ name: 'Bills', colorIndex: 1 });

  async function openGroups(options?: Parameters<typeof renderApp>[0]) {
    const app = await openSettings({ groups: [home, bills], ...options });
    await pressControl(/^Manage groups/);
    return { ...app, getGroups: () => app.stores.listStore.getState().snapshot.groups };
  }

  async function submitGroupName(name: string, buttonName: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('Group name'), name);
    await pressControl(buttonName);
  }

  test('the first group replaces the empty state', async () => {
    await openGroups({ groups: [] });
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();

    await pressControl('New group');
    await submitGroupName('Garden', 'Add');

    expect(screen.getByRole('button', { name: 'Rename Garden' })).toBeOnTheScreen();
    expect(screen.queryByText('No groups yet')).toBeNull();
  });

  test('adding an existing name says so and adds nothing', async () => {
    const { getGroups } = await openGroups();

    await pressControl('New group');
    await submitGroupName(' home ', 'Add');

    expect(screen.getByText('You already have a group called “Home”.')).toBeOnTheScreen();
    expect(getGroups()).toEqual([home, bills]);
  });

  test('a duplicate new name is an inline error that can be corrected', async () => {
    const { getGroups } = await openGroups();

    await pressControl('Rename Bills');
    await submitGroupName(' home ', 'Save');
    expect(screen.getByText('You already have a group called “Home”.')).toBeOnTheScreen();

    await submitGroupName('Money', 'Save');
    expect(getGroups()).toMatchObject([{ name: 'Home' }, { id: bills.id, name: 'Money' }]);
  });

  test('a group takes the chosen colour', async () => {
    await openGroups();

    await pressControl('Colour of Bills: Teal');
    await pressControl('Indigo', 'radio');

    expect(screen.getByRole('button', { name: 'Colour of Bills: Indigo' })).toBeOnTheScreen();
  });

  test('deleting names the tasks that lose their group, done ones included', async () => {
    const tasks = [
      ...buildTasks(2, { groupId: home.id }),
      buildTask({ groupId: home.id, done: true }),
    ];
    const { getGroups, getTasks } = await openGroups({ tasks });

    await pressControl('Delete Home');
    expect(screen.getByText(/^3 tasks will lose their group/)).toBeOnTheScreen();
    await pressControl('Delete');

    expect(getGroups()).toEqual([bills]);
    expect(getTasks().map(({ groupId }) => groupId)).toEqual([null, null, null]);
  });

  test('a cancelled deletion keeps the group', async () => {
    const { getGroups } = await openGroups();

    await pressControl('Delete Home');
    await pressControl('Cancel');

    expect(getGroups()).toEqual([home, bills]);
  });
});

describe('Appearance', () => {
  test('the theme applies at once', async () => {
    await openSettings();
    await pressControl('Appearance, System');

    await pressControl('Dark', 'radio');

    expect(screen.getByText('Large')).toHaveStyle({ color: DARK_COLORS.text });
  });

  test('the text size applies at once', async () => {
    await openSettings();
    await pressControl('Appearance, System');
    const getFontSize = () => StyleSheet.flatten(screen.getByText('Large').props.style).fontSize;
    const standardFontSize = getFontSize();

    await pressControl('Small', 'radio');

    expect(getFontSize()).toBeLessThan(standardFontSize);
  });

  test('the language is kept after a restart', async () => {
    const app = await openSettings();
    await pressControl('Appearance, System');

    await pressControl('English', 'radio');
    const { stores } = await app.restart();

    expect(stores.settingsStore.getState().settings.language).toBe('en');
  });
});
