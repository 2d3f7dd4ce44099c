import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';

const FADE_IN = FadeIn.duration(DURATION_MS.fade);

export function FadeInView(props: ViewProps): ReactNode {
  return <Animated.View entering={FADE_IN} {...props} />;
}
