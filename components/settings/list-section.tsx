import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGroups, useSetting } from '@/hooks/use-stores';

export function ListSection({ canExport }: { canExport: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = useGroups();
  const theme = useSetting('theme');

  return (
    <Section title={t('settings.list.title')}>
      <SectionRow
        label={t('settings.groups.title')}
        icon="pricetags-outline"
        value={String(groups.length)}
        onPress={() => navigation.navigate('Groups')}
      />
      {canExport && (
        <SectionRow
          label={t('settings.list.export')}
          icon="paper-plane-outline"
          onPress={() => navigation.navigate('Export')}
        />
      )}
      <SectionRow
        label={t('settings.list.import')}
        icon="download-outline"
        onPress={() => navigation.navigate('Import')}
      />
      <SectionRow
        label={t('settings.list.backup')}
        icon="archive-outline"
        onPress={() => navigation.navigate('Backup')}
      />
      <SectionRow
        label={t('settings.appearance.title')}
        icon="contrast-outline"
        value={t(`settings.appearance.themes.${theme}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
    </Section>
  );
}
