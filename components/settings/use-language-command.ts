import type { Preferences } from '@tickover/domain';
import { useTranslation } from 'react-i18next';

import { loadLanguage, resolveLanguage } from '@/config/i18n';
import { useServices } from '@/hooks/use-services';
import { useShowToast, useUpdateSettings } from '@/hooks/use-stores';

/** Returns a function that stores a language preference once its translation has loaded. */
export function useLanguageCommand(): (preference: Preferences['language']) => Promise<void> {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  return async (preference) => {
    const language = resolveLanguage(preference, services.getDeviceLocale().languageTags);
    try {
      await loadLanguage(i18n, language);
    } catch {
      showToast({ message: t('settings.appearance.languageUnavailable') });
      return;
    }
    await updateSettings({ language: preference });
  };
}
