import type { ReactNode } from 'react';

import { LazyTransferView } from '@/components/transfer/lazy-transfer-view';

export function BackupScreen(): ReactNode {
  return <LazyTransferView screenName="backup" />;
}
