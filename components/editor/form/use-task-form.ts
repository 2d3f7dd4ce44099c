import { zodResolver } from '@hookform/resolvers/zod';
import { moveTextRanges, type RecognitionOptions, type TextRange } from '@tickover/domain';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  convertDraftFields,
  type SubmittedFields,
  submittedFieldsSchema,
} from './submitted-fields';
import { type DraftFields, type ResolvedDraft, resolveDraft, type TaskDraft } from './task-draft';

export type TaskFormControl = Control<TaskDraft, unknown, SubmittedFields>;
export type SetDraftFields = (changes: Partial<DraftFields>) => void;

export interface TaskForm extends ResolvedDraft {
  control: TaskFormControl;
  /** The description as typed. */
  text: string;
  getDraft(): TaskDraft;
  setText(text: string): void;
  /** Marks the fields as set by hand. */
  setFields: SetDraftFields;
  dismissPhrase(range: TextRange): void;
  resetDraft(draft: TaskDraft): void;
  /** Returns undefined for an invalid draft, and shows no errors. */
  parseDraft(): SubmittedFields | undefined;
  /** Shows the errors and focuses the first invalid input. */
  showErrors(): Promise<void>;
}

export function useTaskForm(
  initialDraft: TaskDraft,
  recognitionOptions: RecognitionOptions | null,
): TaskForm {
  const draftSchema = z
    .custom<TaskDraft>()
    .transform((draft) => convertDraftFields(resolveDraft(draft, recognitionOptions).fields))
    .pipe(submittedFieldsSchema);
  const { control, getValues, setValue, reset, trigger, getFieldState } = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(draftSchema),
  });
  const draft = useWatch({ control, compute: (values: TaskDraft) => values });

  function updateDraft(changes: Partial<TaskDraft>): void {
    for (const name of Object.keys(changes) as (keyof TaskDraft)[]) {
      setValue(name, changes[name] ?? null);
    }
    const inputNames = ['description', 'recurrenceDays', 'notes'] as const;
    if (inputNames.some((name) => getFieldState(name).invalid)) void trigger();
  }

  function setFields(changes: Partial<DraftFields>): void {
    const manualFields = [...new Set([...getValues('manualFields'), ...Object.keys(changes)])];
    updateDraft({ ...changes, manualFields });
  }

  return {
    ...resolveDraft(draft, recognitionOptions),
    control,
    text: draft.description,
    getDraft: () => getValues(),
    setText(text) {
      const { description, dismissedRanges } = getValues();
      updateDraft({
        description: text,
        dismissedRanges: moveTextRanges(dismissedRanges, description, text),
      });
    },
    setFields,
    dismissPhrase({ start, end }) {
      updateDraft({ dismissedRanges: [...getValues('dismissedRanges'), { start, end }] });
    },
    resetDraft: (newDraft) => reset(newDraft),
    parseDraft: () => draftSchema.safeParse(getValues()).data,
    async showErrors() {
      await trigger(undefined, { shouldFocus: true });
    },
  };
}
