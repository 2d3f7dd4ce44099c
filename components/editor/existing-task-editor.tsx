import type { Task } from '@tickover/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeleteCommand } from '@/components/task-commands/use-delete-command';
import { useRescheduleCommands } from '@/components/task-commands/use-reschedule-commands';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSnapshot, useStores } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { EditorSheet } from './editor-sheet';
import { useEditorSession } from './form/use-editor-session';
import { StepBar } from './step-bar';

interface ExistingTaskEditorProps {
  initialTask: Task;
  /** The order of Previous and Next. */
  orderedTasks: readonly Pick<Task, 'id'>[];
}

export function ExistingTaskEditor({
  initialTask,
  orderedTasks,
}: ExistingTaskEditorProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { listStore } = useStores();
  const { skipOccurrence } = useRescheduleCommands();
  const deleteTasks = useDeleteCommand();
  const session = useEditorSession({ task: initialTask });
  const [taskId, setTaskId] = useState(initialTask.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const task = useSnapshot().getTask(taskId);

  function getStoredTask(id: string): Task | undefined {
    return listStore.getState().snapshot.getTask(id);
  }

  function stepToTask(nextTaskId: string): void {
    void session.saveDraft(() => {
      const nextTask = getStoredTask(nextTaskId);
      if (!nextTask) return;
      setTaskId(nextTask.id);
      session.loadSubject({ task: nextTask });
    });
  }

  // The editor closes, because the toast's Undo would leave a stale date in the form.
  function skipTask(): void {
    void session.saveDraft(async (_, savedTaskId) => {
      const savedTask = getStoredTask(savedTaskId);
      if (savedTask && (await skipOccurrence(savedTask))) session.closeEditor();
    });
  }

  async function deleteTask(): Promise<void> {
    Keyboard.dismiss();
    setIsDeleting(true);
    if (await deleteTasks([taskId])) session.closeEditor();
    else setIsDeleting(false);
  }

  return (
    <EditorSheet
      session={session}
      label={t('editor.editTitle')}
      task={task}
      onSkip={skipTask}
      header={
        <>
          <StepBar taskId={taskId} orderedTasks={orderedTasks} onStep={stepToTask} />
          {!task && !isDeleting && (
            <Banner tone="info" icon="trash-outline" message={t('editor.deletedElsewhere')} />
          )}
        </>
      }
      secondaryAction={
        <Button
          variant="dangerText"
          icon={isStacked ? undefined : 'trash-outline'}
          label={t('common.delete')}
          isCompact
          onPress={() => void deleteTask()}
        />
      }
    />
  );
}
