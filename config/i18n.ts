import type { Language, Preferences } from '@tickover/domain';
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

const BUNDLE_LOADERS: Partial<Record<Language, () => Promise<LanguageBundle>>> = {};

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

/** With `system`, returns the first of `languageTags` that the app is translated into. */
export function resolveLanguage(
  preference: Preferences['language'],
  languageTags: string[],
): Language {
  if (preference !== 'system') return preference;
  const languageCodes = languageTags.map((languageTag) => languageTag.split('-')[0]);
  return (
    languageCodes.find((code): code is Language => code === 'en' || code in BUNDLE_LOADERS) ?? 'en'
  );
}

/** Loads a language other than English on first use. */
export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  const bundle = await BUNDLE_LOADERS[language]?.();
  if (!bundle) return;
  dateLocales.set(language, bundle.dateLocale);
  i18n.addResourceBundle(language, 'translation', bundle.translation);
}

export function getDateLocale(language: string): Locale {
  return dateLocales.get(language) ?? english.dateLocale;
}
