import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Icon } from '@/components/ui/icon';
import type { ColorName } from '@/constants/colors';
import { BORDER, RADIUS } from '@/constants/layout';
import { COLUMN_WIDTH, ROW_SIZE } from '@/constants/task-row';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

interface DoneCheckboxProps {
  label: string;
  isChecked: boolean;
  color: ColorName;
  onPress: () => void;
}

/** The Done cell of a row: a touch target of the row's full height. */
export function DoneCheckbox({ label, isChecked, color, onPress }: DoneCheckboxProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      disableText
      size={ROW_SIZE.checkbox}
      fillColor={colors[color]}
      bounceEffectIn={isMotionReduced ? 1 : undefined}
      iconComponent={isChecked && <Icon name="checkmark" size="sm" color="surface" />}
      innerIconStyle={styles.outline}
      style={styles.cell}
      onPress={onPress}
      // The library always registers a long press, which would otherwise discard a slow tap.
      onLongPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cell: { width: COLUMN_WIDTH.done, justifyContent: 'center', borderRadius: RADIUS.page },
  outline: { borderWidth: BORDER.medium },
});
