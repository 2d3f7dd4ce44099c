import { type CalendarDate, getDayOfMonth, listMonthDates, setDayOfMonth } from '@tickover/domain';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

interface StripDayProps {
  date: CalendarDate;
  width: number;
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
}

const StripDay = memo(function StripDay({
  date,
  width,
  isSelected,
  onSelect,
}: StripDayProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const unselectedColor = date === useToday() ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'longWeekdayDate')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay, { width }]}
    >
      <AppText
        variant="columnHeader"
        color={isSelected ? 'accentForeground' : 'secondaryText'}
        isCompact
        style={styles.weekday}
      >
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText weight="bold" color={isSelected ? 'accentForeground' : unselectedColor} isCompact>
        {getDayOfMonth(date)}
      </AppText>
    </Touchable>
  );
});

interface DayStripProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The days of the selected date's month. It scrolls to centre the selected date. */
export function DayStrip({ selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, isWide } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledMonthRef = useRef<CalendarDate | null>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const dayWidth =
    CALENDAR_SIZE.stripDay * Math.min(Math.max(fontScale, 1), MAX_COMPACT_FONT_SCALE);
  const monthStart = setDayOfMonth(selectedDate, 1);
  const selectedDayEnd = getDayOfMonth(selectedDate) * (dayWidth + CALENDAR_SIZE.stripGap);

  useEffect(() => {
    if (viewportWidth === 0) return;
    const x = Math.max(0, selectedDayEnd - (dayWidth + viewportWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: scrolledMonthRef.current === monthStart });
    scrolledMonthRef.current = monthStart;
  }, [monthStart, selectedDayEnd, dayWidth, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('calendar.dayStrip')}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={[styles.strip, isWide && styles.wideStrip]}
      contentContainerStyle={styles.days}
    >
      {listMonthDates(monthStart).map((date) => (
        <StripDay
          key={getDayOfMonth(date)}
          date={date}
          width={dayWidth}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  wideStrip: { marginHorizontal: SPACING.sm, marginBottom: -SPACING.sm },
  days: { gap: CALENDAR_SIZE.stripGap, padding: SPACING.sm },
  day: {
    minHeight: CALENDAR_SIZE.stripDay,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.accent },
  weekday: { textTransform: 'uppercase' },
}));
