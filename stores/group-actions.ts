import { deleteGroup, editGroup, type Group, resolveGroupName } from '@tickover/domain';

import type { CoreServices } from '@/services/core-services';

import type { ListStore } from './list-store';

/** On failure an action resolves to null or false, and the app root tells the user. */
export interface GroupActions {
  /** Returns the existing group when one has this name. The default colour is the least used. */
  addGroup(fields: { name: string; colorIndex?: number }): Promise<Group | null>;
  /** The caller checks that no other group has the new name. */
  updateGroup(
    groupId: string,
    changes: Partial<Pick<Group, 'name' | 'colorIndex'>>,
  ): Promise<boolean>;
  deleteGroup(groupId: string): Promise<boolean>;
}

export function createGroupActions(
  listStore: ListStore,
  { createId }: Pick<CoreServices, 'createId'>,
): GroupActions {
  const { commitChange } = listStore.getState();

  return {
    async addGroup(fields) {
      const change = await commitChange((snapshot, now) => ({
        groups: [resolveGroupName(snapshot.groups, { ...fields, createId }, now)],
      }));
      return change && change.groups[0];
    },

    async updateGroup(groupId, changes) {
      const change = await commitChange((snapshot, now) => {
        const group = snapshot.getGroup(groupId);
        return group ? { groups: [editGroup(group, changes, now)] } : {};
      });
      return change !== null;
    },

    async deleteGroup(groupId) {
      const change = await commitChange((snapshot, now) => {
        const group = snapshot.getGroup(groupId);
        return group ? deleteGroup(snapshot, group, now) : {};
      });
      return change !== null;
    },
  };
}
