import { screen, waitFor } from '@testing-library/react-native';

import * as rowLabel from '@/components/task-row/get-row-label';
import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';
import { MIN_PREVIEWED_TASK_COUNT } from '@/stores/track-first-page';
import { buildTasks } from '@/test/builders/rows';
import { createFakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';
import { getRowDescriptions } from '@/test/task-rows';

afterEach(() => jest.restoreAllMocks());

describe('start', () => {
  test('choosing device storage leads to an empty List', async () => {
    await renderApp({ settings: { storageMode: null } });

    await pressControl(/On this device/);

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('an unreadable row is reported and the others are shown', async () => {
    const services = createFakeServices();
    services.storage.getDatabase(DEVICE_LIST_NAME).set('task:damaged', '{');

    await renderApp({ services, tasks: buildTasks(1) });

    expect(screen.getByText(/1 saved item couldn’t be read/)).toBeOnTheScreen();
    expect(getRowDescriptions()).toEqual(['Task 1']);
  });

  test('unreadable storage shows an error, and Try again opens the list', async () => {
    const app = await renderApp({ tasks: buildTasks(1) });
    app.services.storage.shouldFailReads = true;
    await app.restart();
    expect(screen.getByText('Your list couldn’t be opened')).toBeOnTheScreen();

    app.services.storage.shouldFailReads = false;
    await pressControl('Try again');

    expect(getRowDescriptions()).toEqual(['Task 1']);
  });

  test('a rendering error shows a message instead of closing the app', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(rowLabel, 'getRowLabel').mockImplementation(() => {
      throw new Error('injected rendering error');
    });

    await renderApp({ tasks: buildTasks(1) });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('start with a large list', () => {
  /** Restarts the app with the read of all rows held back. Returns the function that releases it. */
  async function restartWithDelayedLoad(): Promise<{
    app: RenderedApp;
    finishLoad: () => Promise<void>;
  }> {
    const firstApp = await renderApp({ tasks: buildTasks(MIN_PREVIEWED_TASK_COUNT) });
    const { services } = firstApp;
    await waitFor(
      () => expect(services.storage.getDatabase(DEVICE_LIST_NAME).has('firstPageTasks')).toBe(true),
      { timeout: 10_000 },
    );
    let releaseLock = (): void => undefined;
    void services.tabCoordinator.runExclusive(
      DEVICE_LIST_NAME,
      () => new Promise<void>((resolve) => (releaseLock = resolve)),
    );
    return {
      app: await firstApp.restart(),
      finishLoad() {
        releaseLock();
        return flushUpdates();
      },
    };
  }

  test('shows the first page, without counts, before the other rows load', async () => {
    await restartWithDelayedLoad();

    expect(screen.getAllByTestId('task-row')).toHaveLength(26);
    expect(screen.queryByText(/due today|page 1 of/)).toBeNull();
  });

  test('stores a tick made before the other rows load', async () => {
    const { app, finishLoad } = await restartWithDelayedLoad();
    await pressControl('Done: Task 1', 'checkbox');

    await finishLoad();

    expect(app.getTasks()).toHaveLength(MIN_PREVIEWED_TASK_COUNT);
    expect(app.getTasks()[0].done).toBe(true);
  });

  test('keeps Bulk Tools closed until all rows have loaded', async () => {
    const { finishLoad } = await restartWithDelayedLoad();
    await pressControl('Bulk Tools', 'tab');
    expect(screen.queryByText('Shift incomplete')).toBeNull();

    await finishLoad();

    expect(await screen.findByText('Shift incomplete')).toBeOnTheScreen();
  });
});
