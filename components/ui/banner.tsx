import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { FirstLineIcon } from './first-line-icon';
import type { IconName } from './icon';
import { useAnnouncement } from './use-announcement';

const TONE_COLORS = {
  info: { background: 'accentBackground', foreground: 'accentText' },
  error: { background: 'overdueBackground', foreground: 'overdueText' },
} as const;

interface BannerProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A message that stays on the screen. Screen readers announce it. */
export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <FirstLineIcon textVariant="control" name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText variant="control" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Button
            variant={tone === 'error' ? 'dangerText' : 'text'}
            size="small"
            textAlign="left"
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginBottom: -SPACING.md },
});
