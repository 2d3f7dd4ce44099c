import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useShowToast, useStores } from '@/hooks/use-stores';

/** Returns a function that confirms a new task, which a filter, a search or the page may hide. */
export function useAddedToast(): (taskId: string) => void {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const { editorStore, listStore } = useStores();
  const showToast = useShowToast();

  return (taskId) => {
    const task = listStore.getState().snapshot.getTask(taskId);
    if (!task) return;
    const openTask = (): void =>
      editorStore.getState().openEditor({ kind: 'edit', taskId, orderedTasks: [task] });
    showToast({
      message: t('editor.added', { date: formatNearDate(task.dueDate) }),
      actions: [{ label: t('editor.openAdded'), onPress: openTask }],
    });
  };
}
