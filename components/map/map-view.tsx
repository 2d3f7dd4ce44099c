import type { GeocodeResult } from '@tickover/geocoder';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_ZOOM } from '@/constants/map';
import { useTheme } from '@/hooks/use-theme';
import type { MapResources } from '@/services/map-services';

import { createMapStyle } from './create-map-style';
import { MapCanvas } from './map-canvas';
import type { MapCamera } from './map-canvas-props';
import { MapControls } from './map-controls';
import { MapLoading } from './map-loading';
import { MapPin } from './map-pin';

interface MapViewProps {
  location: GeocodeResult;
  resources: MapResources;
  onError(): void;
}

/** Imports the renderer, so it is loaded only when the Map opens: see `useMapState`. */
export function MapView({ location, resources, onError }: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const cameraRef = useRef<MapCamera>(null);
  const [hasLoaded, setHasLoaded] = useState(false);

  return (
    <>
      <MapCanvas
        mapStyle={createMapStyle(resources, isDark)}
        center={[location.lon, location.lat]}
        zoom={MAP_ZOOM.initial[location.precision]}
        pin={<MapPin label={t('map.pin', { place: location.label })} />}
        accessibilityLabel={t('map.title')}
        cameraRef={cameraRef}
        onLoad={() => setHasLoaded(true)}
        onError={onError}
      />
      {hasLoaded ? <MapControls cameraRef={cameraRef} /> : <MapLoading />}
    </>
  );
}
