import { LANGUAGE_PREFERENCES, TEXT_SIZES, THEME_PREFERENCES } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguageCommand } from '@/components/settings/use-language-command';
import { OptionList } from '@/components/ui/option-list';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/constants/settings';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting, useUpdateSettings } from '@/hooks/use-stores';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const chooseLanguage = useLanguageCommand();
  const theme = useSetting('theme');
  const textSize = useSetting('textSize');
  const language = useSetting('language');

  return (
    <ScrollScreen
      title={t('settings.appearance.title')}
      backLabel={t('settings.title')}
      onBack={() => navigation.goBack()}
    >
      <Section title={t('settings.appearance.theme')}>
        <SegmentedControl
          label={t('settings.appearance.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.appearance.themes.${value}`),
          }))}
          value={theme}
          onChange={(value) => void updateSettings({ theme: value })}
          style={styles.segments}
        />
      </Section>
      <Section
        title={t('settings.appearance.textSize')}
        footer={t('settings.appearance.textSizeFooter')}
      >
        <View style={styles.options}>
          <OptionList
            label={t('settings.appearance.textSize')}
            options={TEXT_SIZES.map((value) => ({
              value,
              label: t(`settings.appearance.textSizes.${value}`),
            }))}
            selectedValue={textSize}
            onSelect={(value) => void updateSettings({ textSize: value })}
          />
        </View>
      </Section>
      <Section title={t('settings.appearance.language')}>
        <View style={styles.options}>
          <OptionList
            label={t('settings.appearance.language')}
            options={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label:
                value === 'system'
                  ? t('settings.appearance.systemLanguage')
                  : LANGUAGE_NAMES[value],
            }))}
            selectedValue={language}
            onSelect={(value) => void chooseLanguage(value)}
          />
        </View>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  segments: { margin: SPACING.md },
  options: { padding: SPACING.xs },
});
