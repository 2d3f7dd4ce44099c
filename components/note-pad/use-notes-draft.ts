import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDialogs } from '@/components/ui/use-dialogs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';

import { createNotesDraftStore, type NotesDraftState } from './notes-draft-store';

/**
 * Also saves the draft on background and on close. When the draft cannot be saved, the screen
 * closes only after the user agrees to discard it.
 */
export function useNotesDraft(taskId: string): NotesDraftState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appLifecycle } = useServices();
  const { listStore, taskActions } = useStores();
  const { confirmAction } = useDialogs();
  const [draftStore] = useState(() =>
    createNotesDraftStore(
      // `updateTasks` reports success for a deleted task, which would drop the draft.
      async (notes) =>
        listStore.getState().snapshot.getTask(taskId) !== undefined &&
        taskActions.updateTasks([taskId], { notes }),
    ),
  );
  const draftState = useStore(draftStore);
  const { draft, saveDraft, discardDraft } = draftState;

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => void saveDraft());
    return () => {
      unsubscribe();
      void saveDraft();
    };
  }, [appLifecycle, saveDraft]);

  async function resolveDraft(): Promise<boolean> {
    if (await saveDraft()) return true;
    const shouldDiscard = await confirmAction({
      title: t('notes.discard.title'),
      message: t('notes.discard.message'),
      confirmLabel: t('notes.discard.confirm'),
      cancelLabel: t('notes.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) discardDraft();
    return shouldDiscard;
  }

  usePreventRemove(draft !== null, async ({ data }) => {
    if (await resolveDraft()) navigation.dispatch(data.action);
  });

  return draftState;
}
