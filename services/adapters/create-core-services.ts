import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { CoreServices } from '../core-services';
import { createPlatformTabCoordinator } from './platform-tab-coordinator';

// expo-localization numbers weekdays from 1 for Sunday.
const EXPO_MONDAY = 2;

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
    getDeviceLocale: () => ({
      languageTags: getLocales().map((locale) => locale.languageTag),
      firstWeekday: (getCalendars()[0].firstWeekday ?? EXPO_MONDAY) - 1,
    }),
    // Rejects on a device with no vibration motor, which needs no handling.
    playTickHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  };
}
