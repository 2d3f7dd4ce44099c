import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NotePad } from '@/components/note-pad/note-pad';
import { Screen } from '@/components/ui/screen';
import { useRouteParams } from '@/hooks/use-app-navigation';
import { useStores } from '@/hooks/use-stores';

export function NotePadScreen(): ReactNode {
  const { taskId } = useRouteParams<'NotePad'>();
  const { listStore } = useStores();
  const task = useStore(listStore, (state) => state.snapshot.getTask(taskId));
  const isLoading = useStore(listStore, (state) => state.status === 'loading');

  return (
    <Screen backgroundColor="noteBackground" maxWidth="content">
      {!isLoading && <NotePad key={taskId} taskId={taskId} task={task} />}
    </Screen>
  );
}
