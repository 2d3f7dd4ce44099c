import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { FirstLineIcon } from './first-line-icon';
import { useAnnouncement } from './use-announcement';

/** Renders nothing when `message` is undefined. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <FirstLineIcon textVariant="caption" name="alert-circle" size="sm" color="overdueText" />
      <AppText variant="caption" color="overdueText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1, minWidth: 0 },
});
