import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { NativeModules } from 'react-native';

import { createAccountServices } from '@/services/adapters/create-account-services';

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
