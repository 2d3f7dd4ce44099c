import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { RuledLines } from '@/components/ui/ruled-lines';
import { SIZE } from '@/constants/layout';
import { EMPTY_STATE_LINE_COUNT } from '@/constants/list';
import { useTheme } from '@/hooks/use-theme';

/** Centres `children` in a gap between the ruled lines of a page that is `height` high. */
export function EmptyPage({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactNode {
  // A short page has no room for ruled lines around `children`.
  if (useTheme().isShort) return <View>{children}</View>;

  const topLineCount = Math.max(0, Math.floor((height / SIZE.row - EMPTY_STATE_LINE_COUNT) / 2));
  return (
    <View style={{ minHeight: height }}>
      <View style={{ height: topLineCount * SIZE.row }}>
        <RuledLines />
      </View>
      <View style={styles.gap}>{children}</View>
      <Divider />
      <View style={styles.bottomLines}>
        <RuledLines />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { minHeight: EMPTY_STATE_LINE_COUNT * SIZE.row, justifyContent: 'center' },
  bottomLines: { flexGrow: 1 },
});
