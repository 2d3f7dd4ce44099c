import type { Task } from '@tickover/domain';
import { useRef, useState } from 'react';

import { useStores } from '@/hooks/use-stores';
import type { SaveError } from '@/stores/list-store';

import { getChangedFields, type SubmittedFields } from './submitted-fields';

/** The stored task of the draft, with the fields that the form last read or wrote. */
interface Baseline {
  taskId: string;
  fields: SubmittedFields;
}

interface DraftSaver {
  /** The reason that the last save failed. */
  saveError: SaveError | null;
  /** Null until a new task is saved. */
  getTaskId(): string | null;
  /** Resolves to false when the write fails. */
  saveFields(fields: SubmittedFields): Promise<boolean>;
  /** Starts on another task, or with undefined on a new one. */
  resetBaseline(task: Task | undefined): void;
}

function createBaseline(task: Task | undefined): Baseline | null {
  return task ? { taskId: task.id, fields: task } : null;
}

/**
 * Writes only the fields that differ from the baseline, so a change that sync makes to another field
 * while the editor is open is kept.
 */
export function useDraftSaver(initialTask: Task | undefined): DraftSaver {
  const { taskActions, listStore } = useStores();
  const baselineRef = useRef(createBaseline(initialTask));
  const [saveError, setSaveError] = useState<SaveError | null>(null);

  /** Resolves to the ID of the stored task, or to undefined when the write fails. */
  async function writeFields(fields: SubmittedFields): Promise<string | undefined> {
    const baseline = baselineRef.current;
    if (baseline) {
      const { taskId } = baseline;
      const changes = getChangedFields(baseline.fields, fields);
      if (Object.keys(changes).length === 0) return taskId;
      // The edits of a task that was deleted meanwhile are kept as a new task.
      if (listStore.getState().snapshot.getTask(taskId)) {
        return (await taskActions.updateTasks([taskId], changes)) ? taskId : undefined;
      }
    }
    return (await taskActions.addTask(fields))?.id;
  }

  return {
    saveError,
    getTaskId: () => baselineRef.current?.taskId ?? null,
    async saveFields(fields) {
      const taskId = await writeFields(fields);
      if (taskId) baselineRef.current = { taskId, fields };
      setSaveError(taskId ? null : listStore.getState().saveError);
      return taskId !== undefined;
    },
    resetBaseline(task) {
      baselineRef.current = createBaseline(task);
    },
  };
}
