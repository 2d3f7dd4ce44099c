import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: BORDER.thin, backgroundColor: colors.divider },
}));
