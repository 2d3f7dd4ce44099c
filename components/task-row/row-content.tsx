import type { Group, Task, TaskStatus } from '@tickover/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';

import { GroupLabel, PriorityBadge, RecurrenceLabel } from './row-cells';
import type { RowLayout } from './row-layout';
import { STATUS_COLORS } from './status-colors';
import { WideColumns } from './wide-columns';

interface RowContentProps {
  task: Task;
  group: Group | undefined;
  status: TaskStatus;
  layout: RowLayout;
}

/** The cells between Done and Note. */
export function RowContent({ task, group, status, layout }: RowContentProps): ReactNode {
  const { formatDueDate } = useFormatters();
  const cells = {
    priority: <PriorityBadge task={task} />,
    task: (
      <AppText
        numberOfLines={layout === 'stacked' ? 3 : 2}
        color={task.done ? 'secondaryText' : 'text'}
        style={task.done && styles.doneDescription}
      >
        {task.description}
      </AppText>
    ),
    dueDate: (
      <AppText variant="caption" weight="semibold" color={STATUS_COLORS[status].foreground}>
        {formatDueDate(task.dueDate)}
      </AppText>
    ),
    group: group && <GroupLabel group={group} />,
    recurrence: task.recurrence !== 'none' && <RecurrenceLabel task={task} />,
  };

  if (layout === 'wide') return <WideColumns {...cells} />;
  return (
    <>
      {cells.priority}
      <View style={styles.main}>
        {cells.task}
        {layout === 'stacked' ? (
          <View style={styles.details}>
            {cells.dueDate}
            {cells.recurrence}
            {cells.group}
          </View>
        ) : (
          cells.group
        )}
      </View>
      {layout === 'paired' && (
        <View style={styles.schedule}>
          {cells.dueDate}
          {cells.recurrence}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  doneDescription: { textDecorationLine: 'line-through' },
  main: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  schedule: { alignItems: 'flex-end', gap: SPACING.xxs },
});
