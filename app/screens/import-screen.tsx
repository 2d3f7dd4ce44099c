import { lazy, type ReactNode } from 'react';

import { TransferLayout } from '@/components/transfer/transfer-layout';
import { LazyContent } from '@/components/ui/lazy-content';

const ImportView = lazy(async () => ({
  default: (await import('@/components/transfer/transfer-views')).ImportView,
}));

export function ImportScreen(): ReactNode {
  return (
    <LazyContent placeholder={<TransferLayout screenName="import" />}>
      <ImportView />
    </LazyContent>
  );
}
