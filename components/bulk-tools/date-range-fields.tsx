import type { CalendarDate } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SIDE_BY_SIDE_DATES_MIN_WIDTH } from '@/constants/bulk-tools';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { DateField } from './date-field';

export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

interface DateRangeFieldsProps {
  toolName: 'move' | 'shift';
  dates: DateRange;
  isDisabled: boolean;
  onChange: (dates: DateRange) => void;
}

export function DateRangeFields({
  toolName,
  dates,
  isDisabled,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const isSideBySide = useWindowDimensions().width / fontScale >= SIDE_BY_SIDE_DATES_MIN_WIDTH;

  const renderField = (name: keyof DateRange): ReactNode => (
    <DateField
      label={t(`bulk.${toolName}.${name}`)}
      date={dates[name]}
      isDisabled={isDisabled}
      onChange={(date) => onChange({ ...dates, [name]: date })}
      style={isSideBySide && styles.column}
    />
  );

  return (
    <View style={[styles.fields, isSideBySide && styles.row]}>
      {renderField('fromDate')}
      {isSideBySide && <Icon name="arrow-forward" size="sm" />}
      {renderField('toDate')}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignSelf: 'stretch' },
});
