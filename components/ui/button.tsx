import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { OPACITY, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'accentForeground' },
  tonal: { background: 'accentBackground', foreground: 'accentText' },
  danger: { background: 'overdueText', foreground: 'surface' },
  text: { background: 'transparent', foreground: 'accentText' },
  dangerText: { background: 'transparent', foreground: 'overdueText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isRound?: boolean;
  /** The alignment of a label that wraps. */
  textAlign?: 'center' | 'left';
  /** Limits text scaling, for a button in a bar of fixed height. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isRound,
  textAlign = 'center',
  isCompact,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const iconSize = size === 'small' ? 'sm' : 'md';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        size === 'small' && styles.small,
        background === 'transparent' && styles.borderless,
        isRound && styles.round,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'control' : 'body'}
        weight="semibold"
        color={foreground}
        isCompact={isCompact}
        style={[styles.label, { textAlign }]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
  borderless: {
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  round: { borderRadius: RADIUS.round },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
});
