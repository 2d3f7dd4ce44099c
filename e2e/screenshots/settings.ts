import { GROUP_COLOR_COUNT } from '@tickover/domain';

import { PREVIEW_PENDING_KEY } from '@/dev/preview-notifier';
import { createSampleList } from '@/dev/sample-data';
import { buildGroup } from '@/test/builders/rows';

import { DEFAULT_TODAY } from '../support/app-driver';
import { denyNotifications } from '../support/preview-notifications';
import { expect, scene } from '../support/scene';

const sampleList = createSampleList(DEFAULT_TODAY);
const groupsScreen = { ...sampleList, path: '/settings/groups' };

scene('device', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, path: '/settings' });
  await expect(page.getByRole('switch', { name: 'Remind me the day before' })).toBeChecked();
});

scene('notifications-denied', async ({ app, page }) => {
  await denyNotifications(page);
  await app.openDeviceList({ ...sampleList, path: '/settings' });
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
});

scene('scheduling-failed', async ({ app, page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'unreadable'), PREVIEW_PENDING_KEY);
  await app.openDeviceList({ ...sampleList, path: '/settings' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

scene('reminder-time', async ({ app, page }) => {
  await app.openDeviceList({ ...sampleList, path: '/settings' });
  await page.getByRole('button', { name: /^Reminder time/ }).click();
  await expect(page.getByRole('button', { name: 'OK' })).toBeVisible();
});

scene('web', async ({ app, page }) => {
  await app.openWebList({ groups: sampleList.groups, path: '/settings' });
  await expect(page.getByRole('button', { name: 'Manage groups, 4' })).toBeVisible();
});

scene('appearance', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings/appearance' });
  await expect(page.getByRole('radio', { name: 'Standard' })).toBeChecked();
});

scene('groups', async ({ app, page }) => {
  await app.openDeviceList(groupsScreen);
  await expect(page.getByRole('button', { name: 'Rename Home' })).toBeVisible();
});

scene('groups-empty', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings/groups' });
  await expect(page.getByText('No groups yet')).toBeVisible();
});

scene('groups-many', async ({ app, page }) => {
  const groups = Array.from({ length: 500 }, (_, index) =>
    buildGroup({
      name: `Renovation of the upstairs bathroom ${index + 1}`,
      colorIndex: index % GROUP_COLOR_COUNT,
    }),
  );
  await app.openDeviceList({ groups, path: '/settings/groups' });
  await expect(page.getByRole('button', { name: 'New group' })).toBeInViewport();
});

scene('group-rename-error', async ({ app, page }) => {
  await app.openDeviceList(groupsScreen);
  await page.getByRole('button', { name: 'Rename Bills' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('home');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You already have a group called')).toBeVisible();
});

scene('group-colour', async ({ app, page }) => {
  await app.openDeviceList(groupsScreen);
  await page.getByRole('button', { name: /^Colour of Bills/ }).click();
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();
});

scene('group-delete', async ({ app, page }) => {
  await app.openDeviceList(groupsScreen);
  await page.getByRole('button', { name: 'Delete Home' }).click();
  await expect(page.getByText('will lose their group')).toBeVisible();
});
