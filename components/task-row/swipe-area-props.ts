import type { ReactNode } from 'react';

export interface SwipeAreaProps {
  testID: string;
  /** Drawn behind `children` during a swipe. */
  background: ReactNode;
  /** `distance` is negative for a swipe to the left. */
  onSwipe: (distance: number) => void;
  children: ReactNode;
}
