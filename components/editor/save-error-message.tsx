import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import type { SaveError } from '@/stores/list-store';

/** Repeats the app's error toast inside the sheet, because the keyboard can cover the toast. */
export function SaveErrorMessage({ error }: { error: SaveError | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const { reason } = error;
  return (
    <FieldError
      message={t(reason === 'storage' ? 'editor.errors.notSaved' : `common.limits.${reason}`)}
    />
  );
}
