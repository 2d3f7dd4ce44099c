import { readFile } from 'node:fs/promises';

import { buildGroup, buildTask } from '@/test/builders/rows';

import { chooseFile } from './support/choose-file';
import { expect, test } from './support/fixtures';

test('an imported spreadsheet is in the list after a reload', async ({ app, page }) => {
  const content = '\uFEFFMy list;;\r\nTask;Due date;Group\r\nCafé run;03/02/2027;Errands\r\n';
  await app.openDeviceList({ path: '/settings/import' });

  await chooseFile(page, 'Choose a file', { name: 'list.csv', content });
  await page.getByRole('button', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'Import 1 task' }).click();
  await page.getByRole('button', { name: 'View list' }).click();
  await page.reload();

  await expect(page.getByTestId('task-row')).toHaveText([/Café run.*Errands.*Wed 3 Feb/]);
});

test('a backup of device storage restores into an account', async ({
  app,
  page,
  createSecondApp,
}) => {
  const group = buildGroup({ name: 'Home' });
  const task = buildTask({ description: 'Pay rent', groupId: group.id });
  await app.openDeviceList({
    tasks: [task],
    groups: [group],
    settings: { reminderTime: '07:30' },
    path: '/settings/backup',
  });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  const content = await readFile(await (await download).path());

  const secondApp = await createSecondApp();
  const account = await secondApp.openWebList();
  await secondApp.page.getByRole('tab', { name: 'Settings' }).click();
  await secondApp.page.getByRole('button', { name: 'Back up and Restore' }).click();
  await chooseFile(secondApp.page, 'Choose a backup', { name: 'backup.json', content });
  await secondApp.page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect
    .poll(() => account.pull())
    .toMatchObject({
      tasks: [{ id: task.id, description: 'Pay rent', groupId: group.id }],
      groups: [{ name: 'Home' }],
      profile: { reminderTime: '07:30' },
    });
});
