import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';

import { AppText, type TextAppearance } from './app-text';
import { Icon, type IconName } from './icon';
import { SwitchIndicator } from './switch-indicator';
import { Touchable } from './touchable';

interface SwitchRowProps extends Pick<TextAppearance, 'variant' | 'isCompact'> {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  icon?: IconName;
  switchPosition?: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  icon,
  switchPosition = 'end',
  variant,
  isCompact,
  style,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, switchPosition === 'start' && styles.reversed, style]}
    >
      {icon && <Icon name={icon} color="accentText" />}
      <AppText variant={variant} isCompact={isCompact} style={styles.label}>
        {label}
      </AppText>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZE.touchTarget },
  reversed: { flexDirection: 'row-reverse', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
