import { useSyncExternalStore } from 'react';

function subscribeToViewport(listener: () => void): () => void {
  window.visualViewport?.addEventListener('resize', listener);
  window.visualViewport?.addEventListener('scroll', listener);
  return () => {
    window.visualViewport?.removeEventListener('resize', listener);
    window.visualViewport?.removeEventListener('scroll', listener);
  };
}

function getCoveredHeight(): number {
  const viewport = window.visualViewport;
  // Pinch zoom also shrinks the visual viewport.
  if (viewport?.scale !== 1) return 0;
  const visibleBottom = viewport.offsetTop + viewport.height;
  return Math.max(0, Math.floor(document.documentElement.clientHeight - visibleBottom));
}

/** Returns the height of the page that an on-screen keyboard covers, or 0 while it is hidden. */
export function useKeyboardInset(): number {
  return useSyncExternalStore(subscribeToViewport, getCoveredHeight);
}
