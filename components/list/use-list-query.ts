import type { CalendarDate, ListQuery } from '@tickover/domain';
import { useState } from 'react';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useFilteredGroup, useSetting } from '@/hooks/use-stores';

interface ListQueryState {
  query: ListQuery;
  isSearching: boolean;
  /** Null closes the search field. */
  setSearchText(text: string | null): void;
}

/** Combines the remembered filters and sort with this screen's date and search text. */
export function useListQuery(dueDate: CalendarDate | null): ListQueryState {
  const hideDone = useSetting('hideDone');
  const sortKey = useSetting('sortKey');
  const groupId = useFilteredGroup()?.id ?? null;
  const [searchText, setSearchText] = useState<string | null>(null);
  useBackHandler(searchText !== null, () => setSearchText(null));

  return {
    query: { hideDone, sortKey, groupId, dueDate, searchText: searchText ?? '' },
    isSearching: searchText !== null,
    setSearchText,
  };
}
