import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface KeyboardSafeViewProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Fills its parent and ends above the keyboard. Edge-to-edge Android does not resize the window. */
export function KeyboardSafeView({ isEnabled = true, children }: KeyboardSafeViewProps): ReactNode {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView knows its position in its parent, but not in the window.
  const [windowOffset, setWindowOffset] = useState(0);

  return (
    <View
      ref={containerRef}
      style={styles.fill}
      onLayout={() => containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isEnabled}
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
