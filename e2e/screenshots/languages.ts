import { createSampleList } from '@/dev/sample-data';
import { translation as es } from '@/locales/es';
import { translation as fr } from '@/locales/fr';
import { translation as it } from '@/locales/it';

import { DEFAULT_TODAY } from '../support/app-driver';
import { expect, scene } from '../support/scene';

const TRANSLATIONS = { es, fr, it };

for (const language of ['es', 'fr', 'it'] as const) {
  const { bulk, calendar, editor, list, settings } = TRANSLATIONS[language];
  const options = { ...createSampleList(DEFAULT_TODAY), settings: { language } };

  scene(`${language}-list`, async ({ app, page }) => {
    await app.openDeviceList(options);
    await expect(page.getByRole('switch', { name: list.hideDone })).toBeVisible();
    await expect(page.getByTestId('task-row').first()).toBeVisible();
  });

  scene(`${language}-editor`, async ({ app, page }) => {
    await app.openDeviceList(options);
    await page.getByRole('button', { name: /^Pay rent,/ }).click();
    await expect(page.getByRole('textbox', { name: editor.description })).toBeVisible();
  });

  scene(`${language}-calendar`, async ({ app, page }) => {
    await app.openDeviceList({ ...options, path: '/calendar' });
    await expect(page.getByRole('button', { name: calendar.nextMonth })).toBeVisible();
  });

  scene(`${language}-bulk-tools`, async ({ app, page }) => {
    await app.openDeviceList({ ...options, path: '/bulk-tools' });
    await page.getByRole('button', { name: bulk.shift.title }).click();
    await expect(page.getByRole('button', { name: bulk.preview.chooseTasks })).toBeVisible();
  });

  scene(`${language}-settings`, async ({ app, page }) => {
    await app.openDeviceList({ ...options, path: '/settings' });
    await expect(page.getByRole('switch', { name: settings.reminders.notify })).toBeVisible();
  });
}
