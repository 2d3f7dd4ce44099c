import { addEventListener, configure } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { AccountServices } from '../account-services';
import { createAxiosApiClient } from './create-axios-api-client';
import { createSecretStore } from './create-secret-store';

export function createAccountServices({ apiUrl }: { apiUrl: string }): AccountServices {
  // By default NetInfo polls a remote host to measure reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    apiClient: createAxiosApiClient(apiUrl, { hasNativeGzip: Platform.OS === 'android' }),
    connectivity: {
      // `isConnected` is null while the state is unknown.
      subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    },
    sessionSecretStore: createSecretStore('tickover.session'),
  };
}
