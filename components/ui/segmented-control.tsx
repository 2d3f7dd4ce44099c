import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                weight="semibold"
                color={isSelected ? 'accentForeground' : 'secondaryText'}
                isCompact
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.button, backgroundColor: colors.background },
  touchTarget: { flex: 1, padding: SPACING.xs, borderRadius: RADIUS.button },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.segment,
    justifyContent: 'center',
    borderRadius: RADIUS.page,
  },
  selected: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
