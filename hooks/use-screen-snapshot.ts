import { useIsFocused } from '@react-navigation/native';
import type { ListSnapshot } from '@tickover/domain';
import { useSyncExternalStore } from 'react';

import { useStores } from './use-stores';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Like `useSnapshot`, but a change does not re-render a screen that is not focused. */
export function useScreenSnapshot(): ListSnapshot {
  const { listStore } = useStores();
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? listStore.subscribe : subscribeToNothing,
    () => listStore.getState().snapshot,
  );
}
