import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In a browser, gesture handlers need no root view, so their library can load after the List. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}
