import { createSampleList, createStressList } from '@/dev/sample-data';

import { DEFAULT_TODAY } from '../support/app-driver';
import { expect, scene } from '../support/scene';

const PATH = '/calendar';

scene('month', async ({ app, page }) => {
  await app.openDeviceList({ ...createSampleList(DEFAULT_TODAY), path: PATH });
  await page.getByRole('radio', { name: 'Thursday 14 January' }).click();
  await expect(page.getByTestId('forecast-row').first()).toBeAttached();
});

scene('six-rows', async ({ app, page }) => {
  const today = '2027-05-12';
  await app.openDeviceList({ ...createStressList(today), now: `${today}T08:00Z`, path: PATH });
  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible();
});

scene('empty', async ({ app, page }) => {
  await app.openDeviceList({ now: '2027-09-15T08:00Z', path: PATH });
  await expect(page.getByRole('heading', { name: 'September 2027' })).toBeVisible();
});
