import type { ReactNode } from 'react';

export function EditorHost(): ReactNode {
  return null;
}
