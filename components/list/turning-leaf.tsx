import { type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RuledLines } from '@/components/ui/ruled-lines';
import { PAGE_TURN } from '@/constants/list';
import { DURATION_MS } from '@/constants/motion';

import { useLeafStyles } from './use-leaf-styles';

/**
 * An empty leaf that turns about the left edge of its parent when `pageIndex` changes. It ignores
 * touches, so the new page under it is usable at once. With reduced motion, Reanimated skips it.
 */
export function TurningLeaf({ pageIndex }: { pageIndex: number }): ReactNode {
  const styles = useLeafStyles();
  const previousPageIndex = useRef(pageIndex);
  const progress = useSharedValue(1);
  const isForward = useSharedValue(true);

  useEffect(() => {
    if (pageIndex === previousPageIndex.current) return;
    isForward.set(pageIndex > previousPageIndex.current);
    previousPageIndex.current = pageIndex;
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: DURATION_MS.pageTurn, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [pageIndex, isForward, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const turnedFraction = isForward.get() ? progress.get() : 1 - progress.get();
    return {
      opacity: 1 - progress.get() ** 3,
      transform: [
        { perspective: PAGE_TURN.perspective },
        { rotateY: `${-turnedFraction * PAGE_TURN.angleDegrees}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.leaf, animatedStyle]}>
      <RuledLines />
    </Animated.View>
  );
}
