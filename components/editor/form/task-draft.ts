import {
  DEFAULT_PRIORITY,
  type Phrase,
  type PhraseKind,
  type RecognitionOptions,
  recognizeQuickAdd,
  type TaskFields,
  taskFieldsSchema,
  type TextRange,
} from '@tickover/domain';

import type { NewTaskDefaults } from '@/stores/editor-store';

const DEFAULT_RECURRENCE_DAYS = 2;
const PHRASE_KINDS: PhraseKind[] = [
  'dueDate',
  'recurrence',
  'recurrenceEndDate',
  'groupName',
  'priority',
];

export interface DraftFields extends Omit<TaskFields, 'recurrenceDays'> {
  /** The text of the input. */
  recurrenceDays: string;
  /** Replaces `groupId`: the group with this name is selected, or created on saving. */
  groupName: string | null;
}

/** The state of the form. */
export interface TaskDraft extends DraftFields {
  /** The fields that the user has set with their controls. Quick add does not change them. */
  manualFields: string[];
  /** The phrases of `description` that the user has turned back into plain text. */
  dismissedRanges: TextRange[];
}

export interface ResolvedDraft {
  /** `description` is without the recognised phrases. */
  fields: DraftFields;
  phrases: Phrase[];
}

export function createDraft(task: TaskFields): TaskDraft {
  return {
    ...taskFieldsSchema.parse(task),
    recurrenceDays: String(task.recurrenceDays ?? DEFAULT_RECURRENCE_DAYS),
    groupName: null,
    manualFields: [],
    dismissedRanges: [],
  };
}

export function createEmptyDraft({ dueDate, groupId }: NewTaskDefaults): TaskDraft {
  return {
    description: '',
    priority: DEFAULT_PRIORITY,
    dueDate,
    groupId,
    groupName: null,
    recurrence: 'none',
    recurrenceDays: String(DEFAULT_RECURRENCE_DAYS),
    recurrenceAnchorDay: null,
    recurrenceWeekdays: null,
    recurrenceFromCompletion: false,
    recurrenceEndDate: null,
    notes: '',
    manualFields: [],
    dismissedRanges: [],
  };
}

/** True for the draft of a new task in which nothing has been typed or set. */
export function isDraftEmpty({ description, notes, manualFields }: TaskDraft): boolean {
  return description.trim() === '' && notes.trim() === '' && manualFields.length === 0;
}

/** Applies the quick add phrases of the description. Null `options` turn recognition off. */
export function resolveDraft(draft: TaskDraft, options: RecognitionOptions | null): ResolvedDraft {
  const { manualFields, dismissedRanges, ...fields } = draft;
  if (!options) return { fields, phrases: [] };

  const { result, phrases } = recognizeQuickAdd(draft.description, {
    ...options,
    dismissedRanges,
    ignoredKinds: PHRASE_KINDS.filter((kind) => manualFields.includes(kind)),
  });
  const recognizedEntries = Object.entries({
    ...result,
    recurrenceDays: String(result.recurrenceDays ?? draft.recurrenceDays),
  }).filter(([fieldName]) => !manualFields.includes(fieldName));
  return { fields: { ...fields, ...Object.fromEntries(recognizedEntries) }, phrases };
}
