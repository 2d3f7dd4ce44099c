import axios from 'axios';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { NativeModules, Platform } from 'react-native';

import { createAccountServices } from '@/services/adapters/create-account-services';
import { buildTasks } from '@/test/builders/rows';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('watches the connection without a network request', async () => {
  // With a connection of unknown reachability, NetInfo would probe a remote host by default.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const { connectivity } = createAccountServices({ apiUrl: '' });

  const isConnected = await new Promise((resolve) => connectivity.subscribe(resolve));

  expect(isConnected).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('keeps the token out of backups that could reach another phone', async () => {
  await createAccountServices({ apiUrl: '' }).sessionSecretStore.setSecret('token');

  expect(setItemAsync).toHaveBeenCalledWith('tickover.session', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('sends a push as text on Android, which drops the gzip header of a binary body', async () => {
  const request = { tasks: buildTasks(2), groups: [] };
  const reply = { epoch: '1', serverTime: '2027-01-12T08:00:00.000Z' };
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: reply });
  jest.replaceProperty(axios.defaults, 'adapter', adapter);

  await createAccountServices({ apiUrl: '' }).apiClient.pushChanges(request, { token: 'token' });

  expect(adapter.mock.calls[0][0]).toMatchObject({
    data: Platform.OS === 'android' ? JSON.stringify(request) : expect.any(ArrayBuffer),
    headers: { 'Content-Encoding': 'gzip' },
  });
});
