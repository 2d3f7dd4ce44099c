import { type CalendarDate, countDueTasks, PAGE_SIZE, selectListTasks } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRowHandlers } from '@/components/task-row/use-row-handlers';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { PaperPage } from '@/components/ui/paper-page';
import { SPACING } from '@/constants/layout';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';
import { useStores, useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { ColumnHeadings } from './column-headings';
import { DaySummary } from './day-summary';
import { DueSummary } from './due-summary';
import { ListEmptyState } from './list-empty-state';
import { ListToolbar } from './list-toolbar';
import { MoveDayButton } from './move-day-button';
import { MoveOverdueButton } from './move-overdue-button';
import { PageHeader } from './page-header';
import { PageRows } from './page-rows';
import { PagerBar } from './pager-bar';
import { SearchField } from './search-field';
import { SelectionActions } from './selection-actions';
import { SelectionToolbar } from './selection-toolbar';
import { UnreadableRowsBanner } from './unreadable-rows-banner';
import { useListQuery } from './use-list-query';
import { usePaging } from './use-paging';
import { useSelection } from './use-selection';

/** The paged list of all tasks, or with `date` of that day's tasks. */
export function TaskListPage({ date }: { date: CalendarDate | null }): ReactNode {
  const { t } = useTranslation();
  const { editorStore, listStore } = useStores();
  // Counts of a partly loaded list would be wrong.
  const isLoading = useStore(listStore, (state) => state.status === 'loading');
  const today = useToday();
  const snapshot = useScreenSnapshot();
  const { isShort, isStacked } = useTheme();

  const { query, isSearching, setSearchText } = useListQuery(date);
  const { groupId } = query;
  const queryKey = JSON.stringify(query);
  const tasks = selectListTasks(snapshot, query);
  const dueCounts = countDueTasks(snapshot, today, groupId);
  const { pageIndex, pageCount, scrollTarget, goToPage, goToTask } = usePaging(
    tasks.length,
    queryKey,
  );
  const { selectedIds, selectTasks, toggleSelected, stopSelecting } = useSelection();
  // A selected task that a filter hides is not acted on.
  const selectedTasks = selectedIds && tasks.filter((task) => selectedIds.has(task.id));
  const handlers = useRowHandlers(tasks, toggleSelected);

  const hasTasks = snapshot.tasks.length > 0;
  const isEmpty = tasks.length === 0 && (date === null || isSearching);

  function openNewTask(kind: 'new' | 'quickAdd'): void {
    editorStore.getState().openEditor({ kind, defaults: { dueDate: date ?? today, groupId } });
  }

  function goToFirstIncompleteTask(): void {
    goToTask(
      Math.max(
        0,
        tasks.findIndex((task) => !task.done),
      ),
    );
  }

  const controls = (
    <>
      <PageHeader date={date ?? today}>
        {date === null ? (
          <DueSummary {...dueCounts} isLoading={isLoading} onPress={goToFirstIncompleteTask} />
        ) : (
          <DaySummary taskCount={tasks.length} group={snapshot.getGroup(groupId)} />
        )}
      </PageHeader>
      {date !== null && snapshot.getTasksDueBetween(date, date).length > 0 && (
        <MoveDayButton date={date} />
      )}
      {selectedTasks ? (
        <SelectionToolbar
          selectedCount={selectedTasks.length}
          onSelectAll={() => selectTasks(tasks)}
          onStop={stopSelecting}
        />
      ) : (
        hasTasks && (
          <ListToolbar
            onStartSelecting={() => selectTasks([])}
            onStartSearching={() => setSearchText(isSearching ? null : '')}
          />
        )
      )}
      {isSearching && (
        <SearchField
          text={query.searchText}
          onChangeText={setSearchText}
          onClose={() => setSearchText(null)}
        />
      )}
      {hasTasks && !isStacked && <ColumnHeadings />}
    </>
  );

  const header = (
    <>
      {isShort && controls}
      <UnreadableRowsBanner />
      {date === null && !isSearching && !isLoading && dueCounts.overdueCount > 0 && (
        <MoveOverdueButton overdueCount={dueCounts.overdueCount} groupId={groupId} />
      )}
    </>
  );

  return (
    <KeyboardSafeView>
      <PaperPage style={[styles.page, !hasTasks && isEmpty && styles.pageWithoutPager]}>
        {!isShort && controls}
        <PageRows
          snapshot={snapshot}
          pageTasks={tasks.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE)}
          pageIndex={pageIndex}
          queryKey={queryKey}
          scrollTarget={scrollTarget}
          handlers={handlers}
          selectedIds={selectedIds}
          header={header}
          emptyState={
            isEmpty && (
              <ListEmptyState
                snapshot={snapshot}
                query={query}
                onAdd={() => openNewTask('new')}
                onClearSearch={() => setSearchText(null)}
              />
            )
          }
          addLineLabel={t(date === null ? 'list.addLine' : 'list.addLineForDay')}
          onQuickAdd={() => openNewTask('quickAdd')}
        />
        {selectedTasks && <SelectionActions tasks={selectedTasks} onApplied={stopSelecting} />}
      </PaperPage>
      {(hasTasks || !isEmpty) && (
        <PagerBar
          pageIndex={pageIndex}
          pageCount={isLoading ? null : pageCount}
          onChangePage={goToPage}
          onAdd={selectedTasks ? undefined : () => openNewTask('new')}
        />
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: SPACING.sm },
  pageWithoutPager: { marginBottom: SPACING.sm },
});
