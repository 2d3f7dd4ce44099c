import { addCalendarDays, getLocalDate, selectPurgeableTasks, type Task } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { useDialogs } from '@/components/ui/use-dialogs';
import { DEFAULT_PURGE_AGE_DAYS } from '@/constants/bulk-tools';
import { useFormatters } from '@/hooks/use-formatters';
import { useShowToast, useStores, useToday } from '@/hooks/use-stores';

import { useShortDateFormatter } from './date-change';
import { DateField } from './date-field';
import { SubmitArea } from './submit-area';
import { TaskPreview } from './task-preview';
import { useBulkChange } from './use-bulk-change';

export function PurgeTool({ onApplied }: { onApplied: () => void }): ReactNode {
  const { t } = useTranslation();
  const { taskActions } = useStores();
  const { confirmAction } = useDialogs();
  const { formatDate } = useFormatters();
  const formatShortDate = useShortDateFormatter();
  const showToast = useShowToast();
  const today = useToday();
  const [cutoffDate, setCutoffDate] = useState(addCalendarDays(today, -DEFAULT_PURGE_AGE_DAYS));
  const { tasks, status, isBusy, applyChange } = useBulkChange({
    selectTasks: (snapshot) => selectPurgeableTasks(snapshot, cutoffDate),
    onApplied,
  });
  const count = tasks.length;
  const date = formatDate(cutoffDate, 'weekdayDateYear');

  async function deleteTasks(taskIds: string[]): Promise<boolean> {
    const isDeleted = await taskActions.deleteTasks(taskIds);
    if (isDeleted) showToast({ message: t('bulk.purge.result', { count: taskIds.length }) });
    return isDeleted;
  }

  async function submitPurge(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('bulk.purge.confirmTitle', { count }),
      message: t('bulk.purge.confirmMessage', { count, date }),
      confirmLabel: t('bulk.purge.action'),
      isDestructive: true,
    });
    if (isConfirmed) await applyChange(tasks, deleteTasks);
  }

  const renderCompletion = ({ completedAt }: Task): ReactNode =>
    completedAt && (
      <AppText variant="caption" color="secondaryText">
        {t('bulk.purge.completedOn', {
          date: formatShortDate(getLocalDate(new Date(completedAt))),
        })}
      </AppText>
    );

  return (
    <>
      <DateField
        label={t('bulk.purge.cutoffDate')}
        date={cutoffDate}
        isDisabled={isBusy}
        onChange={setCutoffDate}
      />
      {count > 0 && (
        <TaskPreview
          tasks={tasks}
          summary={t('bulk.purge.noUndo')}
          renderChange={renderCompletion}
        />
      )}
      <SubmitArea
        toolName="purge"
        taskCount={count}
        status={status}
        disabledReason={
          count === 0 ? { tone: 'info', message: t('bulk.purge.noTasks', { date }) } : null
        }
        onSubmit={submitPurge}
      />
    </>
  );
}
