import type { Group } from '@tickover/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { GROUP_COLOR_NAMES } from '@/constants/settings';
import { useTheme } from '@/hooks/use-theme';

import { ColorSwatch } from './color-swatch';
import type { GroupCommands } from './use-group-commands';

interface GroupRowProps {
  group: Group;
  taskCount: number;
  commands: GroupCommands;
}

export function GroupRow({ group, taskCount, commands }: GroupRowProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { name, colorIndex } = group;
  const color = t(`settings.groups.colors.${GROUP_COLOR_NAMES[colorIndex]}`);
  const buttons = (
    <>
      <IconButton
        icon="create-outline"
        label={t('settings.groups.rename', { name })}
        onPress={() => void commands.renameGroup(group)}
      />
      <IconButton
        icon="trash-outline"
        color="secondaryText"
        label={t('settings.groups.delete', { name })}
        onPress={() => void commands.deleteGroup(group, taskCount)}
      />
    </>
  );

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('settings.groups.changeColor', { name, color })}
        onPress={() => void commands.recolorGroup(group)}
        style={styles.colorButton}
      >
        <ColorSwatch colorIndex={colorIndex} size="row" />
      </Touchable>
      <View style={styles.texts}>
        <AppText>{name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText" style={styles.count}>
            {t('common.taskCount', { count: taskCount })}
          </AppText>
          {isStacked && buttons}
        </View>
      </View>
      {!isStacked && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.row, padding: SPACING.sm },
  colorButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  texts: { flex: 1, paddingHorizontal: SPACING.xs },
  details: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
