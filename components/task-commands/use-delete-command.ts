import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui/use-dialogs';
import { useShowToast, useStores } from '@/hooks/use-stores';

/** Returns a function that asks for confirmation, and resolves to true once the tasks are deleted. */
export function useDeleteCommand(): (taskIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { taskActions } = useStores();
  const { confirmAction } = useDialogs();
  const showToast = useShowToast();

  return async (taskIds) => {
    const count = taskIds.length;
    const isConfirmed = await confirmAction({
      title: t('list.delete.title', { count }),
      message: t('list.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await taskActions.deleteTasks(taskIds));
    if (isDeleted) showToast({ message: t('list.toasts.deleted', { count }) });
    return isDeleted;
  };
}
