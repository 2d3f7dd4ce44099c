import type { EmailTexts } from './email-texts';

export const ENGLISH_TEXTS: EmailTexts = {
  locale: 'en-GB',
  taskCount: { one: (count) => `${count} task`, other: (count) => `${count} tasks` },
  openApp: 'Open Tickover',
  reminder: {
    subject: (taskCount) => `${taskCount} due tomorrow`,
    priority: (priority) => `Priority ${priority}`,
    unlisted: (taskCount) => `Not shown here: ${taskCount}.`,
    footer: 'You get this email because reminders are on in Tickover.',
    unsubscribe: 'Turn off reminder emails',
  },
  export: {
    subject: (formatName) => `Your Tickover list (${formatName})`,
    title: 'Your list',
    introduction: (date) => `Attached is a copy of the list as it stood on ${date}.`,
    hints: {
      csv: 'Open it in a spreadsheet, or import it into Tickover.',
      html: 'Open it in a browser to read or print it.',
    },
    footer: (accountEmail) =>
      `Sent from the Tickover account of ${accountEmail}. If you weren’t expecting it, you can ignore this email.`,
  },
  reset: {
    subject: 'Your Tickover reset code',
    title: 'Reset your password',
    introduction: 'Enter this code in Tickover to choose a new password.',
    expiry: (minuteCount) => `It works once and expires in ${minuteCount} minutes.`,
    footer: 'If you didn’t ask for a code, ignore this email. Your password hasn’t changed.',
  },
  unsubscribe: {
    confirm: {
      title: 'Turn off reminders?',
      message:
        'You’ll no longer get an email the day before tasks are due. Your tasks stay as they are.',
    },
    done: {
      title: 'Reminders are off',
      message: 'You can turn them back on at any time in Settings.',
    },
    invalid: {
      title: 'This link doesn’t work',
      message:
        'It may be incomplete, or the account may have been deleted. You can also turn reminders off in Settings.',
    },
  },
};
