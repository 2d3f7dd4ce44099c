import { useState } from 'react';

import type { PageRow } from './use-departing-rows';
import type { ScrollTarget } from './use-paging';

/**
 * Returns a React key for each row. A new page reuses the previous page's elements by index, which
 * is faster than mounting new ones. Within a page, a task keeps its key, and with it the focus.
 */
export function useRecycledKeys(rows: PageRow[], scrollTarget: ScrollTarget): string[] {
  const getTaskIds = (): string[] => rows.map((row) => row.task.id);
  const [page, setPage] = useState(() => ({ scrollTarget, taskIds: getTaskIds() }));
  if (page.scrollTarget !== scrollTarget) setPage({ scrollTarget, taskIds: getTaskIds() });

  return rows.map(({ task }) => {
    const index = page.taskIds.indexOf(task.id);
    return index === -1 ? task.id : String(index);
  });
}
