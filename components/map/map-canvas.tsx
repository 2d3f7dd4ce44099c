import { Camera, type CameraRef, Map, type MapRef, Marker } from '@maplibre/maplibre-react-native';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MAP_CAMERA_DURATION_MS, MAP_ZOOM } from '@/constants/map';

import type { MapCanvasProps } from './map-canvas-props';

export function MapCanvas({
  mapStyle,
  center,
  zoom,
  pin,
  accessibilityLabel,
  cameraRef,
  onLoad,
  onError,
}: MapCanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const duration = useReducedMotion() ? 0 : MAP_CAMERA_DURATION_MS;

  useImperativeHandle(cameraRef, () => ({
    zoomBy: (levelCount) =>
      void map.current
        ?.getZoom()
        .then((currentZoom) => camera.current?.zoomTo(currentZoom + levelCount, { duration })),
    recenter: () => camera.current?.easeTo({ center, zoom, duration }),
  }));

  return (
    <Map
      ref={map}
      testID="map-canvas"
      accessibilityLabel={accessibilityLabel}
      mapStyle={mapStyle}
      // Unlike a SurfaceView, a TextureView takes part in screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingMap={onLoad}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={camera}
        initialViewState={{ center, zoom }}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
      />
      <Marker lngLat={center} anchor="bottom">
        {pin}
      </Marker>
    </Map>
  );
}
