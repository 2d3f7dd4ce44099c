import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { GroupDot } from './group-dot';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  groupColorIndex?: number;
}

interface OptionListProps<Value> {
  /** The accessible name of the list. */
  label: string;
  options: readonly Option<Value>[];
  /** With it the options are radio buttons; without it they are actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const styles = useStyles();
  const hasSelection = selectedValue !== undefined;

  return (
    <View role={hasSelection ? 'radiogroup' : 'group'} aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={hasSelection ? 'radio' : 'button'}
            aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            aria-checked={hasSelection ? isSelected : undefined}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} color="accentText" />}
            {option.groupColorIndex !== undefined && (
              <GroupDot colorIndex={option.groupColorIndex} />
            )}
            <View style={styles.texts}>
              <AppText
                color={isSelected ? 'accentText' : 'text'}
                weight={isSelected ? 'semibold' : 'regular'}
              >
                {option.label}
              </AppText>
              {option.detail && (
                <AppText variant="caption" color="secondaryText">
                  {option.detail}
                </AppText>
              )}
            </View>
            {isSelected && <Icon name="checkmark" color="accentText" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: colors.accentBackground },
  texts: { flex: 1 },
}));
