import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Button } from './button';

interface DialogActionsProps {
  confirmLabel: string;
  /** The default is "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The two buttons at the end of a dialog. They stack when a label needs over half the width. */
export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        style={styles.action}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
