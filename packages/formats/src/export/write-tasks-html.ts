import {
  addCalendarDays,
  type CalendarDate,
  getTaskStatus,
  type Group,
  hasNotes,
  type Language,
  type Task,
} from '@tickover/domain';

import { memoize } from '../memoize';
import { HTML_LABELS, type HtmlLabels } from './html-labels';
import { HTML_STYLES } from './html-styles';

interface HtmlExportOptions {
  language: Language;
  /** The user's local date. It dates the document and decides which tasks are overdue. */
  today: CalendarDate;
}

interface RowContext {
  labels: HtmlLabels;
  today: CalendarDate;
  groupNames: Map<string | null, string>;
  formatDate(date: CalendarDate): string;
  formatWeekday(date: CalendarDate): string;
}

const REFERENCE_SUNDAY = '2023-01-01';

/** Escapes text for an element's content or a quoted attribute value. */
export function escapeHtml(text: string): string {
  const entities: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    "'": '&#39;',
  };
  return text.replace(/[&<>"']/g, (character) => entities[character]);
}

// `new Date('YYYY-MM-DD')` is midnight UTC, so formatting in UTC keeps the date in every time zone.
function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: CalendarDate) => string {
  const dateFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return memoize((date) => dateFormat.format(new Date(date)));
}

function renderRecurrence(task: Task, { labels, formatDate, formatWeekday }: RowContext): string {
  if (task.recurrence === 'none') return '';
  const dayCount = task.recurrenceDays ?? 1;
  const dayLabel = dayCount === 1 ? labels.recurrences.daily : labels.formatDayInterval(dayCount);
  const label = task.recurrence === 'everyNDays' ? dayLabel : labels.recurrences[task.recurrence];
  const details = [
    task.recurrenceWeekdays
      ?.map((weekday) => formatWeekday(addCalendarDays(REFERENCE_SUNDAY, weekday)))
      .join(', '),
    task.recurrenceFromCompletion && labels.fromCompletion,
    task.recurrenceEndDate && labels.formatEndDate(formatDate(task.recurrenceEndDate)),
  ].filter(Boolean);
  return label + details.map((detail) => `<small>${detail}</small>`).join('');
}

function renderRow(task: Task, context: RowContext): string {
  const status = getTaskStatus(task, context.today);
  const description = escapeHtml(task.description);
  const notes = hasNotes(task) ? `<div class="notes">${escapeHtml(task.notes)}</div>` : '';
  const isDue = status === 'overdue' || status === 'dueToday';
  const cells = [
    task.done ? '☑' : '☐',
    task.priority,
    (task.done ? `<s>${description}</s>` : description) + notes,
    context.formatDate(task.dueDate) + (isDue ? `<small>${context.labels[status]}</small>` : ''),
    escapeHtml(context.groupNames.get(task.groupId) ?? ''),
    renderRecurrence(task, context),
  ];
  return `<tr class="${status}">${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
}

function renderTable(tasks: readonly Task[], context: RowContext): string {
  const headerCells = context.labels.columns.map((column) => `<th scope="col">${column}</th>`);
  return `<table>
<thead><tr>${headerCells.join('')}</tr></thead>
<tbody>
${tasks.map((task) => renderRow(task, context)).join('\n')}
</tbody>
</table>`;
}

/** Returns a self-contained, printable document with one row for each task in the given order. */
export function writeTasksHtml(
  tasks: readonly Task[],
  groups: readonly Group[],
  { language, today }: HtmlExportOptions,
): string {
  const labels = HTML_LABELS[language];
  const { locale } = labels;
  const context: RowContext = {
    labels,
    today,
    groupNames: new Map(groups.map(({ id, name }) => [id, name])),
    formatDate: createDateFormatter(locale, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    formatWeekday: createDateFormatter(locale, { weekday: 'short' }),
  };
  const doneCount = tasks.filter((task) => task.done).length;
  const counts = labels.formatCounts(
    (tasks.length - doneCount).toLocaleString(locale),
    doneCount.toLocaleString(locale),
  );

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tickover · ${labels.title}</title>
<style>${HTML_STYLES}</style>
</head>
<body>
<main>
<header>
<p class="brand">Tickover</p>
<h1>${labels.title}</h1>
<p>${context.formatDate(today)} · ${counts}</p>
</header>
${tasks.length > 0 ? renderTable(tasks, context) : `<p class="empty">${labels.emptyList}</p>`}
</main>
</body>
</html>
`;
}
