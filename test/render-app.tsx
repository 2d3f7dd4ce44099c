import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Group, Task } from '@tickover/domain';

import { AppRoot } from '@/app/app-root';
import { type Runtime, startRuntime } from '@/app/start-runtime';
import type { Stores } from '@/stores/create-stores';
import { createSettingsStore, type Settings } from '@/stores/settings-store';

import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { storeDeviceRows } from './open-device-list';

interface RenderAppOptions {
  tasks?: Task[];
  groups?: Group[];
  /** `storageMode` defaults to `device`; null starts at the first run. */
  settings?: Partial<Settings>;
  /** A local datetime. The default is `DEFAULT_TEST_TIME`. */
  now?: string;
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  stores: Stores;
  /** The live tasks in the default order. */
  getTasks(): readonly Task[];
  /** Closes the app and opens it again on the same storage. */
  restart(): Promise<RenderedApp>;
}

const runningApps = new Set<Runtime>();

function stopRunningApps(): void {
  for (const runtime of runningApps) runtime.stop();
  runningApps.clear();
}

afterEach(stopRunningApps);

/** Lets pending promises, such as storage writes, settle and render. */
export async function flushUpdates(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

/** Presses the control with this accessible name, and waits for the result to render. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

async function launchApp(services: FakeServices): Promise<RenderedApp> {
  const runtime = startRuntime(services);
  runningApps.add(runtime);
  render(<AppRoot runtime={runtime} />);
  await flushUpdates();

  return {
    services,
    stores: runtime.stores,
    getTasks: () => runtime.stores.listStore.getState().snapshot.tasks,
    async restart() {
      screen.unmount();
      stopRunningApps();
      return launchApp(services);
    },
  };
}

/** Renders the whole app on fake services, with `tasks` and `groups` in device storage. */
export async function renderApp({
  tasks = [],
  groups = [],
  settings,
  now,
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (now) services.clock.setTime(now);
  await storeDeviceRows(services, { tasks, groups });
  await createSettingsStore(services)
    .getState()
    .updateSettings({ storageMode: 'device', ...settings });
  return launchApp(services);
}
