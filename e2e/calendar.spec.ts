import { buildTask, buildTasks } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';

test('acceptance check 8: a day opens its list, and Add pre-fills its date', async ({
  app,
  page,
}) => {
  const tasks = [...buildTasks(2, { dueDate: '2027-01-14' }), buildTask()];
  await app.openDeviceList({ tasks, path: '/calendar' });

  await page.getByRole('button', { name: 'Thursday 14 January 2027, 2 tasks' }).click();
  await expect(page.getByTestId('task-row').filter({ visible: true })).toHaveCount(2);
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByText('Thu 14 Jan 2027')).toBeVisible();
});

test('Back from a day returns to the month that a swipe opened', async ({ app, page }) => {
  await app.openDeviceList({ path: '/calendar' });

  await page.getByRole('button', { name: 'Saturday 16 January 2027' }).hover();
  await page.mouse.down();
  await page.mouse.move(80, 260, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Monday 15 February 2027' }).click();
  await page.getByRole('button', { name: 'Back to Calendar' }).click();

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a six-row month is fully visible at 320 by 568 with the largest text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openDeviceList({
    tasks: [3, 10, 17, 24, 31].map((day) =>
      buildTask({ dueDate: `2027-05-${String(day).padStart(2, '0')}` }),
    ),
    settings: { textSize: 'extraLarge' },
    now: '2027-05-12T08:00Z',
    path: '/calendar',
  });

  await expect(page.getByTestId('month-grid')).toBeInViewport({ ratio: 1 });
});
