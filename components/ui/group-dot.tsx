import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_COLORS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

export function GroupDot({ colorIndex }: { colorIndex: number }): ReactNode {
  const size = Math.round(SIZE.groupDot * Math.min(useTheme().fontScale, MAX_COMPACT_FONT_SCALE));
  const backgroundColor = GROUP_COLORS[colorIndex];
  return <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.round },
});
