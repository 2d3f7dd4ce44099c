import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { EditorRequest } from '@/stores/editor-store';

import { ExistingTaskEditor } from './existing-task-editor';
import { NewTaskEditor } from './new-task-editor';

function RequestedTaskEditor({
  request,
}: {
  request: Extract<EditorRequest, { kind: 'edit' }>;
}): ReactNode {
  const { editorStore, listStore } = useStores();
  const [task] = useState(() => listStore.getState().snapshot.getTask(request.taskId));

  useEffect(() => {
    // The search field behind the sheet may have the focus.
    Keyboard.dismiss();
    if (!task) editorStore.getState().closeEditor();
  }, [editorStore, task]);

  return task && <ExistingTaskEditor initialTask={task} orderedTasks={request.orderedTasks} />;
}

/** Shows the sheet that the editor store requests, for as long as a list is open. */
export function EditorHost(): ReactNode {
  const { editorStore, listStore } = useStores();
  const { request, requestId, closeEditor } = useStore(editorStore);
  const isListReady = useStore(listStore, (state) => state.status === 'ready');

  useEffect(() => {
    if (request && !isListReady) closeEditor();
  }, [request, isListReady, closeEditor]);

  if (!request || !isListReady) return null;
  return request.kind === 'edit' ? (
    <RequestedTaskEditor key={requestId} request={request} />
  ) : (
    <NewTaskEditor
      key={requestId}
      defaults={request.defaults}
      isQuickAdd={request.kind === 'quickAdd'}
    />
  );
}
