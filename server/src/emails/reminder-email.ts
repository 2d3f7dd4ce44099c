import { type CalendarDate, getDayOfMonth, type Language } from '@tickover/domain';
import { escapeHtml } from '@tickover/formats';

import type { EmailContent } from '../mail/mailer';
import type { ReminderTask } from '../repositories/reminder-tasks';
import {
  COLORS,
  joinParagraphs,
  renderLinkButton,
  renderPage,
  renderParagraph,
  TABLE_ATTRIBUTES,
} from './layout';
import { LOCALIZATIONS } from './localization';

interface ReminderEmailOptions {
  language: Language;
  dueDate: CalendarDate;
  tasks: ReminderTask[];
  /** Includes the tasks that are not listed. */
  taskCount: number;
  appUrl: string;
  unsubscribeUrl: string;
}

const PREVIEW_TASK_COUNT = 3;
/** As in the app's list: priority 1 is filled, priority 2 is outlined, and the others are plain. */
const PRIORITY_STYLES: Record<number, string | undefined> = {
  1: `border:2px solid ${COLORS.accent};background:${COLORS.accent};color:${COLORS.accentForeground}`,
  2: `border:2px solid ${COLORS.accent};color:${COLORS.accentText}`,
};
const PLAIN_PRIORITY_STYLE = `padding:2px;color:${COLORS.secondaryText}`;

function renderTaskRow(task: ReminderTask, priorityLabel: string): string {
  const cellStyle = `padding:14px 0;border-bottom:1px solid ${COLORS.divider}`;
  const priorityStyle = PRIORITY_STYLES[task.priority] ?? PLAIN_PRIORITY_STYLE;
  const groupHtml = task.groupName
    ? `<div style="font-size:13px;color:${COLORS.secondaryText}">${escapeHtml(task.groupName)}</div>`
    : '';
  return `<tr>
<td width="36" valign="top" style="${cellStyle}"><div role="img" aria-label="${priorityLabel}" style="width:20px;border-radius:7px;font-size:13px;line-height:20px;font-weight:700;text-align:center;${priorityStyle}">${task.priority}</div></td>
<td style="${cellStyle}">${escapeHtml(task.description)}${groupHtml}</td>
</tr>`;
}

function renderDayNumber(date: CalendarDate, monthLabel: string): string {
  return `<div style="font-size:34px;line-height:36px;font-weight:700;color:${COLORS.accent}">${getDayOfMonth(date)}</div>
<div style="font-size:12px;font-weight:600;letter-spacing:1px;text-transform:uppercase;white-space:nowrap;color:${COLORS.secondaryText}">${monthLabel}</div>`;
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createReminderEmail(options: ReminderEmailOptions): EmailContent {
  const { language, dueDate, tasks, taskCount, appUrl, unsubscribeUrl } = options;
  const { texts, formatTaskCount, formatWeekday, formatMonth, formatDate } =
    LOCALIZATIONS[language];
  const { reminder } = texts;
  const subject = reminder.subject(formatTaskCount(taskCount));
  const weekday = capitalizeFirstLetter(formatWeekday(dueDate));

  const rows = tasks.map((task) => renderTaskRow(task, reminder.priority(task.priority)));
  const lines = tasks.map(({ description, priority, groupName }) => {
    const details = [reminder.priority(priority), groupName].filter(Boolean).join(', ');
    return `- ${description} (${details})`;
  });
  const unlistedCount = taskCount - tasks.length;
  const notices = unlistedCount > 0 ? [reminder.unlisted(formatTaskCount(unlistedCount))] : [];

  return {
    subject,
    html: renderPage({
      language,
      title: weekday,
      subtitle: subject,
      previewText: tasks
        .slice(0, PREVIEW_TASK_COUNT)
        .map((task) => task.description)
        .join(' · '),
      headerAsideHtml: renderDayNumber(dueDate, formatMonth(dueDate)),
      contentHtml: `<table ${TABLE_ATTRIBUTES}>${rows.join('\n')}</table>${notices.map(renderParagraph).join('')}${renderLinkButton(texts.openApp, appUrl)}`,
      footerHtml: `${reminder.footer}<br><a href="${escapeHtml(unsubscribeUrl)}" style="display:inline-block;padding:12px 0;color:${COLORS.accentText}">${reminder.unsubscribe}</a>`,
    }),
    text: joinParagraphs([
      `${weekday} ${formatDate(dueDate)}\n${subject}`,
      lines.join('\n'),
      ...notices,
      `${texts.openApp}\n${appUrl}`,
      reminder.footer,
      `${reminder.unsubscribe}\n${unsubscribeUrl}`,
    ]),
    // RFC 8058 one-click unsubscribe.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
