import {
  addCalendarDays,
  type CalendarDate,
  type DateMapper,
  DAYS_PER_WEEK,
  getOccurrenceAfter,
  type Task,
} from '@tickover/domain';
import { useTranslation } from 'react-i18next';

import { usePickers } from '@/components/pickers/use-pickers';
import type { Option } from '@/components/ui/option-list';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useFormatters } from '@/hooks/use-formatters';
import { useShowToast, useStores, useToday } from '@/hooks/use-stores';

/** Each command shows a toast with Undo, and resolves to false when nothing was stored. */
interface RescheduleCommands {
  rescheduleTasks(taskIds: string[], mapDate: DateMapper, message?: string): Promise<boolean>;
  moveTasks(taskIds: string[], dueDate: CalendarDate, message?: string): Promise<boolean>;
  /** Moves a recurring task to its next date without completing it. */
  skipOccurrence(task: Task): Promise<boolean>;
  /** Asks for the date first. */
  promptMoveTasks(tasks: readonly Task[]): Promise<boolean>;
}

const SHORTCUTS = [
  { value: 'today', dayCount: 0, icon: 'today-outline' },
  { value: 'tomorrow', dayCount: 1, icon: 'arrow-forward-outline' },
  { value: 'nextWeek', dayCount: DAYS_PER_WEEK, icon: 'play-forward-outline' },
] as const;

export function useRescheduleCommands(): RescheduleCommands {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const { taskActions } = useStores();
  const { chooseOption } = useDialogs();
  const { pickDate } = usePickers();
  const showToast = useShowToast();
  const today = useToday();

  async function rescheduleTasks(
    taskIds: string[],
    mapDate: DateMapper,
    message?: string,
  ): Promise<boolean> {
    const reschedulings = await taskActions.rescheduleTasks(taskIds, mapDate);
    if (!reschedulings?.length) return reschedulings !== null;
    showToast({
      message: message ?? t('list.toasts.moved', { count: reschedulings.length }),
      actions: [
        {
          label: t('common.undo'),
          onPress: () => void taskActions.undoRescheduling(reschedulings),
        },
      ],
    });
    return true;
  }

  function moveTasks(taskIds: string[], dueDate: CalendarDate, message?: string): Promise<boolean> {
    const date = formatNearDate(dueDate);
    const toastMessage = message ?? t('list.toasts.movedTo', { count: taskIds.length, date });
    return rescheduleTasks(taskIds, () => dueDate, toastMessage);
  }

  async function skipOccurrence(task: Task): Promise<boolean> {
    const dueDate = getOccurrenceAfter(task, task.dueDate);
    if (dueDate === null) return false;
    return moveTasks(
      [task.id],
      dueDate,
      t('list.toasts.skipped', { date: formatNearDate(dueDate) }),
    );
  }

  function listMoveOptions(tasks: readonly Task[]): Option<string>[] {
    const [task] = tasks;
    const skipDate = tasks.length === 1 && !task.done && getOccurrenceAfter(task, task.dueDate);
    const options: Option<string>[] = SHORTCUTS.map(({ value, dayCount, icon }) => ({
      value,
      icon,
      label: t(`common.dates.${value}`),
      detail: formatNearDate(addCalendarDays(today, dayCount)),
    }));
    if (skipDate) {
      const detail = formatNearDate(skipDate);
      options.push({ value: 'skip', icon: 'repeat', label: t('list.move.skip'), detail });
    }
    return [
      ...options,
      { value: 'pick', icon: 'calendar-outline', label: t('list.move.pickDate') },
    ];
  }

  async function promptMoveTasks(tasks: readonly Task[]): Promise<boolean> {
    const title = t('list.move.title', { count: tasks.length });
    const choice = await chooseOption({ title, options: listMoveOptions(tasks) });
    if (choice === null) return false;
    if (choice === 'skip') return skipOccurrence(tasks[0]);

    const shortcut = SHORTCUTS.find(({ value }) => value === choice);
    const dueDate = shortcut
      ? addCalendarDays(today, shortcut.dayCount)
      : await pickDate({ title, date: tasks[0].dueDate });
    return (
      dueDate !== null &&
      moveTasks(
        tasks.map((task) => task.id),
        dueDate,
      )
    );
  }

  return { rescheduleTasks, moveTasks, skipOccurrence, promptMoveTasks };
}
