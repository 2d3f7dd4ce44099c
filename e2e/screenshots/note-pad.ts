import { createStressList } from '@/dev/sample-data';
import { buildTask } from '@/test/builders/rows';

import { type AppDriver, DEFAULT_TODAY } from '../support/app-driver';
import { failStorageWrites } from '../support/fail-storage-writes';
import { expect, scene } from '../support/scene';

const NOTES = [
  'Appointment at 10:20',
  '37 Balmoral Road, Newport',
  'Park behind the surgery',
  '',
  'Ask about the night guard, and whether the next visit can be on a Saturday',
  'https://example.com/booking',
].join('\n');

async function openNotePad(app: AppDriver, notes: string): Promise<void> {
  const task = buildTask({ description: 'Dentist check-up', dueDate: '2027-01-13', notes });
  await app.openDeviceList({ tasks: [task], path: `/notes/${task.id}` });
  await expect(app.page.getByRole('heading', { name: task.description })).toBeVisible();
}

scene('reading', ({ app }) => openNotePad(app, NOTES));

scene('empty', ({ app }) => openNotePad(app, ''));

scene('too-long', async ({ app, page }) => {
  await openNotePad(app, '');
  await page.getByRole('textbox', { name: 'Notes' }).fill(`${NOTES}\n`.repeat(120));
  await expect(page.getByText('Shorten them to save')).toBeVisible();
});

scene('save-failed', async ({ app, page }) => {
  await openNotePad(app, '');
  await failStorageWrites(page);
  await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
  await expect(page.getByText('Your text is still here')).toBeVisible();
});

scene('unknown-task', async ({ app, page }) => {
  await app.openDeviceList({ path: '/notes/unknown' });
  await expect(page.getByText('Task not found')).toBeVisible();
});

scene('long-text', async ({ app, page }) => {
  const [firstTask, secondTask] = createStressList(DEFAULT_TODAY).tasks;
  const task = buildTask({
    description: firstTask.description,
    notes: `${NOTES}\n${secondTask.description}`,
  });
  await app.openDeviceList({ tasks: [task], path: `/notes/${task.id}` });
  await expect(page.getByRole('heading', { name: /^Compare the renewal quote/ })).toBeVisible();
});
