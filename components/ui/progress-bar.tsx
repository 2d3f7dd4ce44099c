import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: SIZE.progressBar,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentBackground,
  },
  fill: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
