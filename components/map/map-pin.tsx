import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { BORDER, RADIUS } from '@/constants/layout';
import { MAP_PIN } from '@/constants/map';

/** A square with three round corners, turned so that the fourth is at the bottom of the view. */
export function MapPin({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.bounds}>
      <View style={styles.head}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    width: MAP_PIN.size * Math.SQRT2,
    height: MAP_PIN.size * Math.SQRT2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  head: {
    width: MAP_PIN.size,
    height: MAP_PIN.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAP_PIN.size / 2,
    borderBottomRightRadius: 0,
    borderWidth: BORDER.medium,
    borderColor: MAP_PIN.outlineColor,
    backgroundColor: MAP_PIN.color,
    boxShadow: SHADOWS.card,
    transform: [{ rotate: '45deg' }],
  },
  dot: {
    width: MAP_PIN.dotSize,
    height: MAP_PIN.dotSize,
    borderRadius: RADIUS.round,
    backgroundColor: MAP_PIN.outlineColor,
  },
});
