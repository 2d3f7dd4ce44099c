import { createSampleList, createStressList } from '@/dev/sample-data';
import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';
import { buildTask, buildTasks } from '@/test/builders/rows';

import { type AppDriver, DEFAULT_TODAY } from '../support/app-driver';
import { applyTool, expandTool, setToolDate } from '../support/bulk-tools';
import { failStorageWrites } from '../support/fail-storage-writes';
import { expect, scene } from '../support/scene';

async function openTool(
  app: AppDriver,
  title: string,
  list = createSampleList(DEFAULT_TODAY),
): Promise<void> {
  await app.openDeviceList({ ...list, path: '/bulk-tools' });
  await expandTool(app.page, title);
}

scene('shift', async ({ app, page }) => {
  await openTool(app, 'Shift incomplete');
  await setToolDate(page, 'Anchor date', '2027-01-05');
  await expect(page.getByText('8 days later')).toBeVisible();
});

scene('choose-tasks', async ({ app, page }) => {
  await openTool(app, 'Shift incomplete');
  await page.getByRole('button', { name: 'Choose tasks' }).click();
  await page.getByRole('checkbox', { name: 'Water the plants' }).click();
  await expect(page.getByText('Stays on')).toBeVisible();
});

scene('moved', async ({ app, page }) => {
  await openTool(app, 'Move a date');
  await applyTool(page, 'Move');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
});

scene('no-tasks', async ({ app, page }) => {
  await openTool(app, 'Move a date', { tasks: [], groups: [] });
  await expect(page.getByText('Nothing is due')).toBeVisible();
});

scene('out-of-range', async ({ app, page }) => {
  const tasks = [
    buildTask(),
    buildTask({ description: 'Open the capsule', dueDate: '2999-12-31' }),
  ];
  await openTool(app, 'Shift incomplete', { tasks, groups: [] });
  await expect(page.getByText('would fall outside')).toBeVisible();
});

scene('saving', async ({ app, page }) => {
  await openTool(app, 'Shift incomplete', { tasks: buildTasks(600), groups: [] });
  // Holding the list's lock keeps the write pending.
  await page.evaluate(
    (lockName) => void navigator.locks.request(lockName, () => new Promise(() => undefined)),
    DEVICE_LIST_NAME,
  );
  await applyTool(page, 'Shift');
  await expect(page.getByRole('progressbar', { name: 'Saving 600 tasks' })).toBeVisible();
});

scene('purge-confirmation', async ({ app, page }) => {
  await openTool(app, 'Purge completed', { tasks: buildTasks(5, { done: true }), groups: [] });
  await page.getByRole('button', { name: 'Purge 5 tasks' }).click();
  await expect(page.getByText('This can’t be undone')).toBeVisible();
});

scene('purge-failed', async ({ app, page }) => {
  await openTool(app, 'Purge completed', { tasks: buildTasks(5, { done: true }), groups: [] });
  await failStorageWrites(page);
  await applyTool(page, 'Purge');
  await expect(page.getByText('no task has changed')).toBeVisible();
});

scene('long-text', async ({ app, page }) => {
  await openTool(app, 'Shift incomplete', createStressList(DEFAULT_TODAY));
  await page.getByRole('button', { name: 'Choose tasks' }).scrollIntoViewIfNeeded();
});
