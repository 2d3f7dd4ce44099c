import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, Platform } from 'react-native';

import type { CoreServices } from '../core-services';
import { createSystemClock } from './create-system-clock';
import { createPlatformTabCoordinator } from './platform-tab-coordinator';
import { readDeviceLocale } from './read-device-locale';

export function createCoreServices(): CoreServices {
  return {
    clock: createSystemClock(),
    appLifecycle: {
      isActive: () => AppState.currentState === 'active',
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    tabCoordinator: createPlatformTabCoordinator(),
    hasDeviceStorage: Platform.OS !== 'web',
    createId: randomUUID,
    openKeyValueStore: createAsyncStorage,
    getDeviceLocale: readDeviceLocale,
    // Rejects on a device with no vibration motor, which needs no handling.
    playTickHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  };
}
