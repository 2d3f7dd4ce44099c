import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getIndexInWeek,
  isDueDateInRange,
  setDayOfMonth,
} from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-stores';
import { createStyleHook } from '@/hooks/use-theme';

// Always six weeks, so that the dialog's buttons do not move between months.
const CELL_COUNT = 6 * DAYS_PER_WEEK;

interface BrowserMonthGridProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The month of `selectedDate`, for a pointer. A keyboard uses the date input beside it. */
export function BrowserMonthGrid({ selectedDate, onSelect }: BrowserMonthGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().getDeviceLocale();
  const today = useToday();
  const monthStart = setDayOfMonth(selectedDate, 1);
  const leadingCount = getIndexInWeek(monthStart, firstWeekday);
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addCalendarDays(monthStart, index - leadingCount),
  );

  function renderMonthButton(monthCount: 1 | -1): ReactNode {
    const date = addCalendarMonths(selectedDate, monthCount);
    return (
      <IconButton
        icon={monthCount < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(monthCount < 0 ? 'calendar.previousMonth' : 'calendar.nextMonth')}
        isDisabled={!isDueDateInRange(date)}
        onPress={() => onSelect(date)}
      />
    );
  }

  function renderDay(date: CalendarDate): ReactNode {
    if (setDayOfMonth(date, 1) !== monthStart) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, 'longWeekdayDateYear')}
        tabIndex={-1}
        style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
        onPress={() => onSelect(date)}
      >
        <AppText color={isSelected ? 'accentForeground' : 'text'} isCompact>
          {getDayOfMonth(date)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText
          weight="semibold"
          color="accentText"
          aria-live="polite"
          isCompact
          style={styles.title}
        >
          {formatDate(selectedDate, 'weekdayDateYear')}
        </AppText>
        {renderMonthButton(-1)}
        {renderMonthButton(1)}
      </View>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <AppText
            key={date}
            variant="columnHeader"
            color="secondaryText"
            isCompact
            style={styles.weekday}
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>{dates.map(renderDay)}</View>
    </View>
  );
}

const COLUMN_WIDTH = `${100 / DAYS_PER_WEEK}%` as const;

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: {
    width: COLUMN_WIDTH,
    paddingVertical: SPACING.xs,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
  cell: {
    width: COLUMN_WIDTH,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  today: { backgroundColor: colors.accentBackground },
  selected: { backgroundColor: colors.accent },
}));
