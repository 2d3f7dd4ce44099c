import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Fills its parent. Assistive technology skips it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
