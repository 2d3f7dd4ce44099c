import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InertView } from '@/components/ui/inert-view';

/** Keeps a screen that is not shown out of the Tab order, and restores its focus on return. */
export function ScreenFocusScope({ children }: { children: ReactNode }): ReactNode {
  return <InertView isInert={!useIsFocused()}>{children}</InertView>;
}
