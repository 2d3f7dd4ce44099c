import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_COLORS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';

export function GroupDot({ colorIndex }: { colorIndex: number }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: GROUP_COLORS[colorIndex] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: SIZE.groupDot, height: SIZE.groupDot, borderRadius: RADIUS.round },
});
