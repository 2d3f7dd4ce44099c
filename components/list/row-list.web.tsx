import { Fragment, type ReactNode, useDeferredValue, useLayoutEffect, useRef } from 'react';

import { INITIAL_ROW_COUNT } from '@/constants/list';

import type { RowListProps } from './row-list-props';
import { useRecycledKeys } from './use-recycled-keys';

// FlashList positions recycled rows out of document order, which breaks a browser's Tab order.
export function RowList({
  rows,
  renderRow,
  header,
  footer,
  scrollTarget,
}: RowListProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const rowsRef = useRef<HTMLDivElement>(null);
  const rowKeys = useRecycledKeys(rows, scrollTarget);
  // A new page paints its first rows at once, and the others in a later render.
  const isSettled = useDeferredValue(scrollTarget, null) === scrollTarget;
  const rowCount = isSettled ? rows.length : scrollTarget.rowIndex + INITIAL_ROW_COUNT;

  useLayoutEffect(() => {
    const { rowIndex } = scrollTarget;
    if (rowIndex === 0) scrollerRef.current?.scrollTo({ top: 0 });
    else rowsRef.current?.children[rowIndex]?.scrollIntoView();
  }, [scrollTarget]);

  return (
    <div
      ref={scrollerRef}
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: '1 1 0',
        overflow: 'hidden auto',
        contain: 'strict',
      }}
    >
      {header}
      <div ref={rowsRef}>
        {rows.slice(0, rowCount).map((row, index) => (
          <Fragment key={rowKeys[index]}>{renderRow(row)}</Fragment>
        ))}
      </div>
      {rowCount >= rows.length && footer}
    </div>
  );
}
