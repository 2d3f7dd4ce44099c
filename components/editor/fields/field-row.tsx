import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { EDITOR_SIZE } from '@/constants/editor';
import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface FieldLabelProps {
  label: string;
  icon?: IconName;
}

interface PickerRowProps extends FieldLabelProps {
  value: string;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function FieldLabel({ label, icon }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.group}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <AppText style={styles.text}>{label}</AppText>
    </View>
  );
}

/** A label and a value. The whole row opens the value's picker. */
export function PickerRow({
  label,
  icon,
  value,
  trailingIcon,
  onPress,
}: PickerRowProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  return (
    <Touchable
      aria-label={t('editor.fieldValue', { field: label, value })}
      style={fieldStyles.row}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <FieldLabel label={label} icon={icon} />
      <View style={[styles.group, styles.value, isStacked && icon && fieldStyles.indented]}>
        <AppText weight="semibold" color="accentText" style={styles.text}>
          {value}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="sm" color="accentText" />}
      </View>
    </Touchable>
  );
}

export const fieldStyles = StyleSheet.create({
  section: { paddingVertical: SPACING.xs },
  /** Its children wrap to a second line when they need the width. */
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  /** Aligns content with the label of a row that has an icon. */
  indented: { paddingLeft: EDITOR_SIZE.labelIndent },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: EDITOR_SIZE.chipGap },
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  icon: { width: EDITOR_SIZE.labelIndent },
  value: { gap: SPACING.xs },
  text: { flexShrink: 1 },
});
