import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  SHEET_STATE,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_SIZE } from '@/constants/editor';

/** Scrolls the focused input into view when the keyboard changes the height of the viewport. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const { animatedSheetState } = useBottomSheetInternal();

  function revealFocusedInput(): void {
    const viewportHeight = viewportHeightRef.current;
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + SHEET_SIZE.focusMargin - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedOffset)) });
      },
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeightRef.current = nativeEvent.layout.height;
    revealFocusedInput();
  }

  // The library undoes any scrolling while the sheet moves, as it does when the keyboard opens.
  useAnimatedReaction(
    () => animatedSheetState.get() === SHEET_STATE.EXTENDED,
    (isAtRest, wasAtRest) => {
      if (isAtRest && wasAtRest === false) scheduleOnRN(revealFocusedInput);
    },
  );

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      contentContainerStyle={styles.grow}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
