import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Screen } from './screen';

/** A screen for paper pages, with a margin in the wide layout. */
export function PageScreen({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useTheme();
  return (
    <Screen>
      <View style={[styles.content, isWide && styles.wideContent]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: SPACING.xs },
  wideContent: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.xxl },
});
