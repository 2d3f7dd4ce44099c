import type { Task } from '@tickover/domain';
import { useEffect, useRef } from 'react';

import { useCompletionCommands } from '@/components/task-commands/use-completion-commands';
import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';

import type { RowHandlers } from './task-row';

/**
 * `orderedTasks` is the order for the editor's Previous and Next. A change to it does not change the
 * identity of the result.
 */
export function useRowHandlers(
  orderedTasks: readonly Task[],
  onToggleSelected?: RowHandlers['onToggleSelected'],
): RowHandlers {
  const navigation = useAppNavigation();
  const { editorStore } = useStores();
  const { toggleDone } = useCompletionCommands();
  const { promptMoveTasks } = useRescheduleCommands();
  const orderedTasksRef = useRef(orderedTasks);

  useEffect(() => {
    orderedTasksRef.current = orderedTasks;
  }, [orderedTasks]);

  return {
    onOpen: (task) =>
      editorStore
        .getState()
        .openEditor({ kind: 'edit', taskId: task.id, orderedTasks: orderedTasksRef.current }),
    onToggleDone: toggleDone,
    onOpenNotes: (task) => navigation.navigate('NotePad', { taskId: task.id }),
    onReschedule: (task) => void promptMoveTasks([task]),
    onToggleSelected,
  };
}
