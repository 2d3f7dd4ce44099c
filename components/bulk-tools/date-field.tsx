import type { CalendarDate } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePickers } from '@/components/pickers/use-pickers';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyleHook } from '@/hooks/use-theme';

interface DateFieldProps {
  label: string;
  date: CalendarDate;
  isDisabled: boolean;
  onChange: (date: CalendarDate) => void;
  style?: StyleProp<ViewStyle>;
}

export function DateField({ label, date, isDisabled, onChange, style }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickDate } = usePickers();
  const formattedDate = useFormatters().formatDate(date, 'weekdayDateYear');

  async function changeDate(): Promise<void> {
    const pickedDate = await pickDate({ title: label, date });
    if (pickedDate !== null) onChange(pickedDate);
  }

  return (
    <Touchable
      aria-label={t('bulk.dateField', { label, date: formattedDate })}
      disabled={isDisabled}
      onPress={changeDate}
      style={[styles.field, style]}
    >
      <AppText variant="metadata" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="control" weight="bold">
        {formattedDate}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    minHeight: SIZE.row,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
}));
