// The sheet extends behind the keyboard and pads its content by the keyboard's height. The library's
// own keyboard handling is unused: it misses a keyboard that is already open, and it needs
// `BottomSheetTextInput`, which throws in a browser.

import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/colors';
import { SHEET_DRAG_THRESHOLD, SHEET_DURATION_MS, SHEET_SIZE } from '@/constants/editor';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { useKeyboardInset } from '@/hooks/use-keyboard-inset';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { ModalLayer } from './modal-layer';
import { SheetScrollView } from './sheet-scroll-view';

interface SheetProps {
  /** The accessible name. */
  label: string;
  /** The height above the keyboard or the home bar. The default is the height of the content. */
  preferredHeight?: number;
  /** Stays above the keyboard while `children` scroll. */
  footer: ReactNode;
  /** Called on a swipe, a backdrop press, back or Escape. Resolves to false to stay open. */
  onDismiss: () => Promise<boolean>;
  children: ReactNode;
}

const IS_PHONE = Platform.OS !== 'web';
const ANIMATION = { duration: SHEET_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DRAG_RANGE: [number, number] = [-SHEET_DRAG_THRESHOLD, SHEET_DRAG_THRESHOLD];
const FADE_IN = FadeIn.duration(SHEET_DURATION_MS);
// In a browser an exit animation leaves a focusable copy of the sheet in the page.
const FADE_OUT = IS_PHONE ? FadeOut.duration(SHEET_DURATION_MS) : undefined;
const SLIDE_OUT = IS_PHONE ? SlideOutDown.duration(SHEET_DURATION_MS) : undefined;

/** A wide browser window shows the sheet as a centred dialog. */
function useIsCentered(): boolean {
  return useTheme().isWide && !IS_PHONE;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background, useIsCentered() && styles.centeredBackground]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  const isCentered = useIsCentered();
  return (
    <View testID="sheet-handle" style={styles.handleArea}>
      {!isCentered && <View style={styles.handle} />}
    </View>
  );
}

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  label,
  preferredHeight,
  footer,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const bottomInset = Math.max(useKeyboardInset(), insets.bottom);
  const isCentered = useIsCentered();
  const sheetRef = useRef<BottomSheet>(null);
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const maxHeight = windowHeight - insets.top - SHEET_SIZE.topGap - SHEET_SIZE.handleArea;
  const height = preferredHeight && Math.min(preferredHeight + bottomInset, maxHeight);
  const isHeightLimited = height === maxHeight;
  const sheetHeight = (height ?? measuredHeight) + SHEET_SIZE.handleArea;

  async function handleSwipeClose(): Promise<void> {
    if (!(await onDismiss())) sheetRef.current?.expand();
  }

  return (
    <ModalLayer label={label} onDismiss={() => void onDismiss()}>
      <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('editor.close')}
          tabIndex={IS_PHONE ? undefined : -1}
          onPress={() => void onDismiss()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View exiting={SLIDE_OUT} style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={[sheetHeight]}
          bottomInset={isCentered ? (windowHeight - sheetHeight) / 2 : 0}
          // Otherwise its container hides overflow, and a browser scrolls it to a focused input.
          detached
          enableDynamicSizing={false}
          enableOverDrag={false}
          enablePanDownToClose
          // In a browser that gesture would block text selection and touch scrolling.
          enableContentPanningGesture={IS_PHONE}
          activeOffsetY={DRAG_RANGE}
          failOffsetX={DRAG_RANGE}
          animationConfigs={ANIMATION}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => void handleSwipeClose()}
        >
          <View
            testID="sheet-content"
            style={[styles.content, { height, maxHeight, paddingBottom: bottomInset }]}
            onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
          >
            <SheetScrollView>{children}</SheetScrollView>
            <View style={[styles.footer, isHeightLimited && styles.footerRule]}>{footer}</View>
          </View>
        </BottomSheet>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SHEET_SIZE.maxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  centeredBackground: { borderRadius: RADIUS.sheet, boxShadow: SHADOWS.floating },
  handleArea: { height: SHEET_SIZE.handleArea, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: SHEET_SIZE.handleWidth,
    height: SHEET_SIZE.handleHeight,
    borderRadius: RADIUS.round,
    backgroundColor: colors.switchTrack,
  },
  // Absolute, so that its height does not depend on the animated height of its parent.
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footerRule: { borderTopWidth: BORDER.thin, borderTopColor: colors.divider },
}));
