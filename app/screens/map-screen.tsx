import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddressCard } from '@/components/map/address-card';
import { MapLoading } from '@/components/map/map-loading';
import { MapNotice } from '@/components/map/map-notice';
import { useMapState } from '@/components/map/use-map-state';
import { BackButton } from '@/components/ui/back-button';
import { SPACING } from '@/constants/layout';
import { useAppNavigation, useRouteParams } from '@/hooks/use-app-navigation';
import { createStyleHook } from '@/hooks/use-theme';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  // A URL may have no address, and opens the Map with no Note Pad behind it.
  const address = String(useRouteParams<'Map'>()?.address ?? '');
  const isAboveNotePad = navigation.getState().routes.some(({ name }) => name === 'NotePad');
  const { content, location, reportDrawError, retryLoading } = useMapState(address);

  function renderContent(): ReactNode {
    if (content.status === 'loading') return <MapLoading />;
    if (content.status !== 'ready')
      return <MapNotice status={content.status} onRetry={retryLoading} />;
    const { MapView, resources } = content.renderer;
    return (
      <MapView
        key={address}
        location={content.location}
        resources={resources}
        onError={reportDrawError}
      />
    );
  }

  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>
        <BackButton
          label={isAboveNotePad ? t('notes.title') : undefined}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.map}>{renderContent()}</View>
      {address !== '' && <AddressCard address={address} location={location} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { padding: SPACING.xs },
  map: { flex: 1 },
}));
