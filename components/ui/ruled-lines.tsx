import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BORDER, SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface RuledLinesProps {
  lineHeight?: number;
  color?: ColorName;
}

/** Draws empty lines over the area of its parent, up to one window high, without resizing it. */
export function RuledLines({
  lineHeight = SIZE.row,
  color = 'divider',
}: RuledLinesProps): ReactNode {
  const { colors } = useTheme();
  const lineCount = Math.ceil(useWindowDimensions().height / lineHeight);
  const lineStyle = { height: lineHeight, borderBottomColor: colors[color] };
  return (
    <View style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, lineStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  line: { borderBottomWidth: BORDER.thin },
});
