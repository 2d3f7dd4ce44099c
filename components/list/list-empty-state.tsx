import { type ListQuery, type ListSnapshot, selectListTasks } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FirstDownloadState } from '@/components/account/first-download-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useStores, useUpdateSettings } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

interface ListEmptyStateProps {
  snapshot: ListSnapshot;
  query: ListQuery;
  onAdd: () => void;
  onClearSearch: () => void;
}

/** Says why `query` selects no task, and what to do next. */
export function ListEmptyState({
  snapshot,
  query,
  onAdd,
  onClearSearch,
}: ListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { accountStore, listStore } = useStores();
  const updateSettings = useUpdateSettings();
  // Under the toolbar of a short window, an icon would push the buttons out of view.
  const { isShort } = useTheme();
  const isLoaded = useStore(listStore, (state) => state.status === 'ready');
  const isDownloading = useStore(accountStore, (state) => state.sync.downloadedTaskCount !== null);

  if (!isLoaded) return null;
  if (isDownloading) return <FirstDownloadState />;

  const group = snapshot.getGroup(query.groupId);
  const searchText = query.searchText.trim();
  const hasHiddenDoneTasks = selectListTasks(snapshot, { ...query, hideDone: false }).length > 0;
  const addButton = <Button label={t('common.add')} icon="add" isRound onPress={onAdd} />;
  const showDoneButton = hasHiddenDoneTasks && (
    <Button
      variant="tonal"
      label={t('list.empty.showDone')}
      isRound
      onPress={() => void updateSettings({ hideDone: false })}
    />
  );
  const showAllGroupsButton = group && (
    <Button
      variant="text"
      label={t('list.empty.showAllGroups')}
      onPress={() => void updateSettings({ groupFilter: null })}
    />
  );

  if (searchText) {
    return (
      <EmptyState
        icon={isShort ? undefined : 'search'}
        title={t('list.empty.searchTitle')}
        message={t('list.empty.searchMessage', { text: searchText })}
      >
        {showDoneButton || (
          <Button
            variant="tonal"
            label={t('list.empty.clearSearch')}
            isRound
            onPress={onClearSearch}
          />
        )}
        {showAllGroupsButton}
      </EmptyState>
    );
  }
  if (hasHiddenDoneTasks) {
    return (
      <EmptyState
        icon={isShort ? undefined : 'checkmark-done'}
        title={t('list.empty.allDoneTitle')}
        message={t('list.empty.allDoneMessage')}
      >
        {showDoneButton}
      </EmptyState>
    );
  }
  if (group) {
    return (
      <EmptyState
        icon={isShort ? undefined : 'pricetag-outline'}
        title={t('list.empty.groupTitle', { name: group.name })}
        message={t('list.empty.groupMessage')}
      >
        {addButton}
        {showAllGroupsButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title={t('list.empty.noTasksTitle')}
      message={t('list.empty.noTasksMessage')}
    >
      {addButton}
    </EmptyState>
  );
}
