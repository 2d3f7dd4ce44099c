import { findGroupByName, type Group } from '@tickover/domain';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/components/ui/dialog-provider';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useShowToast, useStores } from '@/hooks/use-stores';

import { GroupColorPicker } from './group-color-picker';
import { useGroupNameDialog } from './use-group-name-dialog';

/** Each command asks in a dialog, then applies the answer. */
export interface GroupCommands {
  addGroup(): Promise<void>;
  renameGroup(group: Group): Promise<void>;
  recolorGroup(group: Group): Promise<void>;
  deleteGroup(group: Group, taskCount: number): Promise<void>;
}

export function useGroupCommands(): GroupCommands {
  const { t } = useTranslation();
  const { groupActions, listStore } = useStores();
  const { confirmAction } = useDialogs();
  const promptGroupName = useGroupNameDialog();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  return {
    async addGroup() {
      const name = await promptGroupName();
      if (name === null) return;
      const existingGroup = findGroupByName(listStore.getState().snapshot.groups, name);
      if (existingGroup) {
        showToast({ message: t('list.groups.nameTaken', { name: existingGroup.name }) });
      } else if (await groupActions.addGroup({ name })) {
        showToast({ message: t('settings.groups.added', { name }) });
      }
    },

    async renameGroup(group) {
      const name = await promptGroupName(group);
      if (name !== null) await groupActions.updateGroup(group.id, { name });
    },

    async recolorGroup(group) {
      const title = t('settings.groups.colorTitle', { name: group.name });
      const colorIndex = await showDialog<number>(title, (close) => (
        <GroupColorPicker label={title} selectedIndex={group.colorIndex} onClose={close} />
      ));
      if (colorIndex !== null) await groupActions.updateGroup(group.id, { colorIndex });
    },

    async deleteGroup({ id, name }, taskCount) {
      const isConfirmed = await confirmAction({
        title: t('settings.groups.deleteTitle', { name }),
        message:
          taskCount === 0
            ? t('settings.groups.deleteEmptyMessage')
            : t('settings.groups.deleteMessage', { count: taskCount }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await groupActions.deleteGroup(id))) {
        showToast({ message: t('settings.groups.deleted', { name }) });
      }
    },
  };
}
