import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/ui/app-mark';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  /** A question and the link that answers it, at the bottom of the screen. */
  footer?: { question: string; linkLabel: string; onPress: () => void };
  children: ReactNode;
}

/** The frame of the sign-in, sign-up and password reset screens. */
export function AuthLayout({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: AuthLayoutProps): ReactNode {
  const { isTablet, isWide, isShort, isStacked } = useTheme();
  // Where height is scarce, the form and its footer take the space of the mark.
  const hasMark = !isShort && !isStacked;
  const isCentered = isTablet || isWide;
  return (
    <ScrollScreen maxWidth="form" onBack={onBack}>
      <View
        style={[
          styles.page,
          hasMark && !onBack && styles.withoutBack,
          isCentered && styles.centered,
        ]}
      >
        <View style={styles.header}>
          {hasMark && <AppMark size={SIZE.markMedium} />}
          <AppText variant="title" role="heading" isCompact style={hasMark && styles.title}>
            {title}
          </AppText>
          <AppText color="secondaryText">{subtitle}</AppText>
        </View>
        <View role="form" style={[styles.form, !isCentered && styles.filling]}>
          {children}
        </View>
        {footer && (
          <View style={styles.footer}>
            <AppText color="secondaryText" style={styles.question}>
              {footer.question}
            </AppText>
            <Button variant="text" label={footer.linkLabel} onPress={footer.onPress} />
          </View>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.xxl, paddingTop: SPACING.lg, paddingHorizontal: SPACING.sm },
  // Takes the height of the back button, so that the mark does not move between screens.
  withoutBack: { marginTop: SIZE.touchTarget },
  centered: { justifyContent: 'center' },
  header: { gap: SPACING.xs },
  title: { marginTop: SPACING.md },
  form: { gap: SPACING.lg },
  filling: { flexGrow: 1 },
  question: { textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
