import { SORT_KEYS } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDialogs } from '@/components/ui/use-dialogs';
import { SPACING } from '@/constants/layout';
import { SORT_LABEL_MIN_WIDTH } from '@/constants/list';
import { useSetting, useUpdateSettings } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

function SortButton(): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const sortKey = useSetting('sortKey');
  const updateSettings = useUpdateSettings();
  const hasLabel = useWindowDimensions().width / useTheme().fontScale >= SORT_LABEL_MIN_WIDTH;
  const order = t(`list.sort.${sortKey}`);
  const accessibleName = t('list.sort.button', { order });

  async function chooseSortKey(): Promise<void> {
    const chosenKey = await chooseOption({
      title: t('list.sort.title'),
      selectedValue: sortKey,
      options: SORT_KEYS.map((value) => ({
        value,
        label: t(`list.sort.${value}`),
        detail: value === 'default' ? t('list.sort.defaultDetail') : undefined,
      })),
    });
    if (chosenKey) await updateSettings({ sortKey: chosenKey });
  }

  const onPress = (): void => void chooseSortKey();
  return hasLabel ? (
    <Button
      variant="text"
      size="small"
      icon="swap-vertical"
      label={order}
      aria-label={accessibleName}
      onPress={onPress}
    />
  ) : (
    <IconButton icon="swap-vertical" label={accessibleName} onPress={onPress} />
  );
}

interface ListToolbarProps {
  onStartSelecting: () => void;
  onStartSearching: () => void;
}

export function ListToolbar({ onStartSelecting, onStartSearching }: ListToolbarProps): ReactNode {
  const { t } = useTranslation();
  const hideDone = useSetting('hideDone');
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.toolbar}>
      <SwitchRow
        label={t('list.hideDone')}
        variant="control"
        isCompact
        switchPosition="start"
        isOn={hideDone}
        style={styles.switch}
        onChange={(isOn) => void updateSettings({ hideDone: isOn })}
      />
      <View style={styles.buttons}>
        <SortButton />
        <IconButton
          icon="checkbox-outline"
          label={t('list.selection.start')}
          onPress={onStartSelecting}
        />
        <IconButton icon="search" label={t('list.search.label')} onPress={onStartSearching} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
  switch: { flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
