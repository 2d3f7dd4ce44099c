import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { GroupDot } from './group-dot';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role' | 'style'> {
  label: string;
  icon?: IconName;
  groupColorIndex?: number;
  isSelected?: boolean;
  /** A radio or checkbox reports `isSelected` as its checked state. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  groupColorIndex,
  isSelected = false,
  role = 'button',
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        {groupColorIndex !== undefined && <GroupDot colorIndex={groupColorIndex} />}
        <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZE.chip,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  label: { flexShrink: 1 },
}));
