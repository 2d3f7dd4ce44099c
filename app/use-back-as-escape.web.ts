import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

/** The copy keeps `history.state`, by which the navigator identifies the current entry. */
function duplicateHistoryEntry(): void {
  history.pushState(history.state, '');
}

/**
 * While `isEnabled`, the browser's Back acts as the Escape key, which closes the top dialog or sheet.
 * Back consumes an extra history entry, so it stays on the page even when that is the first entry.
 */
export function useBackAsEscape(isEnabled: boolean): void {
  const isRemovingEntryRef = useRef(false);

  const handlePopState = useEffectEvent((event: PopStateEvent) => {
    if (!isEnabled && !isRemovingEntryRef.current) return;
    event.stopImmediatePropagation();
    if (isRemovingEntryRef.current) {
      isRemovingEntryRef.current = false;
      return;
    }
    // The sheet stays open when only a dialog closes, or when it asks before discarding.
    duplicateHistoryEntry();
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  });

  // A layout effect runs before the navigator adds its own listener, so this one is called first.
  useLayoutEffect(() => {
    const listener = (event: PopStateEvent): void => handlePopState(event);
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  }, []);

  useEffect(() => {
    if (!isEnabled) return;
    duplicateHistoryEntry();
    return () => {
      isRemovingEntryRef.current = true;
      history.back();
    };
  }, [isEnabled]);
}
