import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';

/** Shows its children for the checkbox animation, then collapses to no height. */
export function CollapsingRow({ children }: { children: ReactNode }): ReactNode {
  const height = useSharedValue(-1);
  const animatedStyle = useAnimatedStyle(() => (height.get() < 0 ? {} : { height: height.get() }));

  function startCollapse(fullHeight: number): void {
    if (height.get() >= 0) return;
    height.set(fullHeight);
    height.set(
      withDelay(DURATION_MS.checkbox, withTiming(0, { duration: DURATION_MS.rowCollapse })),
    );
  }

  return (
    <Animated.View aria-hidden style={[styles.row, animatedStyle]}>
      <View onLayout={(event) => startCollapse(event.nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { overflow: 'hidden', pointerEvents: 'none' } });
