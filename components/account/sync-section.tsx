import { useMutation } from '@tanstack/react-query';
import { getLocalDate } from '@tickover/domain';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { useAccount } from './use-account';

const FAILURE_KEYS = {
  network: 'account.errors.network',
  server: 'account.errors.server',
  storage: 'account.sync.storageFailure',
} as const;

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDueDate, formatTime } = useFormatters();
  const { accountStore } = useStores();
  const showToast = useShowToast();
  const { lastSyncedAt, pendingCount } = useAccount((state) => state.sync);
  const syncing = useMutation({
    mutationFn: useAccount((state) => state.syncNow),
    onSuccess() {
      const { status, sync } = accountStore.getState();
      if (sync.failure) showToast({ message: t(FAILURE_KEYS[sync.failure]) });
      else if (status === 'web' && sync.pendingCount === 0) {
        showToast({ message: t('account.details.synced') });
      }
    },
  });

  function formatSyncTime(time: number): string {
    const date = formatDueDate(getLocalDate(time));
    return t('account.details.lastSyncedTime', { date, time: formatTime(format(time, 'HH:mm')) });
  }

  return (
    <>
      <Section title={t('account.details.syncTitle')}>
        <SectionRow
          icon="cloud-done-outline"
          label={t('account.details.lastSynced')}
          value={
            lastSyncedAt ? formatSyncTime(Date.parse(lastSyncedAt)) : t('account.details.notSynced')
          }
        />
        <SectionRow
          icon="cloud-upload-outline"
          label={t('account.details.pending')}
          value={
            pendingCount > 0
              ? t('account.details.changeCount', { count: pendingCount })
              : t('account.details.nothingPending')
          }
        />
      </Section>
      <Button
        variant="tonal"
        icon="sync-outline"
        label={t('account.details.syncNow')}
        isBusy={syncing.isPending}
        onPress={() => syncing.mutate()}
      />
    </>
  );
}
