import { buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';

test('an empty note opens ready to type, and its text survives a reload', async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ description: 'Dentist' })] });

  await page.getByRole('button', { name: 'Add notes: Dentist' }).click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeFocused();
  await page.keyboard.type('Bring the form');
  await expect(page.getByText('Saved')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Bring the form')).toBeVisible();
});

test('typing continues at the end of the tapped line', async ({ app, page }) => {
  const task = buildTask({ notes: 'First\nSecond\nThird' });
  await app.openDeviceList({ tasks: [task], path: `/notes/${task.id}` });

  await page.getByText('Second').click();
  await page.keyboard.type(' line');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'First\nSecond line\nThird',
  );
});

test("the browser's Back saves what was just typed", async ({ app, page }) => {
  await app.openDeviceList({ tasks: [buildTask({ description: 'Dentist' })] });
  await page.getByRole('button', { name: 'Add notes: Dentist' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Bring the form');

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Open notes: Dentist' })).toBeVisible();
});
