import type { ReactNode } from 'react';

export function BulkToolsScreen(): ReactNode {
  return null;
}
