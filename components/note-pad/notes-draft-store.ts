import { MAX_NOTES_LENGTH, removeUnstorableCharacters } from '@tickover/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NOTE_SAVE_DELAY_MS } from '@/constants/note-pad';

export interface NotesDraftState {
  /** Text that is not stored yet. Null when there is none. */
  draft: string | null;
  hasSaveFailed: boolean;
  /** Saves `text` after a pause in typing. */
  editDraft(text: string): void;
  /** Resolves to false, and keeps the draft, when it is too long or the write fails. */
  saveDraft(): Promise<boolean>;
  discardDraft(): void;
}

export function createNotesDraftStore(
  saveNotes: (notes: string) => Promise<boolean>,
): StoreApi<NotesDraftState> {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let editCount = 0;

  return createStore<NotesDraftState>((set, get) => ({
    draft: null,
    hasSaveFailed: false,

    editDraft(text) {
      editCount += 1;
      set({ draft: removeUnstorableCharacters(text) });
      clearTimeout(saveTimer);
      saveTimer = setTimeout(get().saveDraft, NOTE_SAVE_DELAY_MS);
    },

    async saveDraft() {
      clearTimeout(saveTimer);
      const { draft } = get();
      if (draft === null) return true;
      if (draft.length > MAX_NOTES_LENGTH) return false;

      const savedEditCount = editCount;
      const isSaved = await saveNotes(draft);
      set({ hasSaveFailed: !isSaved });
      if (isSaved && editCount === savedEditCount) set({ draft: null });
      return isSaved;
    },

    discardDraft() {
      clearTimeout(saveTimer);
      set({ draft: null, hasSaveFailed: false });
    },
  }));
}
