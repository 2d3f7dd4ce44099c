import type { ReactNode } from 'react';

/** A phone detaches a screen that is not shown, so it cannot take the focus. */
export function ScreenFocusScope({ children }: { children: ReactNode }): ReactNode {
  return children;
}
