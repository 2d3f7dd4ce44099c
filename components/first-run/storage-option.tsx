import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface StorageOptionProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

export function StorageOption({ icon, title, detail, onPress }: StorageOptionProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Card>
      <Touchable aria-label={`${title}. ${detail}`} style={styles.option} onPress={onPress}>
        {!isStacked && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="control" weight="regular" color="secondaryText">
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-forward" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
