import type { Task } from '@tickover/domain';
import { useState } from 'react';

import { useBackHandler } from '@/hooks/use-back-handler';

interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectTasks(tasks: readonly Task[]): void;
  /** Also starts selection mode. */
  toggleSelected(task: Task): void;
  stopSelecting(): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stopSelecting = (): void => setSelectedIds(null);
  useBackHandler(selectedIds !== null, stopSelecting);

  return {
    selectedIds,
    selectTasks: (tasks) => setSelectedIds(new Set(tasks.map((task) => task.id))),
    toggleSelected: (task) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(task.id)) ids.add(task.id);
        return ids;
      }),
    stopSelecting,
  };
}
