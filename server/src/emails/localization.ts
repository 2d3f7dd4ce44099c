import type { CalendarDate, Language } from '@tickover/domain';

import type { EmailTexts } from './texts/email-texts';
import { ENGLISH_TEXTS } from './texts/en';
import { SPANISH_TEXTS } from './texts/es';
import { FRENCH_TEXTS } from './texts/fr';
import { ITALIAN_TEXTS } from './texts/it';

type DateFormatter = (date: CalendarDate) => string;

interface Localization {
  texts: EmailTexts;
  formatTaskCount: (taskCount: number) => string;
  formatWeekday: DateFormatter;
  formatMonth: DateFormatter;
  formatDate: DateFormatter;
}

function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): DateFormatter {
  // `new Date('YYYY-MM-DD')` is midnight UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (date) => dateFormat.format(new Date(date));
}

function createLocalization(texts: EmailTexts): Localization {
  const { locale } = texts;
  const pluralRules = new Intl.PluralRules(locale);
  const numberFormat = new Intl.NumberFormat(locale);

  return {
    texts,
    formatTaskCount(taskCount) {
      const category = pluralRules.select(taskCount) === 'one' ? 'one' : 'other';
      return texts.taskCount[category](numberFormat.format(taskCount));
    },
    formatWeekday: createDateFormatter(locale, { weekday: 'long' }),
    formatMonth: createDateFormatter(locale, { month: 'short', year: 'numeric' }),
    formatDate: createDateFormatter(locale, { dateStyle: 'long' }),
  };
}

export const LOCALIZATIONS: Record<Language, Localization> = {
  en: createLocalization(ENGLISH_TEXTS),
  es: createLocalization(SPANISH_TEXTS),
  fr: createLocalization(FRENCH_TEXTS),
  it: createLocalization(ITALIAN_TEXTS),
};
