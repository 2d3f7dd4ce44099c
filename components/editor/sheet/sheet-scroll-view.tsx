import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from 'react-native';

import { SHEET_SIZE } from '@/constants/editor';

/** Scrolls the focused input into view when the keyboard changes the height of the viewport. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + SHEET_SIZE.focusMargin - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedOffset)) });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      contentContainerStyle={styles.grow}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
