import { buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';

const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13' });

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish', async ({ app, page }) => {
    await app.openDeviceList({ tasks: [rent] });

    await expect(page.getByRole('heading', { name: 'martes, 12 de enero de 2027' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });

  test('a language chosen in Appearance replaces it, also after a reload', async ({
    app,
    page,
  }) => {
    await app.openDeviceList({ tasks: [rent] });
    await page.getByRole('tab', { name: 'Ajustes' }).click();
    await page.getByRole('button', { name: 'Apariencia' }).click();

    await page.getByRole('radio', { name: 'Italiano' }).click();

    await page.getByRole('tab', { name: 'Lista' }).click();
    const row = page.getByRole('button', { name: 'Pay rent, scade mer 13 gen' });
    await expect(row).toBeVisible();
    await page.reload();
    await expect(row).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  });

  test('no other translation is downloaded', async ({ app, page }) => {
    const scriptDownloads: Promise<string>[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('.js')) scriptDownloads.push(response.text());
    });

    await app.openDeviceList({ tasks: [rent], path: '/settings' });
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

    const scripts = (await Promise.all(scriptDownloads)).join();
    expect(scripts.includes('Avisarme')).toBe(true);
    expect(scripts.includes('Avvisami')).toBe(false);
  });
});

test.describe('in an American browser', () => {
  test.use({ locale: 'en-US' });

  test('weeks start on Sunday', async ({ app, page }) => {
    await app.openDeviceList({ path: '/calendar' });

    await expect(page.getByText(/^(Sun|Mon)$/).first()).toHaveText('Sun');
  });

  test('times use the 12-hour clock', async ({ app, page }) => {
    await app.openDeviceList({ path: '/settings' });

    await expect(page.getByRole('button', { name: 'Reminder time, 9:00 AM' })).toBeVisible();
  });
});
