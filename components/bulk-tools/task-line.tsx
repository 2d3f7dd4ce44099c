import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface TaskLineProps {
  task: Task;
  /** What will happen to the task. It moves under the description when text is large. */
  children: ReactNode;
}

export function TaskLine({ task, children }: TaskLineProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <View style={[styles.line, !isStacked && styles.sideBySide]}>
      <AppText
        variant="control"
        weight="regular"
        color={task.done ? 'secondaryText' : 'text'}
        numberOfLines={2}
        style={[!isStacked && styles.fill, task.done && styles.done]}
      >
        {task.description}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm + SPACING.xxs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // Without `minWidth`, a browser does not shrink the text below its longest word.
  fill: { flex: 1, minWidth: 0 },
  done: { textDecorationLine: 'line-through' },
});
