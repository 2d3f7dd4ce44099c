import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { BackButton } from './back-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Screen } from './screen';

interface ScrollScreenProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button above the scrolling content. */
  onBack?: () => void;
  backLabel?: string;
  maxWidth?: keyof typeof MAX_WIDTH;
  children: ReactNode;
}

/** A screen whose padded, evenly spaced children scroll and stay clear of the keyboard. */
export function ScrollScreen({
  title,
  subtitle,
  onBack,
  backLabel,
  maxWidth = 'content',
  children,
}: ScrollScreenProps): ReactNode {
  const { isWide } = useTheme();
  // The scroll view has the full width, so that it also scrolls from beside the column.
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTH[maxWidth] }];
  return (
    <Screen maxWidth={null}>
      {isWide && <View style={styles.wideSpacer} />}
      {onBack && (
        <View style={columnStyle}>
          <BackButton label={backLabel} onPress={onBack} />
        </View>
      )}
      {/* On iOS, automaticallyAdjustKeyboardInsets also scrolls to the focused field. */}
      <KeyboardSafeView isEnabled={Platform.OS === 'android'}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {title && (
            <View style={styles.header}>
              <AppText variant="title" role="heading" isCompact>
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="control" weight="regular" color="secondaryText">
                  {subtitle}
                </AppText>
              )}
            </View>
          )}
          {children}
        </ScrollView>
      </KeyboardSafeView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  wideSpacer: { height: SPACING.lg },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  header: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
});
