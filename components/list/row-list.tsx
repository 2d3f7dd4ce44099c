import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { ROW_DRAW_DISTANCE } from '@/constants/list';
import { useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import type { RowListProps } from './row-list-props';
import type { PageRow } from './use-departing-rows';

export function RowList({
  rows,
  renderRow,
  header,
  footer,
  scrollTarget,
}: RowListProps): ReactNode {
  const { colors } = useTheme();
  const { accountStore } = useStores();
  const canRefresh = useStore(accountStore, (state) => state.status === 'web');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<PageRow>>(null);

  useEffect(() => {
    const { rowIndex } = scrollTarget;
    if (rowIndex === 0)
      listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    else void listRef.current?.scrollToIndex({ index: rowIndex, animated: false });
  }, [scrollTarget]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await accountStore.getState().syncNow();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.task.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      drawDistance={ROW_DRAW_DISTANCE}
      // Otherwise a task that sorts first is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        canRefresh ? (
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={() => void refreshList()}
          />
        ) : undefined
      }
    />
  );
}
