import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/layout';

import { ErrorBanner } from './error-banner';
import { TransferCard } from './transfer-card';
import type { FilePicker } from './use-file-picker';

const SOURCE_FORMATS = [
  'spreadsheet',
  'todoist',
  'ticktick',
  'outlook',
  'googleTasks',
  'icalendar',
] as const;

export function ImportStart({ picker }: { picker: FilePicker }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TransferCard
        icon="download-outline"
        title={t('transfer.import.startTitle')}
        detail={t('transfer.import.startDetail')}
      >
        <ErrorBanner message={picker.errorMessage} />
        <Button
          label={t('transfer.import.chooseFile')}
          isBusy={picker.isBusy}
          onPress={picker.pickFile}
        />
      </TransferCard>
      <Section title={t('transfer.import.sourcesTitle')}>
        {SOURCE_FORMATS.map((format) => (
          <View key={format} style={styles.source}>
            <AppText>{t(`transfer.formats.${format}`)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`transfer.import.sources.${format}`)}
            </AppText>
          </View>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  source: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
