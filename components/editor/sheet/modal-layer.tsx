import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the window. Android's back button and VoiceOver's escape gesture call `onDismiss`. It has no
 * `aria-modal`, which would also hide the toast; the app root hides the screens behind it.
 */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={label}
      // A flattened view does not receive the escape gesture.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
