import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface SectionRowProps {
  label: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Truncated to one line in a row with `onPress`. */
  value?: string;
  /** Red, with no chevron. */
  isDestructive?: boolean;
  /** Without it the row only displays `value`. */
  onPress?: () => void;
}

export function SectionRow({
  label,
  icon,
  leading,
  value,
  isDestructive = false,
  onPress,
}: SectionRowProps): ReactNode {
  const { isStacked } = useTheme();
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} color={isDestructive ? 'overdueText' : 'accentText'} />)}
      <View style={[styles.texts, isStacked && styles.stackedTexts]}>
        <AppText color={isDestructive ? 'overdueText' : 'text'} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="secondaryText" numberOfLines={onPress && 1} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {onPress && !isDestructive && <Icon name="chevron-forward" size="sm" />}
    </>
  );

  if (!onPress) return <View style={sectionRowStyles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={sectionRowStyles.row}
    >
      {content}
    </Touchable>
  );
}

/** Aligns another control, such as a `SwitchRow`, with the rows of a `Section`. */
export const sectionRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  stackedTexts: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
