import { lazy, type ReactNode } from 'react';

import { TransferLayout } from '@/components/transfer/transfer-layout';
import { LazyContent } from '@/components/ui/lazy-content';

const BackupView = lazy(async () => ({
  default: (await import('@/components/transfer/transfer-views')).BackupView,
}));

export function BackupScreen(): ReactNode {
  return (
    <LazyContent placeholder={<TransferLayout screenName="backup" />}>
      <BackupView />
    </LazyContent>
  );
}
