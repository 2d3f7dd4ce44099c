import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import { useStores } from '@/hooks/use-stores';
import type { SaveError } from '@/stores/list-store';

/** Replaces the app's error toast, which the keyboard can cover. */
export function SaveErrorMessage({ error }: { error: SaveError | null }): ReactNode {
  const { t } = useTranslation();
  const { toastStore } = useStores();

  useLayoutEffect(() => {
    if (error) toastStore.getState().hideToast();
  }, [error, toastStore]);

  if (!error) return null;
  const { reason } = error;
  return (
    <FieldError
      message={t(reason === 'storage' ? 'common.errors.notSaved' : `common.limits.${reason}`)}
    />
  );
}
