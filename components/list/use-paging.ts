import { getPageCount, PAGE_SIZE } from '@tickover/domain';
import { useState } from 'react';

/** A new object for each request, so that the same row can be requested again. */
export interface ScrollTarget {
  rowIndex: number;
}

interface Paging {
  pageIndex: number;
  pageCount: number;
  scrollTarget: ScrollTarget;
  goToPage(pageIndex: number): void;
  /** `taskIndex` counts from the first task of the first page. */
  goToTask(taskIndex: number): void;
}

/** Returns to the first page when `queryKey` changes, and to the last when later ones empty. */
export function usePaging(taskCount: number, queryKey: string): Paging {
  const [position, setPosition] = useState({ queryKey, pageIndex: 0, rowIndex: 0 });
  const pageCount = getPageCount(taskCount);

  if (position.queryKey !== queryKey) {
    setPosition({ queryKey, pageIndex: 0, rowIndex: 0 });
  } else if (position.pageIndex >= pageCount) {
    setPosition({ queryKey, pageIndex: pageCount - 1, rowIndex: 0 });
  }

  return {
    pageIndex: position.pageIndex,
    pageCount,
    scrollTarget: position,
    goToPage: (pageIndex) => setPosition({ queryKey, pageIndex, rowIndex: 0 }),
    goToTask: (taskIndex) =>
      setPosition({
        queryKey,
        pageIndex: Math.floor(taskIndex / PAGE_SIZE),
        rowIndex: taskIndex % PAGE_SIZE,
      }),
  };
}
