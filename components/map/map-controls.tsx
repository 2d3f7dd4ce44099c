import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SHADOWS } from '@/constants/colors';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

import type { MapCamera } from './map-canvas-props';

/** For one hand, a mouse or a screen reader, none of which can pinch. */
export function MapControls({ cameraRef }: { cameraRef: RefObject<MapCamera | null> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton icon="add" label={t('map.zoomIn')} onPress={() => cameraRef.current?.zoomBy(1)} />
      <IconButton
        icon="remove"
        label={t('map.zoomOut')}
        onPress={() => cameraRef.current?.zoomBy(-1)}
      />
      <IconButton
        icon="locate-outline"
        label={t('map.recenter')}
        onPress={() => cameraRef.current?.recenter()}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: BORDER.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
