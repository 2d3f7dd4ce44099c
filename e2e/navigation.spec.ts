import { buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';

const TASK = buildTask({ description: 'Pay rent', dueDate: '2027-01-12' });

test('Back saves and closes the editor, and the next Back leaves the screen', async ({
  app,
  page,
}) => {
  await app.openDeviceList({ tasks: [TASK] });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: /^Pay rent, / }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Pay the rent');

  await page.goBack();

  await expect(page.getByRole('button', { name: /^Pay the rent, / })).toBeVisible();
  await expect(page).toHaveTitle('Calendar – Tickover');
  await page.goBack();
  await expect(page).toHaveTitle('List – Tickover');
});

test('Back closes a dialog above the editor and keeps the editor', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [TASK] });
  await page.getByRole('button', { name: /^Pay rent, / }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this task?')).toBeVisible();

  await page.goBack();

  await expect(page.getByText('Delete this task?')).toBeHidden();
  await expect(page.getByRole('dialog', { name: 'Edit task' })).toBeVisible();
});

test('a dialog closes when Back leaves its screen', async ({ app, page }) => {
  await app.openDeviceList();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link that is opened while signed out is followed after the sign-in', async ({
  app,
  page,
}) => {
  const { email, password } = await app.createAccount();
  await app.open({ settings: { storageMode: 'web' }, path: '/settings/export', now: null });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page).toHaveTitle('Export – Tickover');
});

test('an unknown URL opens the List', async ({ app, page }) => {
  await app.openDeviceList({ path: '/no/such/page' });

  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a URL of a nested screen has its own title', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings/groups' });

  await expect(page).toHaveTitle('Manage groups – Tickover');
});

test('the Tab key skips the screens that are not shown', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [TASK] });
  await page.getByRole('tab', { name: 'Bulk Tools' }).click();
  await page.getByRole('button', { name: /^Move a date/ }).focus();

  await page.keyboard.press('Shift+Tab');

  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('leaving the Note Pad returns the focus to the Note cell', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [TASK] });
  const noteCell = page.getByRole('button', { name: 'Add notes: Pay rent' });
  await noteCell.press('Enter');

  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(noteCell).toBeFocused();
});

test('Enter on an address in the notes opens the Map', async ({ app, page }) => {
  const task = buildTask({ notes: '12 High Street, Oxford' });
  await app.openDeviceList({ tasks: [task], path: `/notes/${task.id}` });

  await page.getByRole('link', { name: /^12 High Street/ }).press('Enter');

  await expect(page).toHaveTitle('Map – Tickover');
});

test('a dialog opens with the focus on its first control', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [TASK] });

  await page.getByRole('button', { name: 'Sort: Default' }).press('Enter');

  await expect(page.getByRole('radio', { name: /^Default/ })).toBeFocused();
});

test.describe('offline', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openDeviceList({ path: '/settings' });
    await page.getByRole('button', { name: /^Appearance/ }).waitFor();
    await page.context().setOffline(true);
  });

  test('Import asks for a connection, and opens on Try again', async ({ page }) => {
    await page.getByRole('button', { name: /^Import/ }).click();
    await expect(page.getByText('Needs a connection')).toBeVisible();

    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByText('Import a file')).toBeVisible();
  });

  test('a language that is not downloaded is refused', async ({ page }) => {
    await page.getByRole('button', { name: /^Appearance/ }).click();

    await page.getByRole('radio', { name: 'Español' }).click();

    await expect(page.getByText(/language needs a connection/)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Español' })).not.toBeChecked();
  });
});
