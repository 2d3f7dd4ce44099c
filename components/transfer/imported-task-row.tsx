import type { ImportedTask } from '@tickover/formats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/divider';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';

interface ImportedTaskRowProps {
  task: ImportedTask;
  hasDivider: boolean;
}

export function ImportedTaskRow({ task, hasDivider }: ImportedTaskRowProps): ReactNode {
  const { isStacked } = useTheme();
  const { formatDueDate, formatRecurrence } = useFormatters();
  return (
    <>
      <View style={[styles.row, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && styles.fill}>
          <AppText
            variant="control"
            weight="regular"
            color={task.done ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={task.done && styles.done}
          >
            {task.description}
          </AppText>
          {task.groupName !== null && (
            <AppText variant="metadata" color="secondaryText">
              {task.groupName}
            </AppText>
          )}
        </View>
        <View style={!isStacked && styles.schedule}>
          <AppText variant="caption" weight="semibold" color="accentText">
            {formatDueDate(task.dueDate)}
          </AppText>
          {task.recurrence !== 'none' && (
            <AppText variant="metadata" color="secondaryText">
              {formatRecurrence(task, 'long')}
            </AppText>
          )}
        </View>
      </View>
      {hasDivider && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  schedule: { alignItems: 'flex-end' },
  done: { textDecorationLine: 'line-through' },
});
