import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTheme } from '@/hooks/use-theme';

import { useAccount } from './use-account';

/** Replaces the List's empty state until the account's first download is complete. */
export function FirstDownloadState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFailed = useAccount(({ sync }) => sync.failure !== null);
  const retrying = useMutation({ mutationFn: useAccount((state) => state.syncNow) });

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('account.sync.downloadFailedTitle')}
        message={t('account.sync.downloadFailedMessage')}
      >
        <Button
          isRound
          label={t('common.tryAgain')}
          isBusy={retrying.isPending}
          onPress={() => retrying.mutate()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('account.sync.downloadTitle')}
      message={t('account.sync.downloadMessage')}
    >
      <ActivityIndicator aria-label={t('account.sync.downloadTitle')} color={colors.accent} />
    </EmptyState>
  );
}
