import {
  findGroupByName,
  type Group,
  groupNameSchema,
  MAX_GROUP_NAME_LENGTH,
  removeUnstorableCharacters,
} from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogActions } from '@/components/ui/dialog-actions';
import { useShowDialog } from '@/components/ui/dialog-provider';
import { TextField } from '@/components/ui/text-field';
import { useGroups } from '@/hooks/use-stores';

interface GroupNameFormProps {
  group?: Group;
  onClose: (name: string | null) => void;
}

function GroupNameForm({ group, onClose }: GroupNameFormProps): ReactNode {
  const { t } = useTranslation();
  const groups = useGroups();
  const [text, setText] = useState(group?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function validateName(name: string): string | undefined {
    if (name === '') return t('list.groups.nameRequired');
    if (!groupNameSchema.safeParse(name).success) {
      return t('list.groups.nameTooLong', { max: MAX_GROUP_NAME_LENGTH });
    }
    const existingGroup = findGroupByName(groups, name);
    const isTaken = group && existingGroup && existingGroup.id !== group.id;
    return isTaken ? t('list.groups.nameTaken', { name: existingGroup.name }) : undefined;
  }

  function submitName(): void {
    const name = removeUnstorableCharacters(text).trim();
    const message = validateName(name);
    setErrorMessage(message);
    if (!message) onClose(name);
  }

  return (
    <>
      <TextField
        label={t('list.groups.name')}
        value={text}
        errorMessage={errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <DialogActions
        confirmLabel={t(group ? 'common.save' : 'common.add')}
        onConfirm={submitName}
        onCancel={() => onClose(null)}
      />
    </>
  );
}

/**
 * Returns a function that asks for a valid name: a new name for `group`, or without `group` the name
 * of a new group, which may be an existing group's.
 */
export function useGroupNameDialog(): (group?: Group) => Promise<string | null> {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  return (group) =>
    showDialog<string>(t(group ? 'list.groups.rename' : 'list.groups.new'), (close) => (
      <GroupNameForm group={group} onClose={close} />
    ));
}
