import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GROUP_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { SWATCH_SIZE } from '@/constants/settings';

interface ColorSwatchProps {
  colorIndex: number;
  size: keyof typeof SWATCH_SIZE;
}

export function ColorSwatch({ colorIndex, size }: ColorSwatchProps): ReactNode {
  return (
    <View
      style={{
        width: SWATCH_SIZE[size],
        height: SWATCH_SIZE[size],
        borderRadius: RADIUS.round,
        backgroundColor: GROUP_COLORS[colorIndex],
      }}
    />
  );
}
