import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DialogProvider } from '@/components/ui/dialog-provider';
import { InertView } from '@/components/ui/inert-view';
import { ToastHost } from '@/components/ui/toast-host';
import { useStores } from '@/hooks/use-stores';

import { deferComponent } from './defer-component';
import { DoubleTapGuard } from './double-tap-guard';
import { FailureScreen } from './failure-screen';
import { RootNavigator } from './navigation/root-navigator';
import type { Runtime } from './start-runtime';
import { useBackAsEscape } from './use-back-as-escape';
import { useSaveErrorToast } from './use-save-error-toast';

const EditorHost = deferComponent('EditorHost');

function NavigatorAndEditor(): ReactNode {
  const isEditorOpen = useStore(useStores().editorStore, (state) => state.request !== null);
  useBackAsEscape(isEditorOpen);
  return (
    <>
      <InertView isInert={isEditorOpen}>
        <RootNavigator />
      </InertView>
      <DoubleTapGuard isEditorOpen={isEditorOpen} />
      {isEditorOpen && <EditorHost />}
    </>
  );
}

export function AppContent({ runtime }: { runtime: Runtime }): ReactNode {
  const { listStore } = useStores();
  const startupStatus = useStore(runtime.startupStore, (state) => state.status);
  const listStatus = useStore(listStore, (state) => state.status);
  const hasRows = useStore(listStore, (state) => state.snapshot.tasks.length > 0);
  useSaveErrorToast();

  function reopenList(): void {
    const { repository, openList } = listStore.getState();
    if (repository) void openList(repository);
  }

  // The splash screen stays until the navigator or a failure screen hides it.
  if (startupStatus === 'starting' && !hasRows) return null;
  if (startupStatus === 'failed') {
    return <FailureScreen reason="unreadable" onRetry={() => void runtime.loadStoredData()} />;
  }
  if (listStatus === 'unreadable' || listStatus === 'newerVersion') {
    return <FailureScreen reason={listStatus} onRetry={reopenList} />;
  }
  return (
    <DialogProvider>
      <NavigatorAndEditor />
      <ToastHost />
    </DialogProvider>
  );
}
