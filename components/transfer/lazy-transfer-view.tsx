import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

import { TransferLayout } from './transfer-layout';

function loadViews(): Promise<typeof import('./transfer-views')> {
  return import('./transfer-views');
}

/** Unlike `React.lazy`, it can repeat a download that failed in an offline browser. */
export function LazyTransferView({ screenName }: { screenName: 'import' | 'backup' }): ReactNode {
  const { t } = useTranslation();
  const {
    data: views,
    isError,
    refetch,
  } = useQuery({ queryKey: ['transferViews'], queryFn: loadViews, staleTime: Infinity });

  if (views) return screenName === 'import' ? <views.ImportView /> : <views.BackupView />;
  return (
    <TransferLayout screenName={screenName}>
      {isError ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.export.offline')}
          message={t('transfer.downloadFailed')}
        >
          <Button label={t('common.tryAgain')} isRound onPress={() => void refetch()} />
        </EmptyState>
      ) : undefined}
    </TransferLayout>
  );
}
