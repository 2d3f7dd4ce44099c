import type { Task } from '@tickover/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useDialogs } from '@/components/ui/use-dialogs';
import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';
import type { NewTaskDefaults } from '@/stores/editor-store';
import type { SaveError } from '@/stores/list-store';

import type { SubmittedFields } from './submitted-fields';
import { createDraft, createEmptyDraft, isDraftEmpty, type TaskDraft } from './task-draft';
import { useAddedToast } from './use-added-toast';
import { useDraftSaver } from './use-draft-saver';
import { useRecognitionOptions } from './use-recognition-options';
import { type TaskForm, useTaskForm } from './use-task-form';

/** An existing task, or the defaults of a new one. */
type EditorSubject =
  { task: Task; defaults?: undefined } | { task?: undefined; defaults: NewTaskDefaults };

type DiscardReason = 'invalid' | 'failed' | 'cancelled';

export interface EditorSession {
  form: TaskForm;
  saveError: SaveError | null;
  /** Calls `onSaved` once the draft is stored. Otherwise the sheet shows why it is not. */
  saveDraft(onSaved: (fields: SubmittedFields, taskId: string) => unknown): Promise<void>;
  /** Like `saveDraft`, and starts the next new task. A failed write puts the draft back. */
  saveAndContinue(onSaved: (fields: SubmittedFields) => void): Promise<void>;
  /** Saves valid edits and asks before discarding others. Resolves to false to stay open. */
  dismissEditor(): Promise<boolean>;
  /** Like `dismissEditor`, but saves nothing. */
  cancelEditor(): Promise<boolean>;
  /** For a draft that has been saved, or a task that has been deleted. */
  closeEditor(): void;
  /** Replaces the draft, which must have been saved. */
  loadSubject(subject: EditorSubject): void;
}

function getInitialDraft({ task, defaults }: EditorSubject): TaskDraft {
  return task ? createDraft(task) : createEmptyDraft(defaults);
}

/** The form of an open sheet, and the rules for saving and closing it. */
export function useEditorSession(initialSubject: EditorSubject): EditorSession {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const { editorStore, taskActions } = useStores();
  const { closeEditor, cancelQueuedRequest, queuedRequest } = useStore(editorStore);
  const { confirmAction } = useDialogs();
  const showAddedToast = useAddedToast();
  const recognitionOptions = useRecognitionOptions(initialSubject.defaults?.dueDate);
  const form = useTaskForm(getInitialDraft(initialSubject), recognitionOptions);
  const saver = useDraftSaver(initialSubject.task);
  const isBusyRef = useRef(false);
  const isNewTask = !initialSubject.task;

  /** Ignores `command` while another runs, so a double tap cannot add a task twice. */
  function runExclusively(command: () => Promise<boolean>): Promise<boolean> {
    if (isBusyRef.current) return Promise.resolve(false);
    isBusyRef.current = true;
    return command().finally(() => {
      isBusyRef.current = false;
    });
  }

  function confirmDiscard(reason: DiscardReason): Promise<boolean> {
    Keyboard.dismiss();
    return confirmAction({
      title: t('editor.discard.title'),
      message: t(`editor.discard.${reason}Message`),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.discard.cancel'),
      isDestructive: true,
    });
  }

  /** Asks first, unless the draft is an untouched new task. */
  async function discardDraft(reason: DiscardReason): Promise<boolean> {
    const isUntouched = isNewTask && isDraftEmpty(form.getDraft());
    if (!isUntouched && !(await confirmDiscard(reason))) {
      cancelQueuedRequest();
      if (reason === 'invalid') await form.showErrors();
      return false;
    }
    // A new task has an ID only when it was saved in the background.
    const taskId = saver.getTaskId();
    if (isNewTask && taskId) await taskActions.deleteTasks([taskId]);
    closeEditor();
    return true;
  }

  function closeSavedEditor(): void {
    const taskId = saver.getTaskId();
    if (isNewTask && taskId) showAddedToast(taskId);
    closeEditor();
  }

  function dismissEditor(): Promise<boolean> {
    return runExclusively(async () => {
      const fields = form.parseDraft();
      if (!fields) return discardDraft('invalid');
      if (!(await saver.saveFields(fields))) return discardDraft('failed');
      closeSavedEditor();
      return true;
    });
  }

  // The system may end an app in the background without notice.
  const saveInBackground = useEffectEvent(() => {
    const fields = form.parseDraft();
    if (fields) void runExclusively(() => saver.saveFields(fields));
  });
  useEffect(
    () =>
      appLifecycle.subscribe((isActive) => {
        if (!isActive) saveInBackground();
      }),
    [appLifecycle],
  );

  const dismissForQueuedRequest = useEffectEvent(dismissEditor);
  useEffect(() => {
    if (queuedRequest) void dismissForQueuedRequest();
  }, [queuedRequest]);

  return {
    form,
    saveError: saver.saveError,
    dismissEditor,
    cancelEditor: () => runExclusively(() => discardDraft('cancelled')),
    closeEditor: closeSavedEditor,
    async saveDraft(onSaved) {
      const fields = form.parseDraft();
      if (!fields) return form.showErrors();
      await runExclusively(async () => {
        const taskId = (await saver.saveFields(fields)) ? saver.getTaskId() : null;
        if (taskId) await onSaved(fields, taskId);
        return taskId !== null;
      });
    },
    async saveAndContinue(onSaved) {
      if (isBusyRef.current) return;
      const draft = form.getDraft();
      const fields = form.parseDraft();
      if (!fields) return form.showErrors();
      // Emptied before the write: a later reset would race with the next task's keystrokes.
      form.resetDraft(getInitialDraft(initialSubject));
      if (await runExclusively(() => saver.saveFields(fields))) {
        saver.resetBaseline(undefined);
        onSaved(fields);
      } else {
        const description = `${draft.description} ${form.getDraft().description}`.trimEnd();
        form.resetDraft({ ...draft, description });
      }
    },
    loadSubject(subject) {
      saver.resetBaseline(subject.task);
      form.resetDraft(getInitialDraft(subject));
    },
  };
}
