import type { Page } from '@playwright/test';
import { ListSnapshot, preferencesSchema } from '@tickover/domain';
import { writeBackup } from '@tickover/formats';

import { PAINT_DELAY_MS } from '@/constants/transfer';
import { createSampleList } from '@/dev/sample-data';

import { type AppDriver, DEFAULT_TODAY } from '../support/app-driver';
import { chooseFile } from '../support/choose-file';
import { expect, scene } from '../support/scene';

const SPREADSHEET = `Task,Due date,Group,Repeat,Done,Cost
Service the bike,19 Jan 2027,Errands,yearly,,45
Order printer ink,,Office,,,
Pick up the dry cleaning,14 Jan 2027 17:30,Errands,,x,
Clean the gutters,1 Mar 2027,Home,every 6 months,,
,2 Mar 2027,,,,
Flea treatment,5 Feb 2027,Pets,every 2 months,,
Sort the photos,,Home,,,`;

const sampleList = createSampleList(DEFAULT_TODAY);
const backupText = writeBackup(
  ListSnapshot.EMPTY.applyChanges(sampleList),
  preferencesSchema.parse({}),
  Date.parse('2027-01-10T12:00Z'),
);

async function openImportFile(app: AppDriver, content: string | Buffer): Promise<void> {
  await app.openDeviceList({ ...sampleList, path: '/settings/import' });
  await chooseFile(app.page, 'Choose a file', { name: 'Things to do.csv', content });
}

async function openBackupFile(app: AppDriver, content: string): Promise<void> {
  await app.openDeviceList({
    ...sampleList,
    tasks: sampleList.tasks.slice(12),
    path: '/settings/backup',
  });
  await chooseFile(app.page, 'Choose a backup', {
    name: 'tickover-backup-2027-01-10.json',
    content,
  });
}

async function confirmImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Import 6 tasks' }).click();
  await expect(page.getByText('6 tasks imported')).toBeVisible();
}

scene('import-start', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings/import' });
  await expect(page.getByText('Works with')).toBeVisible();
});

scene('import-error', async ({ app, page }) => {
  await openImportFile(app, Buffer.from('Task\nCafé', 'latin1'));
  await expect(page.getByText('isn’t UTF-8 text')).toBeVisible();
});

scene('import-date-order', async ({ app, page }) => {
  await openImportFile(app, 'Task,Due\nPay rent,03/02/2027');
  await expect(page.getByText('Day first')).toBeVisible();
});

scene('import-preview', async ({ app, page }) => {
  await openImportFile(app, SPREADSHEET);
  await expect(page.getByText('6 tasks will be added')).toBeVisible();
});

scene('import-warnings', async ({ app, page }) => {
  await openImportFile(app, SPREADSHEET);
  await page.getByRole('button', { name: 'Column that' }).click();
  await page.getByRole('button', { name: 'No date, given' }).click();
  await page.getByRole('button', { name: 'Choose another file' }).scrollIntoViewIfNeeded();
});

scene('import-progress', async ({ app, page }) => {
  await openImportFile(app, `Task\n${'Water the plants\n'.repeat(1000)}`);
  await expect(page.getByText('1,000 tasks will be added')).toBeVisible();
  // Drops the timer between two batches, which holds the import at its first one.
  await page.evaluate((paintDelayMs) => {
    const startTimer = window.setTimeout;
    const setTimeout = (handler: TimerHandler, delayMs?: number): number =>
      delayMs === paintDelayMs ? 0 : startTimer(handler, delayMs);
    Object.assign(window, { setTimeout });
  }, PAINT_DELAY_MS);
  await page.getByRole('button', { name: 'Import 1,000 tasks' }).click();
  await expect(page.getByText('Importing 1,000 tasks')).toBeVisible();
});

scene('import-done', async ({ app, page }) => {
  await openImportFile(app, SPREADSHEET);
  await confirmImport(page);
});

scene('import-nothing-new', async ({ app, page }) => {
  await openImportFile(app, SPREADSHEET);
  await confirmImport(page);
  await chooseFile(page, 'Choose another file', { name: 'Things to do.csv', content: SPREADSHEET });
  await expect(page.getByText('Nothing to add')).toBeVisible();
});

scene('backup-start', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, path: '/settings/backup' });
  await expect(page.getByText('Save a backup')).toBeVisible();
});

scene('restore-error', async ({ app, page }) => {
  await openBackupFile(app, backupText.slice(0, -100));
  await expect(page.getByText('cut short')).toBeVisible();
});

scene('restore-preview', async ({ app, page }) => {
  await openBackupFile(app, backupText);
  await expect(page.getByText('What will happen')).toBeVisible();
});

scene('restore-done', async ({ app, page }) => {
  await openBackupFile(app, backupText);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

scene('import-offline', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings' });
  const importButton = page.getByRole('button', { name: /^Import/ });
  await importButton.waitFor();
  await page.context().setOffline(true);
  await importButton.click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
});
