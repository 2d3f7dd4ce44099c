import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH } from '@/constants/task-row';

type WideColumnsProps = Record<'priority' | 'task' | 'dueDate' | 'group' | 'recurrence', ReactNode>;

/** The five columns between Done and Note in the wide layout, for a row or for the headings. */
export function WideColumns({
  priority,
  task,
  dueDate,
  group,
  recurrence,
}: WideColumnsProps): ReactNode {
  return (
    <>
      <View style={styles.priority}>{priority}</View>
      <View style={styles.task}>{task}</View>
      <View style={styles.dueDate}>{dueDate}</View>
      <View style={styles.group}>{group}</View>
      <View style={styles.recurrence}>{recurrence}</View>
    </>
  );
}

const styles = StyleSheet.create({
  priority: { width: COLUMN_WIDTH.widePriority },
  task: { flex: 1 },
  dueDate: { width: COLUMN_WIDTH.wideDueDate },
  group: { width: COLUMN_WIDTH.wideGroup },
  recurrence: { width: COLUMN_WIDTH.wideRepeat },
});
