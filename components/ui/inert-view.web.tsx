import { type ReactNode, useEffect, useRef } from 'react';

import type { InertViewProps } from './inert-view';

/** Keeps focus out of its children while `isInert`, then returns it to where it was. */
export function InertView({ isInert, children }: InertViewProps): ReactNode {
  const lastFocusedElement = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isInert) lastFocusedElement.current?.focus({ preventScroll: true });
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
