import { getLocalDate, type ListSnapshot } from '@tickover/domain';
import { type Backup, planRestore } from '@tickover/formats';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SectionRow, sectionRowStyles } from '@/components/ui/section-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { ErrorBanner } from './error-banner';
import { TransferCard } from './transfer-card';
import { usePreferencesTransfer } from './use-preferences-transfer';
import { waitForPaint } from './wait-for-paint';

const COUNT_NAMES = ['added', 'recovered', 'updated', 'unchanged', 'addedGroups'] as const;

interface RestorePreviewProps {
  fileName: string;
  backup: Backup;
  onRestored: (taskCount: number) => void;
  onCancel: () => void;
}

export function RestorePreview({
  fileName,
  backup,
  onRestored,
  onCancel,
}: RestorePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { listStore } = useStores();
  const showToast = useShowToast();
  const { setPreferences } = usePreferencesTransfer();
  const [shouldRestorePreferences, setShouldRestorePreferences] = useState(true);
  // While the write runs, the store already shows its result; the counts stay those from before it.
  const [snapshotBeforeWrite, setSnapshotBeforeWrite] = useState<ListSnapshot | null>(null);
  const currentSnapshot = useScreenSnapshot();
  const isBusy = snapshotBeforeWrite !== null;
  const createdAt = Date.parse(backup.createdAt);
  const { counts, exceededLimit } = planRestore(
    snapshotBeforeWrite ?? currentSnapshot,
    backup,
    createdAt,
  );
  const shownCountNames = COUNT_NAMES.filter((name) => counts[name] > 0);

  async function restoreBackup(): Promise<void> {
    setSnapshotBeforeWrite(currentSnapshot);
    await waitForPaint();
    const plan = await listStore
      .getState()
      .commitChange((snapshot, now) => planRestore(snapshot, backup, now));
    if (!plan) return setSnapshotBeforeWrite(null);
    if (shouldRestorePreferences && !(await setPreferences(plan.preferences))) {
      showToast({ message: t('transfer.restore.preferencesFailed') });
    }
    onRestored(plan.tasks.length);
  }

  return (
    <>
      <TransferCard
        icon="archive-outline"
        title={fileName}
        detail={t('transfer.restore.createdOn', {
          date: formatDate(getLocalDate(createdAt), 'weekdayDateYear'),
        })}
      />
      <Section
        title={t('transfer.restore.countsTitle')}
        footer={t('transfer.restore.countsFootnote')}
      >
        {(shownCountNames.length > 0 ? shownCountNames : COUNT_NAMES.slice(0, 1)).map((name) => (
          <SectionRow
            key={name}
            label={t(`transfer.restore.counts.${name}`)}
            value={t('transfer.count', { value: counts[name] })}
          />
        ))}
      </Section>
      <Section footer={t('transfer.restore.preferencesFootnote')}>
        <SwitchRow
          label={t('transfer.restore.includePreferences')}
          isOn={shouldRestorePreferences}
          onChange={setShouldRestorePreferences}
          style={sectionRowStyles.row}
        />
      </Section>
      <ErrorBanner message={exceededLimit && t(`common.limits.${exceededLimit}`)} />
      <Button
        label={t('transfer.restore.confirm')}
        isBusy={isBusy}
        isDisabled={exceededLimit !== null}
        onPress={() => void restoreBackup()}
      />
      <Button variant="text" label={t('common.cancel')} isDisabled={isBusy} onPress={onCancel} />
    </>
  );
}
