import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import markImage from '@/assets/images/mark.png';
import { useTheme } from '@/hooks/use-theme';

const CORNER_RADIUS_RATIO = 0.24;

export function AppMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const borderRadius = size * CORNER_RADIUS_RATIO;
  return (
    <View aria-hidden style={{ width: size, borderRadius, backgroundColor: colors.brand }}>
      <Image source={markImage} alt="" style={{ width: size, height: size }} />
    </View>
  );
}
