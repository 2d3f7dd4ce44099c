import { buildGroup, buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';
import {
  denyNotifications,
  emitNotificationEvent,
  getPendingNotifications,
} from './support/preview-notifications';

const rent = buildTask({ description: 'Pay rent', dueDate: '2027-01-13', recurrence: 'monthly' });

test('acceptance check 12: a task due tomorrow is notified today at 09:00', async ({
  app,
  page,
}) => {
  await app.openDeviceList({ tasks: [rent], now: '2027-01-12T08:00Z' });

  await expect
    .poll(() => getPendingNotifications(page))
    .toEqual([
      {
        id: rent.id,
        fireAt: Date.parse('2027-01-12T09:00Z'),
        text: { title: 'Pay rent', body: 'Due tomorrow' },
      },
    ]);
});

test('acceptance check 12: web storage has no local notification', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [rent] });
  await expect.poll(() => getPendingNotifications(page)).toHaveLength(1);

  await app.openWebList({ tasks: [rent] });

  await expect(page.getByRole('checkbox', { name: 'Done: Pay rent' })).toBeVisible();
  await expect.poll(() => getPendingNotifications(page)).toEqual([]);
});

test('a new reminder time keeps its local hour in summer time', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ dueDate: '2027-07-02' })], path: '/settings' });

  await page.getByRole('button', { name: 'Reminder time, 09:00' }).click();
  await page.getByRole('textbox', { name: 'Reminder time' }).fill('18:30');
  await page.getByRole('button', { name: 'OK' }).click();

  await expect
    .poll(() => getPendingNotifications(page))
    .toMatchObject([{ fireAt: Date.parse('2027-07-01T18:30+01:00') }]);
});

test.describe('after a move to another time zone', () => {
  // Chromium accepts a time zone override from only one client.
  test.use({ timezoneId: '' });

  test('the reminder keeps its local time and the task its date', async ({ app, page }) => {
    await app.openDeviceList({ tasks: [buildTask({ dueDate: '2027-01-20' })] });
    await expect.poll(() => getPendingNotifications(page)).toHaveLength(1);
    const session = await page.context().newCDPSession(page);

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await page.clock.fastForward('01:00');

    await expect
      .poll(() => getPendingNotifications(page))
      .toMatchObject([{ fireAt: Date.parse('2027-01-19T09:00+09:00') }]);
    await expect(page.getByTestId('task-row')).toContainText('Wed 20 Jan');
  });
});

test('the Done action ticks the task and schedules its successor', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [rent] });
  await expect.poll(() => getPendingNotifications(page)).toHaveLength(1);

  await emitNotificationEvent(page, { action: 'done', taskId: rent.id });

  await expect(page.getByRole('checkbox', { name: 'Done: Pay rent' }).first()).toBeChecked();
  await expect
    .poll(() => getPendingNotifications(page))
    .toMatchObject([{ fireAt: Date.parse('2027-02-12T09:00Z') }]);
});

test('a denied permission shows the banner with the switch off', async ({ app, page }) => {
  await denyNotifications(page);
  await app.openDeviceList({ tasks: [rent], path: '/settings' });

  await expect(page.getByText('Notifications are turned off for Tickover')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Remind me the day before' })).not.toBeChecked();
  expect(await getPendingNotifications(page)).toEqual([]);
});

test('the reminder switch of web storage reaches the server', async ({ app, page }) => {
  const account = await app.openWebList({ path: '/settings', now: null });

  await page.getByRole('switch', { name: 'Email me the day before' }).click();

  await expect.poll(async () => (await account.pull()).profile.remindersOn).toBe(false);
});

test('deleting the filtered group returns the List to All', async ({ app, page }) => {
  const bills = buildGroup({ name: 'Bills' });
  await app.openDeviceList({
    tasks: [{ ...rent, groupId: bills.id }],
    groups: [bills],
    settings: { groupFilter: bills.id },
    path: '/settings/groups',
  });

  await page.getByRole('button', { name: 'Delete Bills' }).click();
  await expect(page.getByText('1 task will lose its group.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('tab', { name: 'List' }).click();

  await expect(page.getByRole('tab', { name: 'All' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('checkbox', { name: 'Done: Pay rent' })).toBeVisible();
});

test('the theme is kept after a reload', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings/appearance' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Back to Settings' }).click();
  await expect(page.getByRole('button', { name: 'Appearance, Dark' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Appearance, Dark' })).toBeVisible();
});

test('the Privacy row opens the privacy page', async ({ app, page }) => {
  await app.openDeviceList({ path: '/settings' });

  const popupPromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Privacy' }).click();

  await expect((await popupPromise).getByRole('heading', { level: 1 })).toHaveText('Privacy');
});
