import type { Task } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';
import { useSnapshot } from '@/hooks/use-stores';

interface StepBarProps {
  taskId: string;
  orderedTasks: readonly Pick<Task, 'id'>[];
  onStep: (taskId: string) => void;
}

/** Leaves out the tasks that were deleted after the editor opened. */
function useStepOrder(orderedTasks: StepBarProps['orderedTasks'], taskId: string): string[] {
  const snapshot = useSnapshot();
  return orderedTasks.map(({ id }) => id).filter((id) => id === taskId || snapshot.getTask(id));
}

export function StepBar({ taskId, orderedTasks, onStep }: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const taskIds = useStepOrder(orderedTasks, taskId);
  const index = taskIds.indexOf(taskId);

  return (
    <View style={styles.bar}>
      <Button
        variant="text"
        size="small"
        icon="chevron-back"
        label={t('editor.previous')}
        isCompact
        isDisabled={index === 0}
        onPress={() => onStep(taskIds[index - 1])}
      />
      <AppText
        variant="caption"
        color="secondaryText"
        aria-live="polite"
        isCompact
        style={styles.position}
      >
        {t('editor.position', { position: index + 1, total: taskIds.length })}
      </AppText>
      <Button
        variant="text"
        size="small"
        trailingIcon="chevron-forward"
        label={t('editor.next')}
        isCompact
        isDisabled={index === taskIds.length - 1}
        onPress={() => onStep(taskIds[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  position: { flex: 1, textAlign: 'center' },
});
