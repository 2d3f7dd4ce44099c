import type { Page } from '@playwright/test';

import { createSampleList, createStressList } from '@/dev/sample-data';
import { buildGroup, buildTask } from '@/test/builders/rows';

import { DEFAULT_TODAY } from '../support/app-driver';
import { expect, scene } from '../support/scene';

const sampleList = createSampleList(DEFAULT_TODAY);

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function typeDescription(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Description' }).fill(text);
}

scene('task', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, /^Pay rent,/);
  await expect(page.getByRole('switch', { name: 'Keep on day 31' })).toBeVisible();
});

scene('routine-options', async ({ app, page }) => {
  const firstTask = buildTask({ done: true, completedAt: '2026-12-31T09:00:00.000Z' });
  const seriesId = firstTask.id;
  const group = buildGroup({ name: 'Health and fitness for the whole family' });
  const task = buildTask({
    description: 'Swim forty lengths at the leisure centre before work',
    recurrence: 'weekly',
    recurrenceWeekdays: [2, 4],
    recurrenceEndDate: '2027-06-30',
    groupId: group.id,
    seriesId,
  });
  const secondTask = buildTask({ done: true, completedAt: '2027-01-05T09:00:00.000Z', seriesId });
  await app.openDeviceList({ tasks: [firstTask, secondTask, task], groups: [group] });
  await pressButton(page, /^Swim forty/);
  await expect(page.getByText(/^Last done Tue 5 Jan/)).toBeVisible();
});

scene('new-task', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, 'Add');
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeFocused();
});

scene('recognised-words', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, 'Add');
  await typeDescription(page, 'Feed the roses every 10 days from Saturday #Garden p2');
  await expect(page.getByRole('checkbox', { name: 'Garden' })).toBeChecked();
});

scene('errors', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, /^Water the plants,/);
  await typeDescription(page, '');
  await page.getByRole('textbox', { name: 'Number of days' }).fill('400');
  await pressButton(page, 'Save');
  await expect(page.getByText('Say what needs doing.')).toBeVisible();
});

scene('repeat-picker', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, /^Water the plants,/);
  await pressButton(page, /^Repeat:/);
  await expect(page.getByRole('radio', { name: 'Quarterly' })).toBeVisible();
});

scene('discard', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, /^Water the plants,/);
  await typeDescription(page, '');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

scene('save-failed', async ({ app, page }) => {
  await app.openDeviceList(sampleList);
  await pressButton(page, /^Water the plants,/);
  await typeDescription(page, 'Water the tomatoes');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('injected failure', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog').getByText(/^That change wasn’t saved/)).toBeVisible();
});

scene('deleted-elsewhere', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  await pressButton(page, /^Water the plants,/);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await pressButton(otherTab, /^Water the plants,/);
  await pressButton(otherTab, 'Delete');
  await otherTab
    .getByRole('dialog', { name: 'Delete this task?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.bringToFront();
  await expect(page.getByText(/^This task has been deleted/)).toBeVisible();
});

scene('quick-add-empty', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  await pressButton(page, 'Add a task');
  await expect(page.getByText(/^Try “Pay rent/)).toBeVisible();
});

scene('quick-add', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, tasks: sampleList.tasks.slice(0, 5) });
  await pressButton(page, 'Add a task');
  await typeDescription(page, 'Pay rent 31 Jan monthly #Bills p1');
  await expect(page.getByRole('button', { name: /^Monthly\. Keep/ })).toBeVisible();
});

scene('quick-add-saved', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  await pressButton(page, 'Add a task');
  await typeDescription(page, 'Pay rent 31 Jan monthly');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Added “Pay rent” for Sun 31 Jan')).toBeVisible();
});

scene('long-text', async ({ app, page }) => {
  await app.openDeviceList(createStressList(DEFAULT_TODAY));
  await pressButton(page, /^Compare the renewal quote/);
  await expect(page.getByRole('radiogroup', { name: 'Priority' })).toBeAttached();
});

scene('many-groups', async ({ app, page }) => {
  await app.openDeviceList(createStressList(DEFAULT_TODAY));
  await pressButton(page, /^Pay rent,/);
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
});
