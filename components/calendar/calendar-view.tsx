import {
  addCalendarMonths,
  type CalendarDate,
  isDueDateInRange,
  selectRoutines,
  setDayOfMonth,
} from '@tickover/domain';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PaperPage } from '@/components/ui/paper-page';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useFilteredGroup, useSetting, useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { DayPanel } from './day-panel';
import { DayStrip } from './day-strip';
import { MonthGrid } from './month-grid';
import { MonthHeader } from './month-header';
import { useCalendarDays } from './use-calendar-days';

export function CalendarView(): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useTheme();
  const snapshot = useScreenSnapshot();
  const today = useToday();
  const hideDone = useSetting('hideDone');
  const groupId = useFilteredGroup()?.id ?? null;
  // Null follows the current date across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const monthStart = setDayOfMonth(selectedDate, 1);
  // The grid paints first. The strip and the day's tasks follow in a render that can be interrupted.
  const deferredDate = useDeferredValue<CalendarDate | null>(selectedDate, null);

  const filter = { hideDone, groupId };
  const routines = selectRoutines(snapshot, groupId);
  const days = useCalendarDays({ snapshot, filter, routines, monthStart });

  function changeMonth(monthCount: number): void {
    const date = addCalendarMonths(monthStart, monthCount);
    if (isDueDateInRange(date)) setChosenDate(date === setDayOfMonth(today, 1) ? null : date);
  }

  function openDay(date: CalendarDate): void {
    setChosenDate(date);
    navigation.navigate('Day', { date });
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      <View style={isWide && styles.wideMonthColumn}>
        <PaperPage style={[styles.monthPage, isWide && styles.wideMonthPage]}>
          <MonthHeader
            monthStart={monthStart}
            onChangeMonth={changeMonth}
            onSelectToday={() => setChosenDate(null)}
          />
          <MonthGrid
            days={days}
            selectedDate={selectedDate}
            onOpenDay={openDay}
            onChangeMonth={changeMonth}
          />
        </PaperPage>
        {deferredDate && <DayStrip selectedDate={deferredDate} onSelect={setChosenDate} />}
      </View>
      <View style={isWide ? styles.wideDayColumn : styles.dayColumn}>
        {deferredDate && (
          <DayPanel
            date={deferredDate}
            snapshot={snapshot}
            filter={filter}
            routines={routines}
            onOpenDay={openDay}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
  wideContent: { flexDirection: 'row', paddingBottom: SPACING.xl },
  monthPage: { marginHorizontal: SPACING.sm },
  wideMonthPage: { flexGrow: 1 },
  wideMonthColumn: { flex: 1 },
  dayColumn: { flexGrow: 1 },
  wideDayColumn: { width: '50%', maxWidth: CALENDAR_SIZE.wideDayPanelWidth },
});
