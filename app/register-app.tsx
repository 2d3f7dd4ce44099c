import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';

import { AppRoot } from './app-root';
import { startRuntime } from './start-runtime';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  // An icon that mounts before its font has loaded renders twice, and retries a failed load.
  Ionicons.loadFont().catch(() => undefined);
  const runtime = startRuntime(services);
  registerRootComponent(() => <AppRoot runtime={runtime} />);
}
