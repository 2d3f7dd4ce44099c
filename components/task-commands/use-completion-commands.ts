import {
  type Completion,
  findUnmodifiedSuccessor,
  getCatchUpDate,
  type Task,
} from '@tickover/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useShowToast, useStores, useToday } from '@/hooks/use-stores';
import type { ToastAction } from '@/stores/toast-store';

import { useRescheduleCommands } from './use-reschedule-commands';

interface CompletionCommands {
  /** Resolves to false when nothing was stored. */
  completeTasks(taskIds: string[]): Promise<boolean>;
  toggleDone(task: Task): void;
}

/** Completes and reopens tasks, with the haptic and the Undo toasts. */
export function useCompletionCommands(): CompletionCommands {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const services = useServices();
  const { taskActions, listStore } = useStores();
  const { moveTasks } = useRescheduleCommands();
  const showToast = useShowToast();
  const today = useToday();

  function createUndoAction(taskIds: string[]): ToastAction {
    return { label: t('common.undo'), onPress: () => void taskActions.undoCompletions(taskIds) };
  }

  function createCatchUpActions(successor: Task): ToastAction[] {
    const isOverdue = !successor.done && successor.dueDate < today;
    const dueDate = isOverdue ? getCatchUpDate(successor, today) : null;
    if (dueDate === null) return [];
    const message = t('list.toasts.caughtUp', { date: formatNearDate(dueDate) });
    return [
      {
        label: t('list.toasts.catchUp'),
        onPress: () => void moveTasks([successor.id], dueDate, message),
      },
    ];
  }

  function showCompletionToast(completions: Completion[]): void {
    const undoAction = createUndoAction(completions.map(({ task }) => task.id));
    const successor = completions.length === 1 ? completions[0].successor : null;
    showToast(
      successor
        ? {
            message: t('list.toasts.completedWithNext', {
              date: formatNearDate(successor.dueDate),
            }),
            actions: [...createCatchUpActions(successor), undoAction],
          }
        : {
            message: t('list.toasts.completed', { count: completions.length }),
            actions: [undoAction],
          },
    );
  }

  async function completeTasks(taskIds: string[]): Promise<boolean> {
    services.playTickHaptic();
    const completions = await taskActions.completeTasks(taskIds);
    if (completions?.length) showCompletionToast(completions);
    return completions !== null;
  }

  async function reopenTask(taskId: string): Promise<void> {
    if (!(await taskActions.reopenTask(taskId))) return;
    const successor = findUnmodifiedSuccessor(listStore.getState().snapshot, taskId);
    if (!successor) return;
    showToast({
      message: t('list.toasts.reopenedWithNext', { date: formatNearDate(successor.dueDate) }),
      actions: [createUndoAction([taskId])],
    });
  }

  return {
    completeTasks,
    toggleDone: (task) => void (task.done ? reopenTask(task.id) : completeTasks([task.id])),
  };
}
