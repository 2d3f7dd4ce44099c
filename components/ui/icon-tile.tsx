import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size="lg" color="accentText" />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentBackground,
  },
}));
