import type { ReactNode } from 'react';

import { LazyTransferView } from '@/components/transfer/lazy-transfer-view';

export function ImportScreen(): ReactNode {
  return <LazyTransferView screenName="import" />;
}
