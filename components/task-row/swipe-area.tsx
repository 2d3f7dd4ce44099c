import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/motion';
import { SWIPE_DISTANCE } from '@/constants/task-row';

import type { SwipeAreaProps } from './swipe-area-props';

export function SwipeArea({ testID, background, onSwipe, children }: SwipeAreaProps): ReactNode {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-SWIPE_DISTANCE.activation, SWIPE_DISTANCE.activation])
    .failOffsetY([-SWIPE_DISTANCE.failure, SWIPE_DISTANCE.failure])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onSwipe, event.translationX);
      offset.set(
        withTiming(0, { duration: DURATION_MS.checkbox }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <View>
      {isSwiping && background}
      <GestureDetector gesture={gesture}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
