import { LANGUAGES } from '@tickover/domain';

import { createExportEmail } from '@/server/src/emails/export-email';
import { createReminderEmail } from '@/server/src/emails/reminder-email';
import { createResetEmail } from '@/server/src/emails/reset-email';
import { renderUnsubscribePage } from '@/server/src/emails/unsubscribe-page';
import { buildTasks } from '@/test/builders/rows';

import { expect, scene } from '../support/scene';

const APP_URL = 'https://tickover.example/';
const REMINDER_TASKS = [
  { description: 'Renew car insurance', priority: 1, groupName: 'Bills' },
  { description: 'Dentist check-up', priority: 2, groupName: 'Health' },
  { description: 'Return library books', priority: 3, groupName: null },
  {
    description: 'Send the meter reading to https://energy.example/accounts/48213/readings/january',
    priority: 4,
    groupName: 'Home',
  },
].map((task, index) => ({ ...task, id: String(index) }));

for (const language of LANGUAGES) {
  const emails = {
    reminder: createReminderEmail({
      language,
      dueDate: '2027-01-13',
      tasks: REMINDER_TASKS,
      taskCount: REMINDER_TASKS.length,
      appUrl: APP_URL,
      unsubscribeUrl: `${APP_URL}unsubscribe`,
    }),
    export: createExportEmail({
      language,
      format: 'csv',
      today: '2027-01-12',
      accountEmail: 'user@example.com',
      tasks: buildTasks(31),
      groups: [],
    }),
    reset: createResetEmail({ language, code: '40728153', lifetimeMinutes: 15 }),
  };

  for (const [emailName, { html }] of Object.entries(emails)) {
    scene(`${emailName}-${language}`, async ({ page }) => {
      await page.setContent(html);
      await expect(page.getByRole('heading')).toBeVisible();
    });
  }
}

scene('unsubscribe', async ({ page }) => {
  await page.setContent(renderUnsubscribePage('en', 'confirm'));
  await expect(page.getByRole('button')).toBeVisible();
});
