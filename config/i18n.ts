import './plural-rules';

import { type Language, LANGUAGES, type Preferences } from '@tickover/domain';
import type { Locale } from 'date-fns';
import { createInstance, type i18n as I18n } from 'i18next';

import * as english from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english.translation };
  }
}

interface LanguageBundle {
  translation: object;
  dateLocale: Locale;
}

// English is the fallback language, so it is in the main bundle.
const BUNDLE_LOADERS: Record<Language, () => Promise<LanguageBundle>> = {
  en: () => Promise.resolve(english),
  es: () => import('@/locales/es'),
  fr: () => import('@/locales/fr'),
  it: () => import('@/locales/it'),
};

const dateLocales = new Map<string, Locale>();

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english.translation } },
    initAsync: false,
    // React escapes text, and notifications are escaped where they are shown.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** With `system`, returns the first of `languageTags` that the app is translated into. */
export function resolveLanguage(
  preference: Preferences['language'],
  languageTags: string[],
): Language {
  if (preference !== 'system') return preference;
  return languageTags.map((languageTag) => languageTag.split('-')[0]).find(isLanguage) ?? 'en';
}

/** Rejects in a browser that cannot download the bundle of `language`. */
export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  const { translation, dateLocale } = await BUNDLE_LOADERS[language]();
  dateLocales.set(language, dateLocale);
  i18n.addResourceBundle(language, 'translation', translation);
}

export function getDateLocale(language: string): Locale {
  return dateLocales.get(language) ?? english.dateLocale;
}
