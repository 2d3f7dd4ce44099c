import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';

type DeferredComponents = typeof import('./deferred-components');

let loadedComponents: DeferredComponents | undefined;

async function loadComponents(): Promise<DeferredComponents> {
  loadedComponents ??= await import('./deferred-components');
  return loadedComponents;
}

/** Loads the chunk once the list is on screen, so that the rest of the app also opens offline. */
export function usePreloadDeferredComponents(): void {
  const isListReady = useStore(useStores().listStore, (state) => state.status === 'ready');
  useEffect(() => {
    if (!isListReady) return;
    // A failure is repeated, and reported, when one of the components is shown.
    const timer = setTimeout(() => void loadComponents().catch(() => undefined));
    return () => clearTimeout(timer);
  }, [isListReady]);
}

/**
 * Unlike `React.lazy`, the result renders at once when the chunk is preloaded, and the error
 * boundary's retry repeats a failed download. It renders nothing at start-up, while the snapshot holds
 * only the List's first page.
 */
export function deferComponent(name: keyof DeferredComponents): ComponentType {
  return function DeferredComponent(): ReactNode {
    const [components, setComponents] = useState(loadedComponents);
    const [loadError, setLoadError] = useState<unknown>();
    const isStarting = useStore(useStores().accountStore, (state) => state.status === 'starting');
    useEffect(() => void loadComponents().then(setComponents, setLoadError), []);

    if (loadError) throw loadError;
    const Component = components?.[name];
    return Component && !isStarting && <Component />;
  };
}
