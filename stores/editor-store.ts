import type { Task, TaskFields } from '@tickover/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The date and group of the list that the user adds to. */
export type NewTaskDefaults = Pick<TaskFields, 'dueDate' | 'groupId'>;

export type EditorRequest =
  /** `orderedTasks` is the list when the editor opened. Previous and Next follow its order. */
  | { kind: 'edit'; taskId: string; orderedTasks: readonly Pick<Task, 'id'>[] }
  | { kind: 'new'; defaults: NewTaskDefaults }
  | { kind: 'quickAdd'; defaults: NewTaskDefaults };

export interface EditorState {
  request: EditorRequest | null;
  openEditor(request: EditorRequest): void;
  closeEditor(): void;
}

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>((set) => ({
    request: null,
    openEditor: (request) => set({ request }),
    closeEditor: () => set({ request: null }),
  }));
}
