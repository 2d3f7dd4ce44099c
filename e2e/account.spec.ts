import type { Page } from '@playwright/test';

import { buildTask } from '@/test/builders/rows';
import { createEmailAddress, TEST_PASSWORD } from '@/test/server/test-account';

import { getButton, getTextbox } from './support/exact-locators';
import { expect, test } from './support/fixtures';

test.use({ webExport: 'production' });

const OFFLINE_TEXT = 'Offline – changes pending';

async function editFirstTask(page: Page, changeFields: () => Promise<void>): Promise<void> {
  await getButton(page, /, due /)
    .first()
    .click();
  await changeFields();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

function waitForPush(page: Page): Promise<unknown> {
  return page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.status() === 200,
  );
}

test('two browsers, one offline, converge with both edits and one successor', async ({
  app,
  page,
  createSecondApp,
}) => {
  const credentials = { email: createEmailAddress(), password: TEST_PASSWORD };
  await app.open({ now: null });
  await getButton(page, 'Create an account').click();
  await getTextbox(page, 'Email').fill(credentials.email);
  await getTextbox(page, 'Password').fill(credentials.password);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Add').first().click();
  await getTextbox(page, 'Description').fill('Pay rent');
  await getButton(page, /^Repeat/).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Save').click();
  const secondApp = await createSecondApp();
  const offlinePage = secondApp.page;
  await secondApp.signIn(credentials, { now: null });
  await expect(offlinePage.getByTestId('task-row')).toHaveCount(1);

  await offlinePage.context().setOffline(true);
  await editFirstTask(offlinePage, () =>
    offlinePage.getByRole('radio', { name: 'Priority 1' }).click(),
  );
  await offlinePage.getByRole('checkbox', { name: /^Done/ }).click();
  await expect(offlinePage.getByText(OFFLINE_TEXT)).toBeVisible();
  await editFirstTask(page, () => getTextbox(page, 'Description').fill('Pay the landlord'));
  await Promise.all([waitForPush(page), page.getByRole('checkbox', { name: /^Done/ }).click()]);
  await Promise.all([waitForPush(offlinePage), offlinePage.context().setOffline(false)]);
  await page.reload();

  await expect(offlinePage.getByText(OFFLINE_TEXT)).toBeHidden();
  for (const convergedPage of [page, offlinePage]) {
    await expect(getButton(convergedPage, /^Pay the landlord, .*priority 1/)).toHaveCount(2);
    await expect(convergedPage.getByTestId('task-row')).toHaveCount(2);
    await expect(convergedPage.getByRole('checkbox', { name: /^Done/, checked: true })).toHaveCount(
      1,
    );
  }
});

test('sync rule 13: two tabs share offline edits, the queue and the sign-out', async ({
  app,
  page,
  context,
}) => {
  const tasks = [buildTask({ description: 'First' }), buildTask({ description: 'Second' })];
  const account = await app.openWebList({ tasks });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByTestId('task-row')).toHaveCount(2);

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Done: First' }).click();
  await otherTab.getByRole('checkbox', { name: 'Done: Second' }).click();
  for (const tab of [page, otherTab]) {
    await expect(tab.getByRole('checkbox', { name: /^Done/, checked: true })).toHaveCount(2);
  }
  await context.setOffline(false);
  await expect
    .poll(async () => (await account.pullAll()).tasks)
    .toMatchObject([{ done: true }, { done: true }]);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Cancel').waitFor();
  await getButton(page, 'Sign out').last().click();
  await expect(otherTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a URL survives a reload, and Back works after it', async ({ app, page }) => {
  const { email } = await app.openWebList();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Account/).click();
  await expect(page).toHaveURL('/settings/account');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await getButton(page, 'Back to Settings').click();
  await expect(getButton(page, `Account, ${email}`)).toBeVisible();
});

test('a password reset works with the keyboard and the emailed code', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.createAccount({ tasks: [buildTask()] });
  await app.open({ path: '/reset-password' });
  await getTextbox(page, 'Email').fill(email);
  await page.keyboard.press('Enter');
  const { text = '' } = await server.smtp.waitForMessage(email);

  await getTextbox(page, 'Code').fill(text.match(/\d{8}/)?.[0] ?? '');
  await page.keyboard.press('Enter');
  await page.keyboard.type('a new password');
  await page.keyboard.press('Enter');

  await expect(page.getByTestId('task-row')).toHaveCount(1);
});

test('acceptance check 11: a CSV export arrives by email with the latest edit', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.openWebList({ tasks: [buildTask({ description: 'Pay "A", B' })] });
  await page.getByRole('checkbox', { name: /^Done/ }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Export').click();

  await page.getByRole('radio', { name: /^CSV/ }).click();
  await getButton(page, 'Send').click();

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  const [attachment] = (await server.smtp.waitForMessage(email)).attachments;
  const [header, row] = new TextDecoder().decode(attachment.content).split('\r\n');
  expect(attachment.filename).toMatch(/\.csv$/);
  expect(header).toBe('description,priority,due_date,group,recurrence,done,completed_at,notes');
  expect(row).toMatch(/^"Pay ""A"", B",3,2027-01-12,,none,true,/);
});
