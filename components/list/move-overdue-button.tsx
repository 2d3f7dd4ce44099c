import { filterTasks, selectOverdueTasks } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { useStores, useToday } from '@/hooks/use-stores';

import { LineButton } from './line-button';

interface MoveOverdueButtonProps {
  overdueCount: number;
  groupId: string | null;
}

export function MoveOverdueButton({ overdueCount, groupId }: MoveOverdueButtonProps): ReactNode {
  const { t } = useTranslation();
  const { listStore } = useStores();
  const { moveTasks } = useRescheduleCommands();
  const today = useToday();

  function moveOverdueTasks(): void {
    const overdueTasks = selectOverdueTasks(listStore.getState().snapshot, today);
    const tasks = filterTasks(overdueTasks, { hideDone: true, groupId });
    void moveTasks(
      tasks.map((task) => task.id),
      today,
    );
  }

  return (
    <LineButton
      icon="arrow-redo-outline"
      label={t('list.moveOverdue', { count: overdueCount })}
      isProminent
      onPress={moveOverdueTasks}
    />
  );
}
