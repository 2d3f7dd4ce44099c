import { act, screen } from '@testing-library/react-native';
import { MAX_GROUP_COUNT, preferencesSchema } from '@tickover/domain';
import { parseBackup, writeBackup } from '@tickover/formats';

import { buildGroup, buildSnapshot, buildTask } from '@/test/builders/rows';
import { pickDate } from '@/test/pick-date';
import { pressControl, renderApp, type RenderedApp } from '@/test/render-app';

type RenderOptions = Parameters<typeof renderApp>[0];

const FILE = 'Task,Due,Group\nPay rent,2027-01-31,Home\nCall the bank,,\n,2027-02-01,';
const rent = buildTask({ description: 'Pay rent' });
const backupText = writeBackup(
  buildSnapshot([rent]),
  preferencesSchema.parse({ hideDone: true }),
  0,
);

async function openScreen(name: string, options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  // Otherwise the first refresh re-renders Settings at an arbitrary point of the test.
  await act(() => app.stores.reminderStore.getState().refreshNotifications());
  await pressControl('Settings', 'tab');
  await pressControl(name);
  return app;
}

async function openImportFile(
  content: string | Uint8Array,
  options?: RenderOptions,
): Promise<RenderedApp> {
  const app = await openScreen('Import', options);
  app.services.fileTransfer.setPickedFile('tasks.csv', content);
  await pressControl('Choose a file');
  return app;
}

async function openBackupFile(text: string, options?: RenderOptions): Promise<RenderedApp> {
  const app = await openScreen('Back up and Restore', options);
  app.services.fileTransfer.setPickedFile('backup.json', text);
  await pressControl('Choose a backup');
  return app;
}

async function confirmImport(): Promise<void> {
  await pressControl(/^Import \d+ tasks?$/);
  await screen.findByText(/tasks? imported$/);
}

async function confirmRestore(): Promise<void> {
  await pressControl('Restore');
  await screen.findByText('Backup restored');
}

async function shareFile(buttonName: string): Promise<void> {
  await pressControl(buttonName);
  await screen.findByRole('button', { name: buttonName, busy: false });
}

describe('Import', () => {
  test('previews the counts, the first rows and the skipped rows, and changes nothing', async () => {
    const app = await openImportFile(FILE);
    await pressControl('No task name, 1');

    for (const text of ['2 tasks will be added', '1 new group', 'Pay rent', 'Row 4']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(app.getTasks()).toEqual([]);
  });

  test('stores the whole file in one write', async () => {
    const { services } = await openImportFile(FILE);
    services.storage.writes.length = 0;

    await confirmImport();

    expect(services.storage.writes).toHaveLength(1);
    expect(JSON.stringify(services.storage.writes[0])).toMatch(/Pay rent.*Call the bank/);
  });

  test('gives undated tasks the date that the user picks', async () => {
    const app = await openImportFile(FILE);

    await pickDate('Due date, Tue 12 Jan 2027', '2027-03-01');
    await confirmImport();

    expect(app.getTasks().map((task) => task.dueDate)).toEqual(['2027-01-31', '2027-03-01']);
  });

  test('asks for the day and month order, and uses the answer', async () => {
    const app = await openImportFile('Task,Due\nPay rent,01/02/2027');

    await pressControl('Sat 2 Jan 2027, Month first');
    await confirmImport();

    expect(app.getTasks()).toMatchObject([{ dueDate: '2027-01-02' }]);
  });

  test('Undo removes the imported tasks', async () => {
    const app = await openImportFile(FILE, { tasks: [rent] });
    await confirmImport();

    await pressControl('Undo import');

    expect(app.getTasks()).toEqual([rent]);
  });

  test('has nothing to add from the same file', async () => {
    await openImportFile(FILE);
    await confirmImport();

    await pressControl('Choose another file');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  test('returns to the preview with the list unchanged when the write fails', async () => {
    const app = await openImportFile(FILE);
    app.services.storage.shouldFailWrites = true;

    await pressControl('Import 2 tasks');

    await screen.findByText(/wasn’t saved/);
    expect(await screen.findByText('2 tasks will be added')).toBeOnTheScreen();
    expect(app.getTasks()).toEqual([]);
  });

  test('names the limit that the import would pass', async () => {
    const rows = Array.from({ length: MAX_GROUP_COUNT }, (_, index) => `Task,Group ${index}`);

    await openImportFile(`Title,List\n${rows.join('\n')}`, { groups: [buildGroup()] });

    expect(screen.getByText(/up to 500 groups/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 500 tasks' })).toBeDisabled();
  });

  test('says that a file is not UTF-8', async () => {
    await openImportFile(Buffer.from('Task\nCafé', 'latin1'));

    expect(screen.getByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  test('refuses a file past the size limit without reading it', async () => {
    const { services } = await openScreen('Import');
    const readBytes = jest.fn();
    services.fileTransfer.pickedFile = { name: 'film.mp4', byteCount: 2 ** 30, readBytes };

    await pressControl('Choose a file');

    expect(screen.getByText(/limit of 50 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('is ready for another file after the picker is cancelled', async () => {
    await openScreen('Import');

    await pressControl('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });
});

describe('Back up and Restore', () => {
  test('shares a backup with the tasks and preferences', async () => {
    const app = await openScreen('Back up and Restore', {
      tasks: [rent],
      settings: { sortKey: 'task' },
    });

    await shareFile('Save a backup');

    const [file] = app.services.fileTransfer.sharedFiles;
    expect(file.name).toBe('tickover-backup-2027-01-12.json');
    expect(parseBackup(file.text)).toMatchObject({
      tasks: [rent],
      preferences: { sortKey: 'task' },
    });
  });

  test('shares the list as CSV', async () => {
    const app = await openScreen('Back up and Restore', { tasks: [rent] });

    await shareFile('Share as CSV');

    expect(app.services.fileTransfer.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining('Pay rent,3,2027-01-12') },
    ]);
  });

  test('says when the file could not be shared', async () => {
    const { services } = await openScreen('Back up and Restore');
    services.fileTransfer.shareError = new Error('disk is full');

    await pressControl('Save a backup');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('brings back a deleted task, with the preferences', async () => {
    const app = await openBackupFile(backupText, { tasks: [rent] });
    await act(() => app.stores.taskActions.deleteTasks([rent.id]));
    expect(screen.getByText('Deleted tasks brought back')).toBeOnTheScreen();

    await confirmRestore();

    expect(app.getTasks()).toMatchObject([{ id: rent.id }]);
    expect(app.stores.settingsStore.getState().settings.hideDone).toBe(true);
  });

  test('keeps the current preferences when the switch is off', async () => {
    const app = await openBackupFile(backupText);

    await pressControl('Restore settings too', 'switch');
    await confirmRestore();

    expect(app.stores.settingsStore.getState().settings.hideDone).toBe(false);
  });

  test('says why a truncated backup is refused', async () => {
    await openBackupFile(backupText.slice(0, -5));

    expect(screen.getByText(/cut short/)).toBeOnTheScreen();
  });
});
