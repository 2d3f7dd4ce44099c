import {
  addCalendarMonths,
  type CalendarDate,
  forecastMonth,
  isDueDateInRange,
  listForecastTasks,
  selectListTasks,
  selectRoutines,
  setDayOfMonth,
  summarizeMonth,
} from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PaperPage } from '@/components/ui/paper-page';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useFilteredGroup, useSetting, useStores, useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { DayPanel } from './day-panel';
import { DayStrip } from './day-strip';
import { MonthGrid } from './month-grid';
import { MonthHeader } from './month-header';

export function CalendarView(): ReactNode {
  const navigation = useAppNavigation();
  const { editorStore } = useStores();
  const { isWide } = useTheme();
  const snapshot = useScreenSnapshot();
  const today = useToday();
  const hideDone = useSetting('hideDone');
  const sortKey = useSetting('sortKey');
  const groupId = useFilteredGroup()?.id ?? null;
  // Null follows the current date across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const monthStart = setDayOfMonth(selectedDate, 1);

  const days = summarizeMonth(snapshot, monthStart, { hideDone, groupId });
  const forecast = forecastMonth(selectRoutines(snapshot, groupId), monthStart);
  const query = { hideDone, groupId, sortKey, dueDate: selectedDate, searchText: '' };

  function changeMonth(monthCount: number): void {
    const date = addCalendarMonths(monthStart, monthCount);
    if (isDueDateInRange(date)) setChosenDate(date === setDayOfMonth(today, 1) ? null : date);
  }

  function openDay(date: CalendarDate): void {
    setChosenDate(date);
    navigation.navigate('Day', { date });
  }

  function addTask(dueDate: CalendarDate): void {
    editorStore.getState().openEditor({ kind: 'quickAdd', defaults: { dueDate, groupId } });
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      <View style={isWide && styles.wideMonthColumn}>
        <PaperPage style={styles.monthPage}>
          <MonthHeader
            monthStart={monthStart}
            onChangeMonth={changeMonth}
            onSelectToday={() => setChosenDate(null)}
          />
          <MonthGrid
            days={days}
            forecast={forecast}
            selectedDate={selectedDate}
            onOpenDay={openDay}
            onChangeMonth={changeMonth}
          />
        </PaperPage>
        <DayStrip selectedDate={selectedDate} onSelect={setChosenDate} />
      </View>
      <View style={isWide ? styles.wideDayColumn : styles.dayColumn}>
        <DayPanel
          date={selectedDate}
          snapshot={snapshot}
          tasks={selectListTasks(snapshot, query)}
          forecastTasks={listForecastTasks(forecast, selectedDate)}
          onOpenDay={openDay}
          onAddTask={addTask}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
  wideContent: { flexDirection: 'row', paddingBottom: SPACING.xl },
  monthPage: { marginHorizontal: SPACING.sm },
  wideMonthColumn: { flex: 1 },
  dayColumn: { flexGrow: 1 },
  wideDayColumn: { width: '50%', maxWidth: CALENDAR_SIZE.wideDayPanelWidth },
});
