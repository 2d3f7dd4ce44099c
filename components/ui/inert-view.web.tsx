import { type ReactNode, useEffect, useRef } from 'react';

import type { InertViewProps } from './inert-view';

/** Keeps focus out of its children while `isInert`, then returns it unless it is elsewhere. */
export function InertView({ isInert, children }: InertViewProps): ReactNode {
  const lastFocusedElement = useRef<HTMLElement>(null);

  useEffect(() => {
    const isFocusLost = document.activeElement === document.body;
    if (!isInert && isFocusLost) lastFocusedElement.current?.focus({ preventScroll: true });
  }, [isInert]);

  return (
    <div
      inert={isInert}
      aria-hidden={isInert}
      onFocus={(event) => {
        lastFocusedElement.current = event.target;
      }}
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
        isolation: 'isolate',
      }}
    >
      {children}
    </div>
  );
}
