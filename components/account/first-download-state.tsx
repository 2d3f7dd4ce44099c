import type { ReactNode } from 'react';

export function FirstDownloadState(): ReactNode {
  return null;
}
