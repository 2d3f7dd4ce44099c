import type { View } from 'react-native';

import { isMotionReduced } from '@/hooks/use-reduced-motion.web';

/**
 * Runs a Web Animation on `view`, unless the user prefers reduced motion. The List animates this
 * way in a browser, so that it does not wait for the download of Reanimated.
 */
export function animateView(
  view: View | HTMLElement | null,
  keyframes: PropertyIndexedKeyframes,
  options: KeyframeAnimationOptions,
): void {
  if (!(view instanceof HTMLElement) || isMotionReduced()) return;
  view.animate(keyframes, options);
}
