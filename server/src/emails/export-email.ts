import type { CalendarDate, ExportRequest, Group, Language, Task } from '@tickover/domain';
import { escapeHtml, writeTasksCsv, writeTasksHtml } from '@tickover/formats';

import type { EmailContent } from '../mail/mailer';
import { joinParagraphs, renderPage, renderPanel, renderParagraph } from './layout';
import { LOCALIZATIONS } from './localization';

interface ExportEmailOptions {
  language: Language;
  format: ExportRequest['format'];
  today: CalendarDate;
  accountEmail: string;
  tasks: Task[];
  groups: Group[];
}

export function createExportEmail(options: ExportEmailOptions): EmailContent {
  const { language, format, today, accountEmail, tasks, groups } = options;
  const { texts, formatTaskCount, formatDate } = LOCALIZATIONS[language];
  const filename = `tickover-${today}.${format}`;
  const fileText =
    format === 'csv'
      ? writeTasksCsv(tasks, groups)
      : writeTasksHtml(tasks, groups, { language, today });

  const taskCount = formatTaskCount(tasks.length);
  const introduction = texts.export.introduction(formatDate(today));
  const hint = texts.export.hints[format];
  const footer = texts.export.footer(accountEmail);

  return {
    subject: texts.export.subject(format.toUpperCase()),
    html: renderPage({
      language,
      title: texts.export.title,
      previewText: introduction,
      contentHtml:
        renderParagraph(introduction) +
        renderPanel(`<strong>${filename}</strong><div style="font-size:14px">${taskCount}</div>`) +
        renderParagraph(hint),
      footerHtml: escapeHtml(footer),
    }),
    text: joinParagraphs([introduction, `${filename} (${taskCount})`, hint, footer]),
    attachments: [
      { filename, contentType: `text/${format}; charset=utf-8`, content: Buffer.from(fileText) },
    ],
  };
}
