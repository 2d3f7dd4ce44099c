import type { Page } from '@playwright/test';

import { createSampleList, createStressList } from '@/dev/sample-data';
import { DEVICE_LIST_NAME } from '@/services/repository/list-repository';
import { buildGroup, buildTask, buildTasks } from '@/test/builders/rows';

import { DEFAULT_TODAY } from '../support/app-driver';
import { failStorageWrites } from '../support/fail-storage-writes';
import { expect, scene } from '../support/scene';

const sampleList = createSampleList(DEFAULT_TODAY);

async function selectTwoTasks(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Select tasks' }).click();
  await page.getByRole('checkbox', { name: /^Renew car insurance/ }).click();
  await page.getByRole('checkbox', { name: /^Take vitamin D/ }).click();
}

scene('first-run', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Where shall we keep your tasks?')).toBeVisible();
});

scene('tasks', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await expect(page.getByTestId('task-row')).toHaveCount(26);
});

scene('long-text', async ({ app, page }) => {
  await app.openDeviceList(createStressList(DEFAULT_TODAY));
  await expect(page.getByTestId('task-row').first()).toBeVisible();
});

scene('empty', async ({ app, page }) => {
  await app.openDeviceList();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

scene('all-done', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(2, { done: true }), settings: { hideDone: true } });
  await expect(page.getByText('Everything is done')).toBeVisible();
});

scene('empty-group', async ({ app, page }) => {
  const group = buildGroup({ name: 'Garden' });
  await app.openDeviceList({
    tasks: buildTasks(2),
    groups: [group],
    settings: { groupFilter: group.id },
  });
  await expect(page.getByText('Nothing in Garden')).toBeVisible();
});

scene('search', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('bills');
  await expect(page.getByText('page 1 of 1')).toBeVisible();
});

scene('no-matches', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
});

scene('sort-menu', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await page.getByRole('button', { name: 'Sort: Default' }).click();
  await expect(page.getByRole('radio', { name: 'Task' })).toBeVisible();
});

scene('catch-up-toast', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ recurrence: 'daily', dueDate: '2027-01-05' })] });
  await page.getByRole('checkbox', { name: 'Done: Water the plants' }).click();
  await expect(page.getByRole('button', { name: 'Catch up' })).toBeVisible();
});

scene('selection', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await selectTwoTasks(page);
  await expect(page.getByText('2 selected')).toBeVisible();
});

scene('move-menu', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await selectTwoTasks(page);
  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await expect(page.getByText('Move 2 tasks to')).toBeVisible();
});

scene('delete-confirmation', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await selectTwoTasks(page);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Delete 2 tasks?')).toBeVisible();
});

scene('new-group-error', async ({ app, page }) => {
  await app.openDeviceList();
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add' }).click();
  await expect(page.getByText('Give the group a name.')).toBeVisible();
});

scene('day', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, path: '/calendar/2027-01-14' });
  await expect(page.getByRole('button', { name: 'Move all on this date' })).toBeVisible();
});

scene('date-picker', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, path: '/calendar/2027-01-14' });
  await page.getByRole('button', { name: 'Move all on this date' }).click();
  await expect(page.getByText('Thu 14 Jan 2027')).toBeVisible();
});

scene('unreadable-row', async ({ app, page }) => {
  await app.seedDatabase(DEVICE_LIST_NAME, { 'task:damaged': '{' });
  await app.openDeviceList({ tasks: buildTasks(2) });
  await expect(page.getByText(/1 saved item couldn’t be read/)).toBeVisible();
});

scene('newer-version', async ({ app, page }) => {
  await app.seedDatabase(DEVICE_LIST_NAME, { formatVersion: '2' });
  await app.open({ settings: { storageMode: 'device' } });
  await expect(page.getByText('Tickover needs updating')).toBeVisible();
});

scene('save-failed-toast', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  const checkbox = page.getByRole('checkbox', { name: 'Done: Water the plants' });
  await checkbox.waitFor();
  await failStorageWrites(page);
  await checkbox.click();
  await expect(page.getByText(/^That change wasn’t saved/)).toBeVisible();
});

scene('unreadable-storage', async ({ app, page }) => {
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('injected failure in open', 'UnknownError');
    };
  });
  await app.open();
  await expect(page.getByText('Your list couldn’t be opened')).toBeVisible();
});

scene('crash', async ({ app, page, pageProblems }) => {
  await page.route('**/deferred-components-*.js', (route) => route.abort());
  await app.openDeviceList({ path: '/settings' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect(pageProblems.splice(0)).toEqual([expect.stringContaining('deferred-components')]);
});
