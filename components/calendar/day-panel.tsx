import { FlashList } from '@shopify/flash-list';
import {
  type CalendarDate,
  forecastMonth,
  listForecastTasks,
  type ListSnapshot,
  selectListTasks,
  type Task,
  type TaskFilter,
} from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineButton } from '@/components/list/line-button';
import { TaskRow } from '@/components/task-row/task-row';
import { useRowHandlers } from '@/components/task-row/use-row-handlers';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { PaperPage } from '@/components/ui/paper-page';
import { RuledLines } from '@/components/ui/ruled-lines';
import { CALENDAR_SIZE } from '@/constants/calendar';
import { BORDER, SIZE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useSetting, useStores } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';
import { capitalizeFirstLetter } from '@/utils/formatters';

import { ForecastRow } from './forecast-row';

interface DayPanelProps {
  date: CalendarDate;
  snapshot: ListSnapshot;
  filter: TaskFilter;
  /** Those that recur on `date` are listed after the stored tasks. */
  routines: readonly Task[];
  onOpenDay: (date: CalendarDate) => void;
}

export function DayPanel({
  date,
  snapshot,
  filter,
  routines,
  onOpenDay,
}: DayPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { formatDate } = useFormatters();
  const { editorStore } = useStores();
  const sortKey = useSetting('sortKey');
  const rowTasks = [
    ...selectListTasks(snapshot, { ...filter, sortKey, dueDate: date, searchText: '' }),
    ...listForecastTasks(forecastMonth(routines, date), date),
  ];
  const handlers = useRowHandlers(rowTasks);
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const isForecast = (task: Task): boolean => task.dueDate !== date;

  function addTask(): void {
    const defaults = { dueDate: date, groupId: filter.groupId };
    editorStore.getState().openEditor({ kind: 'quickAdd', defaults });
  }

  return (
    <PaperPage style={[styles.page, { minHeight: CALENDAR_SIZE.minDayPanel * fontScale }]}>
      <View style={styles.header}>
        <AppText variant="control" weight="bold" role="heading" isCompact style={styles.title}>
          {capitalizeFirstLetter(formatDate(date, 'longWeekdayDate'))}
        </AppText>
        <Button
          variant="text"
          size="small"
          isCompact
          label={t('calendar.openDay')}
          trailingIcon="chevron-forward"
          onPress={() => onOpenDay(date)}
        />
      </View>
      <View style={styles.body}>
        {contentHeight !== null && (
          <View style={[styles.fill, { top: contentHeight }]}>
            <RuledLines />
          </View>
        )}
        {/* Absolute, so that the list takes the panel's height inside a scrolling screen. */}
        <View style={styles.fill}>
          <FlashList
            key={date}
            data={rowTasks}
            keyExtractor={(task) => task.id}
            getItemType={(task) => (isForecast(task) ? 'forecast' : 'task')}
            drawDistance={SIZE.row * 2}
            maintainVisibleContentPosition={{ disabled: true }}
            nestedScrollEnabled
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            ListFooterComponent={
              <LineButton icon="add" label={t('list.addLineForDay')} onPress={addTask} />
            }
            renderItem={({ item: task }) =>
              isForecast(task) ? (
                <ForecastRow task={task} onOpen={handlers.onOpen} />
              ) : (
                <TaskRow
                  task={task}
                  group={snapshot.getGroup(task.groupId)}
                  handlers={handlers}
                  canUseWideLayout={false}
                />
              )
            }
          />
        </View>
      </View>
    </PaperPage>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flexGrow: 1, marginHorizontal: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderBottomWidth: BORDER.thin,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  body: { flexGrow: 1 },
  fill: { ...StyleSheet.absoluteFill },
}));
