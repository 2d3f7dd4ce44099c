import { buildTask } from '@/test/builders/rows';

import { applyTool, expandTool, setToolDate } from './support/bulk-tools';
import { expect, test } from './support/fixtures';

test('acceptance check 6: a shift moves the incomplete task and leaves the done task', async ({
  app,
  page,
}) => {
  const tasks = [
    buildTask({ description: 'Incomplete task', dueDate: '2027-06-05' }),
    buildTask({ description: 'Done task', dueDate: '2027-06-05', done: true }),
  ];
  await app.openDeviceList({ tasks, path: '/bulk-tools' });

  await expandTool(page, 'Shift incomplete');
  await setToolDate(page, 'Anchor date', '2027-06-01');
  await setToolDate(page, 'New date', '2027-06-08');
  await applyTool(page, 'Shift');
  await expect(page.getByText('Shifted 1 task 7 days later')).toBeVisible();
  await page.goto('/');

  await expect(page.getByTestId('task-row')).toHaveText([
    /Done task.*Sat 5 Jun/,
    /Incomplete task.*Sat 12 Jun/,
  ]);
});

test('acceptance check 7: a purge deletes only the task completed before the cutoff', async ({
  app,
  page,
}) => {
  const tasks = [
    buildTask({ description: 'Done on 1 April', done: true, completedAt: '2026-04-01T12:00:00Z' }),
    buildTask({ description: 'Done on 20 April', done: true, completedAt: '2026-04-20T12:00:00Z' }),
  ];
  await app.openDeviceList({ tasks, path: '/bulk-tools' });

  await expandTool(page, 'Purge completed');
  await setToolDate(page, 'Completed before', '2026-04-15');
  await applyTool(page, 'Purge');
  await expect(page.getByText('Deleted 1 completed task')).toBeVisible();
  await page.goto('/');

  await expect(page.getByTestId('task-row')).toHaveText([/Done on 20 April/]);
});
