import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { BORDER, RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

/** A sheet of paper with an accent left edge. It clips its children. */
export function PaperPage({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.page, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  page: {
    overflow: 'hidden',
    borderRadius: RADIUS.page,
    borderLeftWidth: BORDER.pageEdge,
    borderLeftColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
