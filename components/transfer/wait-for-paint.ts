import { PAINT_DELAY_MS } from '@/constants/transfer';

/** Lets a state change paint before long synchronous work. Unlike a frame callback, a timer also runs in a hidden tab. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
}
