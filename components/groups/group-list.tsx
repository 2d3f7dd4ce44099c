import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/layout';
import { useScreenSnapshot } from '@/hooks/use-screen-snapshot';

import { GroupRow } from './group-row';
import { useGroupCommands } from './use-group-commands';

/** Done tasks are included, because they also lose their group when it is deleted. */
function countTasksByGroup(tasks: readonly Task[]): Map<string | null, number> {
  const taskCounts = new Map<string | null, number>();
  for (const { groupId } of tasks) taskCounts.set(groupId, (taskCounts.get(groupId) ?? 0) + 1);
  return taskCounts;
}

function RowDivider(): ReactNode {
  return <Divider style={styles.divider} />;
}

/** The groups scroll inside their card, so "New group" stays visible below any number of them. */
export function GroupList(): ReactNode {
  const { t } = useTranslation();
  const { groups, tasks } = useScreenSnapshot();
  const commands = useGroupCommands();
  const taskCounts = countTasksByGroup(tasks);

  return (
    <>
      <Card style={styles.card}>
        <FlatList
          data={groups}
          renderItem={({ item: group }) => (
            <GroupRow group={group} taskCount={taskCounts.get(group.id) ?? 0} commands={commands} />
          )}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <EmptyState
              icon="pricetags-outline"
              title={t('settings.groups.emptyTitle')}
              message={t('settings.groups.emptyMessage')}
            />
          }
        />
      </Card>
      <Button label={t('list.groups.new')} icon="add" onPress={() => void commands.addGroup()} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  divider: { marginLeft: SPACING.lg },
});
