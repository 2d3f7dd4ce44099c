import type { Page } from '@playwright/test';

import { createSampleList } from '@/dev/sample-data';
import { buildTasks } from '@/test/builders/rows';

import { type AppDriver, DEFAULT_TODAY } from '../support/app-driver';
import { getButton, getTextbox } from '../support/exact-locators';
import { expect, scene } from '../support/scene';

async function openSettings(app: AppDriver): Promise<void> {
  await app.openWebList(createSampleList(DEFAULT_TODAY));
  await app.page.getByTestId('task-row').first().waitFor();
  await app.page.getByRole('tab', { name: 'Settings' }).click();
}

async function tickFirstTaskOffline(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^Done/ }).first().waitFor();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /^Done/ }).first().click();
}

scene('sign-in-wrong-password', async ({ app, page }) => {
  await app.open();
  await getButton(page, /^On the web/).click();
  await getTextbox(page, 'Email').fill('you@example.com');
  await getTextbox(page, 'Password').fill('not the password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
});

scene('sign-in-expired-no-network', async ({ app, page }) => {
  const account = await app.openWebList();
  await page.route('**/sync*', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Token expired' } }),
  );
  await page.reload();
  await getTextbox(page, 'Password').fill(account.password);
  await page.route('**/auth/login', (route) => route.abort());
  await getButton(page, 'Sign in').click();
  await expect(page.getByText(/^No network/)).toBeVisible();
});

scene('sign-up-invalid', async ({ app, page }) => {
  await app.open({ settings: { storageMode: 'web' }, path: '/sign-up' });
  await getTextbox(page, 'Email').fill('you@example');
  await getTextbox(page, 'Password').fill('long enough');
  await getButton(page, 'Create account').click();
  await expect(page.getByText(/^Enter an email address/)).toBeVisible();
});

scene('reset-busy', async ({ app, page }) => {
  await app.open({ settings: { storageMode: 'web' }, path: '/reset-password' });
  await page.route('**/auth/reset', () => undefined);
  await getTextbox(page, 'Email').fill('you@example.com');
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send code')).toBeDisabled();
});

scene('reset-code', async ({ app, page }) => {
  await app.open({ settings: { storageMode: 'web' }, path: '/reset-password' });
  await getTextbox(page, 'Email').fill('you@example.com');
  await getButton(page, 'Send code').click();
  await expect(getTextbox(page, 'Code')).toBeVisible();
});

scene('first-download', async ({ app, page }) => {
  await page.route('**/sync*', () => undefined);
  await app.openWebList();
  await expect(page.getByText('Fetching your tasks')).toBeVisible();
});

scene('first-download-progress', async ({ app, page }) => {
  await page.route(/\/sync\?since=[1-9]/, () => undefined);
  await app.openWebList({ tasks: buildTasks(100, { notes: 'n'.repeat(20_000) }) });
  await expect(page.getByText(/^Downloading/)).toBeVisible();
});

scene('first-download-failed', async ({ app, page }) => {
  await page.route('**/sync*', (route) => route.fulfill({ status: 502 }));
  await app.openWebList();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

scene('settings-offline', async ({ app, page }) => {
  await openSettings(app);
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});

scene('switch-to-web', async ({ app, page }) => {
  await app.openDeviceList({ ...createSampleList(DEFAULT_TODAY), path: '/settings' });
  await page.getByRole('radio', { name: 'On the web' }).click();
  await expect(getButton(page, /^Copy/)).toBeVisible();
});

scene('sign-out-pending', async ({ app, page }) => {
  await app.openWebList(createSampleList(DEFAULT_TODAY));
  await tickFirstTaskOffline(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText(/been sent yet/)).toBeVisible();
});

scene('details-rejected', async ({ app, page }) => {
  const tasks = buildTasks(1, { description: 'Renew car insurance' });
  const account = await app.openWebList({ tasks });
  // The time zone must reach the server first, or the profile would be rejected too.
  await expect.poll(async () => (await account.pull()).profile.timezone).toBe('Europe/London');
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 400, json: { code: 'limit_exceeded', message: 'Too many tasks' } }),
  );
  await page.getByRole('checkbox', { name: /^Done/ }).click();
  await getButton(page, /couldn’t be synced/).click();
  await expect(page.getByText('List is full')).toBeVisible();
});

scene('delete', async ({ app, page }) => {
  await openSettings(app);
  await getButton(page, /^Account/).click();
  await getButton(page, 'Delete account').click();
  await expect(getTextbox(page, 'Password')).toBeVisible();
});

scene('export', async ({ app, page }) => {
  await openSettings(app);
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Send')).toBeEnabled();
});

scene('export-offline', async ({ app, page }) => {
  await openSettings(app);
  await getButton(page, 'Export').click();
  await page.context().setOffline(true);
  await expect(page.getByText('Needs a connection')).toBeVisible();
});

scene('export-sent', async ({ app, page }) => {
  await openSettings(app);
  await getButton(page, 'Export').click();
  await getButton(page, 'Send').click();
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
});
