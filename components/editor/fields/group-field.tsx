import { findGroupByName, getNextColorIndex, type Group } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGroupNameDialog } from '@/components/groups/use-group-name-dialog';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { useDialogs } from '@/components/ui/use-dialogs';
import { EDITOR_SIZE } from '@/constants/editor';
import { SPACING } from '@/constants/layout';
import { useGroups } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import type { DraftFields } from '../form/task-draft';
import type { SetDraftFields } from '../form/use-task-form';
import { fieldStyles } from './field-row';

/** Further groups are in a dialog. */
const MAX_CHIP_COUNT = 8;

interface GroupFieldProps extends Pick<DraftFields, 'groupId' | 'groupName'> {
  onChange: SetDraftFields;
}

export function GroupField({ groupId, groupName, onChange }: GroupFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { chooseOption } = useDialogs();
  const promptGroupName = useGroupNameDialog();
  const groups = useGroups();
  const selectedGroup =
    groupName === null
      ? groups.find(({ id }) => id === groupId)
      : findGroupByName(groups, groupName);

  // The selected group is first, so it is visible. Pressing a chip does not change the order.
  const [firstGroupIdOnPress, setFirstGroupIdOnPress] = useState<string>();
  const firstGroupId = groupName === null ? (firstGroupIdOnPress ?? groupId) : selectedGroup?.id;
  const visibleGroups = [
    ...groups.filter(({ id }) => id === firstGroupId),
    ...groups.filter(({ id }) => id !== firstGroupId),
  ].slice(0, MAX_CHIP_COUNT);

  function toggleGroup(group: Group): void {
    setFirstGroupIdOnPress(visibleGroups[0].id);
    onChange({ groupId: group === selectedGroup ? null : group.id, groupName: null });
  }

  async function addGroup(): Promise<void> {
    const name = await promptGroupName();
    if (name) onChange({ groupName: name });
  }

  async function chooseGroup(): Promise<void> {
    const name = await chooseOption({
      title: t('editor.group.label'),
      options: groups.map((group) => ({
        value: group.name,
        label: group.name,
        groupColorIndex: group.colorIndex,
      })),
      selectedValue: selectedGroup?.name,
    });
    if (name) onChange({ groupName: name });
  }

  const chips = (
    <>
      <Chip
        icon="add"
        label={t(groups.length > 0 ? 'editor.group.new' : 'list.groups.new')}
        aria-label={t('list.groups.new')}
        onPress={() => void addGroup()}
      />
      {groupName !== null && !selectedGroup && (
        <Chip
          role="checkbox"
          label={groupName}
          groupColorIndex={getNextColorIndex(groups)}
          isSelected
          onPress={() => onChange({ groupId: null, groupName: null })}
        />
      )}
      {visibleGroups.map((group) => (
        <Chip
          key={group.id}
          role="checkbox"
          label={group.name}
          groupColorIndex={group.colorIndex}
          isSelected={group === selectedGroup}
          onPress={() => toggleGroup(group)}
        />
      ))}
      {groups.length > MAX_CHIP_COUNT && (
        <Chip label={t('editor.group.more')} onPress={() => void chooseGroup()} />
      )}
    </>
  );

  return (
    <View role="group" aria-label={t('editor.group.label')} style={styles.row}>
      <Icon name="pricetag-outline" />
      {isWide ? (
        <View style={[fieldStyles.chips, styles.wrappingChips]}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollingChips}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  wrappingChips: { flex: 1 },
  scrollView: { flex: 1, marginRight: -SPACING.lg },
  scrollingChips: { gap: EDITOR_SIZE.chipGap, paddingRight: SPACING.lg },
});
