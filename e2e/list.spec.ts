import type { Locator, Page } from '@playwright/test';

import { buildTask, buildTasks } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';

async function dragHorizontally(page: Page, row: Locator, distance: number): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error('row is not visible');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 2: an every-10-days task due 1 Mar recurs on 11 Mar', async ({
  app,
  page,
}) => {
  const task = buildTask({ recurrence: 'everyNDays', recurrenceDays: 10, dueDate: '2027-03-01' });
  await app.openDeviceList({ tasks: [task] });

  await page.getByRole('checkbox', { name: 'Done: Water the plants' }).click();

  await expect(page.getByTestId('task-row').nth(1)).toContainText('Thu 11 Mar');
});

test('acceptance check 3: 30 tasks are paged as 26 and 4', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(30) });
  await expect(page.getByTestId('task-row')).toHaveCount(26);
  await expect(page.getByText('page 1 of 2')).toBeVisible();

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByTestId('task-row')).toHaveCount(4);
  await expect(page.getByText('page 2 of 2')).toBeVisible();
});

test('acceptance check 4: Hide Done hides done tasks and loses none', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [...buildTasks(3, { done: true }), ...buildTasks(2)] });

  await page.getByRole('switch', { name: 'Hide Done' }).click();
  await expect(page.getByTestId('task-row')).toHaveCount(2);

  await page.getByRole('switch', { name: 'Hide Done' }).click();
  await expect(page.getByTestId('task-row')).toHaveCount(5);
});

test('acceptance check 5: rows are red, amber and uncoloured', async ({ app, page }) => {
  const tasks = ['2025-05-09', '2025-05-10', '2025-05-11'].map((dueDate) => buildTask({ dueDate }));
  await app.openDeviceList({ tasks, now: '2025-05-10T08:00Z' });

  const rows = page.getByTestId('task-row');
  await expect(rows.nth(0)).toHaveCSS('background-color', 'rgb(253, 236, 234)');
  await expect(rows.nth(1)).toHaveCSS('background-color', 'rgb(255, 243, 214)');
  await expect(rows.nth(2)).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('a task becomes overdue at midnight without input', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()], now: '2027-01-12T23:58Z' });
  await expect(page.getByText('1 due today')).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(page.getByText('1 overdue', { exact: true })).toBeVisible();
});

test('the Undo toast closes after 5 seconds', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ recurrence: 'daily' })] });
  await page.getByRole('checkbox', { name: 'Done: Water the plants' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.clock.fastForward(5000);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden({ timeout: 1000 });
});

test('with Hide Done, a ticked row collapses and leaves the page', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(2), settings: { hideDone: true } });

  await page.getByRole('checkbox', { name: 'Done: Task 1' }).click();

  await expect(page.getByTestId('task-row')).toHaveText([/Task 2/]);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`with Hide Done, a double tap ticks one task (${reducedMotion})`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openDeviceList({ tasks: buildTasks(2), settings: { hideDone: true } });

    await page.getByRole('checkbox', { name: 'Done: Task 1' }).dblclick({ delay: 40 });

    await expect(page.getByTestId('task-row')).toHaveText([/Task 2/]);
  });
}

test('a swipe to the right completes a task without opening it', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });

  await dragHorizontally(page, page.getByTestId('task-row'), 140);

  await expect(page.getByRole('checkbox', { name: 'Done: Water the plants' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});

test('a swipe to the left reschedules a task', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });

  await dragHorizontally(page, page.getByTestId('task-row'), -140);
  await page.getByRole('button', { name: /^Tomorrow/ }).click();

  await expect(page.getByTestId('task-row')).toContainText('Tomorrow');
});

test('a long press selects a task', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(2) });

  await page.getByRole('button', { name: /^Task 2,/ }).click({ delay: 800 });

  await expect(page.getByText('1 selected')).toBeVisible();
});

test('the space key ticks the focused checkbox', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  const checkbox = page.getByRole('checkbox', { name: 'Done: Water the plants' });

  await checkbox.press('Space');

  await expect(checkbox).toBeChecked();
});

test('Escape closes a dialog and returns focus to its button', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask()] });
  const sortButton = page.getByRole('button', { name: 'Sort: Default' });
  await sortButton.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(sortButton).toBeFocused();
});
