import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { DURATION_MS } from '@/constants/motion';

import { animateView } from './animate-view.web';

function fadeIn(view: View | null): void {
  animateView(view, { opacity: [0, 1] }, { duration: DURATION_MS.fade });
}

export function FadeInView(props: ViewProps): ReactNode {
  return <View ref={fadeIn} {...props} />;
}
