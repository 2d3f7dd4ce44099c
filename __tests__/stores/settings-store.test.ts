import { createSettingsStore, type Settings } from '@/stores/settings-store';
import { createFakeCoreServices, type FakeCoreServices } from '@/test/fakes/fake-core-services';

let services: FakeCoreServices;

/** Returns the settings that the app has after a restart. */
async function reloadSettings(): Promise<Settings> {
  const settingsStore = createSettingsStore(services);
  await settingsStore.getState().loadSettings();
  return settingsStore.getState().settings;
}

beforeEach(() => {
  services = createFakeCoreServices();
});

test('a first run has no storage mode, and reminders on at 09:00', async () => {
  expect(await reloadSettings()).toMatchObject({
    storageMode: null,
    hideDone: false,
    groupFilter: null,
    sortKey: 'default',
    remindersOn: true,
    reminderTime: '09:00',
  });
});

test('a change is there after a restart', async () => {
  await createSettingsStore(services).getState().updateSettings({ hideDone: true, theme: 'dark' });

  expect(await reloadSettings()).toMatchObject({ hideDone: true, theme: 'dark' });
});

test.each(['{', '"25:00"'])('the unreadable value %s resets only its setting', async (value) => {
  await createSettingsStore(services).getState().updateSettings({ storageMode: 'device' });
  services.storage.getDatabase('settings').set('reminderTime', value);

  expect(await reloadSettings()).toMatchObject({ storageMode: 'device', reminderTime: '09:00' });
});

test('a failed write is reverted and reported', async () => {
  const settingsStore = createSettingsStore(services);
  await settingsStore.getState().updateSettings({ theme: 'dark' });
  services.storage.shouldFailWrites = true;

  expect(await settingsStore.getState().updateSettings({ theme: 'light' })).toBe(false);
  expect(settingsStore.getState()).toMatchObject({
    settings: { theme: 'dark' },
    saveError: { reason: 'storage' },
  });
});

test('a failed write does not revert a concurrent write that succeeds', async () => {
  const keyValueStore = services.openKeyValueStore('settings');
  jest.spyOn(keyValueStore, 'setMany').mockRejectedValueOnce(new Error('disk is full'));
  const settingsStore = createSettingsStore({
    ...services,
    openKeyValueStore: () => keyValueStore,
  });
  const { updateSettings } = settingsStore.getState();

  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ hideDone: true })]);

  expect(settingsStore.getState().settings).toMatchObject({ theme: 'system', hideDone: true });
});
