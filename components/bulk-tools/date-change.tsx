import type { CalendarDate } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';

/** Returns a function that formats "8 Jan" in the current year, and otherwise "8 Jan 2025". */
export function useShortDateFormatter(): (date: CalendarDate) => string {
  const { formatDate } = useFormatters();
  const year = useToday().slice(0, 4);
  return (date) => formatDate(date, date.startsWith(year) ? 'date' : 'dateYear');
}

interface DateChangeProps {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

export function DateChange({ fromDate, toDate }: DateChangeProps): ReactNode {
  const { t } = useTranslation();
  const formatShortDate = useShortDateFormatter();
  const dates = { fromDate: formatShortDate(fromDate), toDate: formatShortDate(toDate) };
  return (
    <View accessible role="img" aria-label={t('bulk.preview.dateChange', dates)} style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {dates.fromDate}
      </AppText>
      <Icon name="arrow-forward" size="xs" />
      <AppText variant="caption" weight="bold" color="accentText">
        {dates.toDate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    maxWidth: '100%',
  },
});
