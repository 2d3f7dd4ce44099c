import type { ExportRequest } from '@tickover/domain';

/** All text of the emails and of the unsubscribe page in one language. */
export interface EmailTexts {
  /** The BCP 47 tag for dates, numbers and plural rules. */
  locale: string;
  /** `count` is the formatted number. */
  taskCount: Record<'one' | 'other', (count: string) => string>;
  openApp: string;
  reminder: {
    subject: (taskCount: string) => string;
    priority: (priority: number) => string;
    unlisted: (taskCount: string) => string;
    footer: string;
    unsubscribe: string;
  };
  export: {
    subject: (formatName: string) => string;
    title: string;
    introduction: (date: string) => string;
    hints: Record<ExportRequest['format'], string>;
    footer: (accountEmail: string) => string;
  };
  reset: {
    subject: string;
    title: string;
    introduction: string;
    expiry: (minuteCount: number) => string;
    footer: string;
  };
  unsubscribe: Record<'confirm' | 'done' | 'invalid', { title: string; message: string }>;
}
