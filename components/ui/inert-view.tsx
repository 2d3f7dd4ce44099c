import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface InertViewProps {
  isInert: boolean;
  children: ReactNode;
}

/** Fills its parent, and hides its children from assistive technology while `isInert`. */
export function InertView({ isInert, children }: InertViewProps): ReactNode {
  return (
    <View aria-hidden={isInert} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
