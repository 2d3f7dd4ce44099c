import type { ListSnapshot, Task } from '@tickover/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RowHandlers, TaskRow } from '@/components/task-row/task-row';
import { SIZE } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { CollapsingRow } from './collapsing-row';
import { EmptyPage } from './empty-page';
import { PageFooter } from './page-footer';
import { RowList } from './row-list';
import { TurningLeaf } from './turning-leaf';
import { type PageRow, useDepartingRows } from './use-departing-rows';
import type { ScrollTarget } from './use-paging';

interface PageRowsProps {
  snapshot: ListSnapshot;
  pageTasks: readonly Task[];
  pageIndex: number;
  queryKey: string;
  scrollTarget: ScrollTarget;
  handlers: RowHandlers;
  selectedIds: ReadonlySet<string> | null;
  /** Scrolls with the rows. */
  header: ReactElement;
  /** Replaces the add line when it is not null. */
  emptyState: ReactNode;
  addLineLabel: string;
  onQuickAdd: () => void;
}

/** The scrolling part of the page: its rows, then empty ruled lines to the end of the paper. */
export function PageRows(props: PageRowsProps): ReactNode {
  const { snapshot, pageTasks, pageIndex, queryKey, handlers, selectedIds, emptyState } = props;
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const rows = useDepartingRows(pageTasks, `${queryKey} ${pageIndex}`, (id) =>
    snapshot.getTask(id),
  );

  function renderRow({ task, isDeparting }: PageRow): ReactElement {
    const row = (
      <TaskRow
        task={task}
        group={snapshot.getGroup(task.groupId)}
        handlers={handlers}
        isSelected={selectedIds?.has(task.id)}
      />
    );
    if (!isDeparting) return row;
    if (!isMotionReduced) return <CollapsingRow>{row}</CollapsingRow>;
    // The row stays for the same time, or the second tap of a double tap would tick the next task.
    return <View style={styles.stillRow}>{row}</View>;
  }

  const footer =
    emptyState && rows.length === 0 ? (
      <EmptyPage height={height}>{emptyState}</EmptyPage>
    ) : (
      <PageFooter
        label={props.addLineLabel}
        fillerHeight={Math.max(SIZE.row, height - (rows.length + 1) * SIZE.row)}
        onAdd={props.onQuickAdd}
      />
    );

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <RowList
        rows={rows}
        renderRow={renderRow}
        header={props.header}
        footer={footer}
        scrollTarget={props.scrollTarget}
      />
      <TurningLeaf pageIndex={pageIndex} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, stillRow: { pointerEvents: 'none' } });
