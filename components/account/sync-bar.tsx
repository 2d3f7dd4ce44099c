import type { ReactNode } from 'react';

export function SyncBar(): ReactNode {
  return null;
}
