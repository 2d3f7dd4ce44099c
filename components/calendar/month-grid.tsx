import { type CalendarDate, DAYS_PER_WEEK, getIndexInWeek } from '@tickover/domain';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { SWIPE_ACTIVATION_DISTANCE, SWIPE_MIN_DISTANCE } from '@/constants/calendar';
import type { Colors } from '@/constants/colors';
import { BORDER, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { DayCell } from './day-cell';
import type { CalendarDay } from './use-calendar-days';
import { useDayCellHeight } from './use-day-cell-height';

interface MonthGridProps {
  /** Every day of the month, in order. */
  days: CalendarDay[];
  selectedDate: CalendarDate;
  onOpenDay: (date: CalendarDate) => void;
  onChangeMonth: (monthCount: number) => void;
}

// The library creates the day components, so their data reaches them through a context.
const MonthContext = createContext<(MonthGridProps & { cellHeight: number }) | null>(null);

function GridDay({ date }: { date?: DateData }): ReactNode {
  const month = use(MonthContext);
  if (!month || !date) return null;
  const day = month.days[date.day - 1];
  return (
    <DayCell
      {...day}
      minHeight={month.cellHeight}
      isSelected={day.date === month.selectedDate}
      onPress={month.onOpenDay}
    />
  );
}

function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().getDeviceLocale();
  const getColumnIndex = (date: CalendarDate): number => getIndexInWeek(date, firstWeekday);
  const dates = use(MonthContext)
    ?.days.slice(0, DAYS_PER_WEEK)
    .map((day) => day.date)
    .sort((left, right) => getColumnIndex(left) - getColumnIndex(right));

  return (
    <View testID="weekday-header" style={styles.weekdays}>
      {dates?.map((date) => (
        <AppText
          key={date}
          variant="columnHeader"
          color="secondaryText"
          isCompact
          numberOfLines={1}
          style={styles.weekday}
        >
          {formatDate(date, 'shortWeekday')}
        </AppText>
      ))}
    </View>
  );
}

function createCalendarTheme(colors: Colors): CalendarProps['theme'] {
  const week = {
    flexDirection: 'row',
    borderTopWidth: BORDER.thin,
    borderTopColor: colors.divider,
  };
  // The documented key for style overrides is missing from the library's `Theme` type.
  const overrides = { 'stylesheet.calendar.main': { week } };
  return { calendarBackground: colors.surface, ...overrides };
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { days, onChangeMonth } = props;
  const { colors, isDark } = useTheme();
  const { firstWeekday } = useServices().getDeviceLocale();
  const cellHeight = useDayCellHeight(days);
  const monthStart = days[0].date;

  // The library's own swipe works only with its own header, and also captures vertical drags.
  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_MIN_DISTANCE) {
        onChangeMonth(-Math.sign(translationX));
      }
    });

  return (
    <MonthContext value={{ ...props, cellHeight }}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            // The library reads `current` and `theme` only when it mounts.
            key={`${monthStart} ${isDark}`}
            testID="month-grid"
            current={monthStart}
            firstDay={firstWeekday}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={GridDay}
            theme={createCalendarTheme(colors)}
          />
        </View>
      </GestureDetector>
    </MonthContext>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs + SPACING.xxs },
  weekday: { flex: 1, textAlign: 'center', textTransform: 'uppercase' },
});
