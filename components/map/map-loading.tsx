import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-theme';

/** Covers the map's area until the first view is drawn. */
export function MapLoading(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Icon name="map-outline" size="xl" />
      <AppText color="secondaryText">{t('map.loading')}</AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
