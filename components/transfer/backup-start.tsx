import { writeBackup, writeTasksCsv } from '@tickover/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useServices } from '@/hooks/use-services';
import { useStores, useToday } from '@/hooks/use-stores';

import { ErrorBanner } from './error-banner';
import { ShareCard } from './share-card';
import { TransferCard } from './transfer-card';
import type { FilePicker } from './use-file-picker';
import { usePreferencesTransfer } from './use-preferences-transfer';

export function BackupStart({ picker }: { picker: FilePicker }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { getPreferences } = usePreferencesTransfer();
  const snapshot = useScreenSnapshot();
  const today = useToday();
  const unreadableRowCount = useStore(useStores().listStore, (state) => state.unreadableRowCount);

  return (
    <>
      {unreadableRowCount > 0 && (
        <ErrorBanner message={t('transfer.backup.unreadableRows', { count: unreadableRowCount })} />
      )}
      <ShareCard
        icon="archive-outline"
        title={t('transfer.backup.saveTitle')}
        detail={t('transfer.backup.saveDetail', { count: snapshot.tasks.length })}
        button={{ label: t('transfer.backup.save') }}
        createFile={() => ({
          name: `tickover-backup-${today}.json`,
          mimeType: 'application/json',
          text: writeBackup(snapshot, getPreferences(), clock.getNow()),
        })}
      />
      <TransferCard
        icon="arrow-undo-outline"
        title={t('transfer.restore.title')}
        detail={t('transfer.restore.detail')}
      >
        <ErrorBanner message={picker.errorMessage} />
        <Button
          variant="tonal"
          label={t('transfer.restore.chooseFile')}
          isBusy={picker.isBusy}
          onPress={picker.pickFile}
        />
      </TransferCard>
      <ShareCard
        icon="grid-outline"
        title={t('transfer.backup.csvTitle')}
        detail={t('transfer.backup.csvDetail')}
        button={{ label: t('transfer.backup.csv'), variant: 'tonal' }}
        createFile={() => ({
          name: `tickover-${today}.csv`,
          mimeType: 'text/csv',
          text: writeTasksCsv(snapshot.tasks, snapshot.groups),
        })}
      />
    </>
  );
}
