import { useTranslation } from 'react-i18next';

import { useGroupNameDialog } from '@/components/groups/use-group-name-dialog';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useGroups, useShowToast, useStores } from '@/hooks/use-stores';

// Neither is a valid group ID.
const NO_GROUP = '(none)';
const NEW_GROUP = '(new)';

/** Returns a function that asks for a group, and resolves to true once the tasks are in it. */
export function useRegroupCommand(): (taskIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { taskActions } = useStores();
  const { chooseOption } = useDialogs();
  const promptGroupName = useGroupNameDialog();
  const showToast = useShowToast();
  const groups = useGroups();

  async function applyChoice(taskIds: string[], choice: string): Promise<boolean> {
    if (choice !== NEW_GROUP) {
      return taskActions.updateTasks(taskIds, { groupId: choice === NO_GROUP ? null : choice });
    }
    const groupName = await promptGroupName();
    return groupName !== null && taskActions.updateTasks(taskIds, { groupName });
  }

  return async (taskIds) => {
    const choice = await chooseOption<string>({
      title: t('list.selection.regroupTitle'),
      options: [
        ...groups.map(({ id, name, colorIndex }) => ({
          value: id,
          label: name,
          groupColorIndex: colorIndex,
        })),
        { value: NO_GROUP, icon: 'remove', label: t('common.noGroup') },
        { value: NEW_GROUP, icon: 'add', label: t('list.groups.new') },
      ],
    });
    const isApplied = choice !== null && (await applyChoice(taskIds, choice));
    if (isApplied) showToast({ message: t('list.toasts.regrouped', { count: taskIds.length }) });
    return isApplied;
  };
}
