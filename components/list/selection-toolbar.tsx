import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';

interface SelectionToolbarProps {
  selectedCount: number;
  onSelectAll: () => void;
  onStop: () => void;
}

export function SelectionToolbar({
  selectedCount,
  onSelectAll,
  onStop,
}: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="close" label={t('list.selection.stop')} onPress={onStop} />
      <AppText
        variant="control"
        weight="semibold"
        isCompact
        aria-live="polite"
        style={styles.count}
      >
        {t('list.selection.count', { count: selectedCount })}
      </AppText>
      <Button
        variant="text"
        size="small"
        isCompact
        label={t('list.selection.selectAll')}
        onPress={onSelectAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  count: { flex: 1 },
});
