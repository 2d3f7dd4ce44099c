import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** A centred explanation for an empty, failed or finished screen. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const messageMaxWidth = MAX_WIDTH.text * useTheme().fontScale;
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size="xl" color="accentText" />
        </View>
      )}
      <AppText variant="heading" role="heading" aria-level={1} style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" style={[styles.text, { maxWidth: messageMaxWidth }]}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  iconCircle: {
    width: SIZE.emptyStateIcon,
    height: SIZE.emptyStateIcon,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentBackground,
  },
  text: { width: '100%', textAlign: 'center' },
  actions: { maxWidth: '100%', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
}));
