import type { Locator, Page } from '@playwright/test';

import { buildTask, buildTasks } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';
import { waitUntilStill } from './support/wait-until-still';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getDescriptionInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Description' });
}

async function swipeSheetDown(page: Page): Promise<void> {
  await waitUntilStill(page);
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 820, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 1: a monthly task due 31 Jan 2025 recurs on 28 Feb 2025', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, /^On this device/).click();
  await getButton(page, 'Add').first().click();
  await getDescriptionInput(page).fill('Pay rent');
  await getButton(page, /^Due date:/).click();
  await page.getByRole('textbox', { name: 'Due date' }).fill('2025-01-31');
  await getButton(page, 'OK').click();
  await getButton(page, /^Repeat:/).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Done: Pay rent' }).click();
  await expect(page.getByText('Done. Next one is Fri 28 Feb 2025')).toBeVisible();
  await page.reload();

  const rows = page.getByTestId('task-row');
  await expect(rows).toHaveText([/Pay rent.*31 Jan 2025/, /Pay rent.*28 Feb 2025/]);
  await expect(rows.first().getByRole('checkbox')).toBeChecked();
  await expect(rows.last().getByRole('checkbox')).not.toBeChecked();
});

test('acceptance check 10: Next twice shows the third task and its weekday', async ({
  app,
  page,
}) => {
  const thirdTask = buildTask({ description: 'Task 3', dueDate: '2025-03-04' });
  await app.openDeviceList({ tasks: [...buildTasks(2, { dueDate: '2025-03-03' }), thirdTask] });
  await getButton(page, /^Task 1,/).click();

  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();

  await expect(getDescriptionInput(page)).toHaveValue('Task 3');
  await expect(getButton(page, 'Due date: Tue 4 Mar 2025')).toBeVisible();
});

test('a double tap on Save does not press the tab under it', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, /^Task 1, /).click();
  await waitUntilStill(page);

  await getButton(page, 'Save').dblclick();

  await expect(page.getByRole('tab', { name: 'List' })).toHaveAttribute('aria-selected', 'true');
});

test('a swipe down saves valid edits', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, /^Task 1,/).click();
  await getDescriptionInput(page).fill('Edited');

  await swipeSheetDown(page);

  await expect(getButton(page, /^Edited,/)).toBeVisible();
});

test('the sheet returns after a swipe down when the user keeps editing', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, /^Task 1,/).click();
  await getDescriptionInput(page).fill('');

  await swipeSheetDown(page);
  await getButton(page, 'Keep editing').click();

  await expect(page.getByText('Say what needs doing.')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('Escape closes the top dialog, then the sheet, and returns the focus', async ({
  app,
  page,
}) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, /^Task 1,/).press('Enter');
  await getButton(page, /^Repeat:/).click();
  await expect(page.getByRole('dialog', { name: 'Repeat' })).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Edit task');
  await page.keyboard.press('Escape');

  await expect(getButton(page, /^Task 1,/)).toBeFocused();
});

test('Tab keeps the focus inside the sheet', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, /^Task 1,/).click();

  await getButton(page, 'Save').press('Tab');
  await expect(getDescriptionInput(page)).toBeFocused();
  await page.keyboard.press('Shift+Tab');

  await expect(getButton(page, 'Save')).toBeFocused();
});

test('the focused field and Save stay visible when the window shrinks', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ recurrence: 'weekly' })] });
  await getButton(page, /^Water the plants,/).click();
  const notesInput = page.getByRole('textbox', { name: 'Notes' });
  await notesInput.click();

  await page.setViewportSize({ width: 320, height: 300 });
  await waitUntilStill(page);

  await expect(notesInput).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('quick add saves on Enter and stays open for the next task', async ({ app, page }) => {
  await app.openDeviceList({ tasks: buildTasks(1) });
  await getButton(page, 'Add a task').click();
  await expect(getDescriptionInput(page)).toBeFocused();

  await page.keyboard.type('Pay rent 31 Jan monthly #Bills p1\n');
  await page.keyboard.type('Buy sun cream');
  await expect(getDescriptionInput(page)).toHaveValue('Buy sun cream');
  await expect(page.getByText(/^Added “Pay rent”/)).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('task-row')).toHaveText([
    /Task 1/,
    /Buy sun cream.*Today/,
    /1Pay rentBillsSun 31 Jan.*Monthly/,
  ]);
});
