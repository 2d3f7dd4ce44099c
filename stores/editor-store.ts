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
  /** Changes whenever `request` does. */
  requestId: number;
  /** Waits until the open editor has saved or discarded its edits. */
  queuedRequest: EditorRequest | null;
  /** Queues `request` while an editor is open. */
  openEditor(request: EditorRequest): void;
  /** Opens the queued request, if there is one. */
  closeEditor(): void;
  cancelQueuedRequest(): void;
}

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>((set, get) => {
    function setRequest(request: EditorRequest | null): void {
      set({ request, requestId: get().requestId + 1, queuedRequest: null });
    }

    return {
      request: null,
      requestId: 0,
      queuedRequest: null,
      openEditor(request) {
        if (get().request) set({ queuedRequest: request });
        else setRequest(request);
      },
      closeEditor: () => setRequest(get().queuedRequest),
      cancelQueuedRequest: () => set({ queuedRequest: null }),
    };
  });
}
