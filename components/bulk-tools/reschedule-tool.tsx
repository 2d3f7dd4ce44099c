import {
  addCalendarDays,
  countDaysBetween,
  createShiftMapper,
  isDueDateInRange,
  selectIncompleteTasks,
} from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { useDialogs } from '@/components/ui/use-dialogs';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';

import { DateChange } from './date-change';
import { DateRangeFields } from './date-range-fields';
import { type DisabledReason, SubmitArea } from './submit-area';
import { TaskPreview } from './task-preview';
import { TaskSelectionModal } from './task-selection-modal';
import { useBulkChange } from './use-bulk-change';

interface RescheduleToolProps {
  /** Both add the same number of days to each task. They differ in the tasks that they select. */
  toolName: 'move' | 'shift';
  onApplied: () => void;
}

export function RescheduleTool({ toolName, onApplied }: RescheduleToolProps): ReactNode {
  const { t } = useTranslation();
  const { formatNearDate } = useFormatters();
  const { confirmAction } = useDialogs();
  const { rescheduleTasks } = useRescheduleCommands();
  const today = useToday();
  const [dates, setDates] = useState({ fromDate: today, toDate: addCalendarDays(today, 1) });
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [isChoosingTasks, setIsChoosingTasks] = useState(false);
  const { fromDate, toDate } = dates;
  const { tasks, status, isBusy, applyChange } = useBulkChange({
    selectTasks: (snapshot) =>
      toolName === 'move'
        ? snapshot.getTasksDueBetween(fromDate, fromDate)
        : selectIncompleteTasks(snapshot),
    onApplied,
  });

  const offsetDays = countDaysBetween(fromDate, toDate);
  const mapDate = createShiftMapper(offsetDays);
  const includedTasks = tasks.filter((task) => !excludedIds.has(task.id));
  const count = includedTasks.length;
  const textValues = {
    fromDate: formatNearDate(fromDate),
    toDate: formatNearDate(toDate),
    offset: t(offsetDays < 0 ? 'bulk.preview.daysEarlier' : 'bulk.preview.daysLater', {
      count: Math.abs(offsetDays),
    }),
  };

  function getDisabledReason(): DisabledReason | null {
    if (tasks.length === 0) {
      return { tone: 'info', message: t(`bulk.${toolName}.noTasks`, textValues) };
    }
    if (offsetDays === 0) return { tone: 'info', message: t('bulk.reasons.sameDate') };
    if (count === 0) return { tone: 'info', message: t('bulk.reasons.allExcluded') };
    // The tasks are in date order, so only the one at the leading end needs the check.
    const leadingTask = includedTasks[offsetDays < 0 ? 0 : count - 1];
    if (isDueDateInRange(mapDate(leadingTask.dueDate))) return null;
    const { description } = leadingTask;
    return { tone: 'error', message: t('bulk.reasons.outOfRange', { description }) };
  }

  function storeChange(taskIds: string[]): Promise<boolean> {
    const message = t(`bulk.${toolName}.result`, { ...textValues, count: taskIds.length });
    return rescheduleTasks(taskIds, mapDate, message);
  }

  async function submitChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`bulk.${toolName}.confirmTitle`, { count }),
      message: t(`bulk.${toolName}.confirmMessage`, { ...textValues, count }),
      confirmLabel: t(`bulk.${toolName}.action`),
    });
    if (isConfirmed) await applyChange(includedTasks, storeChange);
  }

  return (
    <>
      <DateRangeFields toolName={toolName} dates={dates} isDisabled={isBusy} onChange={setDates} />
      {tasks.length > 0 && offsetDays !== 0 && (
        <TaskPreview
          tasks={includedTasks}
          summary={textValues.offset}
          excludedCount={tasks.length - count}
          renderChange={({ dueDate }) => (
            <DateChange fromDate={dueDate} toDate={mapDate(dueDate)} />
          )}
          onChooseTasks={() => setIsChoosingTasks(!isBusy)}
        />
      )}
      <SubmitArea
        toolName={toolName}
        taskCount={count}
        status={status}
        disabledReason={getDisabledReason()}
        onSubmit={submitChange}
      />
      {isChoosingTasks && (
        <TaskSelectionModal
          tasks={tasks}
          mapDate={mapDate}
          initialExcludedIds={excludedIds}
          onClose={(ids) => {
            setExcludedIds(ids);
            setIsChoosingTasks(false);
          }}
        />
      )}
    </>
  );
}
