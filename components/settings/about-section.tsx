import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { API_URL } from '@/config/environment';
import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-stores';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useServices();
  const showToast = useShowToast();

  function openPrivacyPage(): void {
    openLink(new URL('/privacy.html', API_URL).href).catch(() =>
      showToast({ message: t('settings.about.privacyFailed') }),
    );
  }

  return (
    <Section title={t('settings.about.title')}>
      {/* The server hosts the page, and a build may have no server. */}
      {API_URL !== '' && (
        <SectionRow
          label={t('settings.about.privacy')}
          icon="shield-checkmark-outline"
          onPress={openPrivacyPage}
        />
      )}
      <SectionRow
        label={t('settings.about.version')}
        icon="information-circle-outline"
        value={Constants.expoConfig?.version}
      />
    </Section>
  );
}
