import type { Task } from '@tickover/domain';
import { useEffect, useState } from 'react';

import { DURATION_MS } from '@/constants/motion';

export interface PageRow {
  task: Task;
  /** True while the row of a task that Hide Done has just hidden is still shown. */
  isDeparting: boolean;
}

interface Departure {
  task: Task;
  rowIndex: number;
}

/** Returns the rows of `pageTasks`, plus briefly the row of a task that left it by being completed. */
export function useDepartingRows(
  pageTasks: readonly Task[],
  pageKey: string,
  getTask: (taskId: string) => Task | undefined,
): PageRow[] {
  const [previous, setPrevious] = useState({ pageTasks, pageKey });
  const [departures, setDepartures] = useState<Departure[]>([]);
  const isOnPage = (taskId: string): boolean => pageTasks.some((task) => task.id === taskId);

  const hasSameTasks =
    previous.pageTasks.length === pageTasks.length &&
    previous.pageTasks.every((task, index) => task === pageTasks[index]);
  if (!hasSameTasks || previous.pageKey !== pageKey) {
    const newDepartures = previous.pageTasks.flatMap((previousTask, rowIndex) => {
      const task = getTask(previousTask.id);
      return task?.done && !previousTask.done && !isOnPage(task.id) ? { task, rowIndex } : [];
    });
    setPrevious({ pageTasks, pageKey });
    setDepartures(previous.pageKey === pageKey ? newDepartures : []);
  }

  useEffect(() => {
    if (departures.length === 0) return;
    const timer = setTimeout(
      () => setDepartures([]),
      DURATION_MS.checkbox + DURATION_MS.rowCollapse,
    );
    return () => clearTimeout(timer);
  }, [departures]);

  const rows = pageTasks.map((task) => ({ task, isDeparting: false }));
  for (const { task, rowIndex } of departures)
    rows.splice(rowIndex, 0, { task, isDeparting: true });
  return rows;
}
