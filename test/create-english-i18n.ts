import { createInstance, type i18n as I18n } from 'i18next';

import notifications from '@/locales/en/notifications.json';

/** Holds the notification text only, for tests that render no screen. */
export function createEnglishI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { en: { translation: { notifications } } },
  });
  return i18n;
}
