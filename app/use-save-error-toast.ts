import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast, useStores } from '@/hooks/use-stores';
import type { SaveError } from '@/stores/list-store';

interface SaveErrorState {
  saveError: SaveError | null;
}

/** Tells the user about every change that the list or the settings failed to store. */
export function useSaveErrorToast(): void {
  const { t } = useTranslation();
  const { listStore, settingsStore } = useStores();
  const showToast = useShowToast();

  useEffect(() => {
    function reportSaveError({ saveError }: SaveErrorState, previousState: SaveErrorState): void {
      if (!saveError || saveError === previousState.saveError) return;
      const { reason } = saveError;
      const message = t(
        reason === 'storage' ? 'common.errors.notSaved' : `common.limits.${reason}`,
      );
      showToast({ message });
    }

    const unsubscribeFromList = listStore.subscribe(reportSaveError);
    const unsubscribeFromSettings = settingsStore.subscribe(reportSaveError);
    return () => {
      unsubscribeFromList();
      unsubscribeFromSettings();
    };
  }, [listStore, settingsStore, showToast, t]);
}
