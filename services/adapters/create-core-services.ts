import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { CoreServices } from '../core-services';
import { createPlatformTabCoordinator } from './platform-tab-coordinator';
import { readDeviceLocale } from './read-device-locale';

export function createCoreServices(): CoreServices {
  return {
    clock: {
      getNow: Date.now,
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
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
