import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SHEET_SIZE } from '@/constants/editor';

/** Scrolls the focused input into view when the keyboard changes the height of the viewport. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  // `scrollIntoView` would also scroll the sheet's containers while the sheet moves.
  function revealFocusedInput(): void {
    const viewport: HTMLElement | undefined = scrollViewRef.current?.getScrollableNode();
    const input = viewport?.querySelector('input:focus, textarea:focus');
    if (!viewport || !input) return;
    const [inputBox, viewportBox] = [input, viewport].map((node) => node.getBoundingClientRect());
    const hiddenHeight = inputBox.bottom + SHEET_SIZE.focusMargin - viewportBox.bottom;
    if (hiddenHeight > 0)
      viewport.scrollTop += Math.min(hiddenHeight, inputBox.top - viewportBox.top);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      onLayout={revealFocusedInput}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
