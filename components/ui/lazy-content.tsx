import { type ReactNode, Suspense, useDeferredValue } from 'react';

interface LazyContentProps {
  placeholder: ReactNode;
  children: ReactNode;
}

/**
 * Shows `placeholder` until the `React.lazy` components in `children` have loaded. React keeps a
 * Suspense fallback on screen for at least 300 ms; a deferred render has no such minimum.
 */
export function LazyContent({ placeholder, children }: LazyContentProps): ReactNode {
  const shouldRenderChildren = useDeferredValue(true, false);
  return (
    <Suspense fallback={placeholder}>{shouldRenderChildren ? children : placeholder}</Suspense>
  );
}
