import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

/** A raised surface with no padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
