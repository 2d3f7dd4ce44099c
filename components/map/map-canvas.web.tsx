import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import { MAP_CAMERA_DURATION_MS, MAP_ZOOM } from '@/constants/map';

import type { MapCanvasProps } from './map-canvas-props';

// These two styles replace maplibre-gl.css, which Expo would add to the first download.
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

function createPinElement(): HTMLElement {
  const element = document.createElement('div');
  Object.assign(element.style, { position: 'absolute', top: 0, left: 0 });
  return element;
}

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
  const container = useRef<HTMLDivElement>(null);
  const [pinElement] = useState(createPinElement);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  // The two renderers declare the same specification in different package versions.
  const style = mapStyle as StyleSpecification;
  const reportError = useEffectEvent(onError);
  const reportLoad = useEffectEvent(onLoad);

  const createMap = useEffectEvent(
    (maplibre: typeof import('maplibre-gl'), element: HTMLElement) => {
      const map = new maplibre.Map({
        container: element,
        style,
        center,
        zoom,
        minZoom: MAP_ZOOM.min,
        maxZoom: MAP_ZOOM.max,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': accessibilityLabel },
      });
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
      new maplibre.Marker({ element: pinElement, anchor: 'bottom' }).setLngLat(center).addTo(map);

      let hasLoaded = false;
      // A tile that fails later leaves a gap in a map that is still usable.
      map.on('error', () => !hasLoaded && reportError());
      map.on('load', () => {
        hasLoaded = true;
        setLoadedMap(map);
        reportLoad();
      });
      return map;
    },
  );

  useEffect(() => {
    let map: MapLibreMap | undefined;
    let isCancelled = false;
    // The constructor throws in a browser without WebGL.
    import('maplibre-gl')
      .then((maplibre) => {
        if (container.current && !isCancelled) map = createMap(maplibre, container.current);
      })
      .catch(() => reportError());
    return () => {
      isCancelled = true;
      map?.remove();
    };
  }, []);

  useEffect(() => {
    loadedMap?.setStyle(style);
  }, [loadedMap, style]);

  // maplibre-gl skips these animations when the user prefers reduced motion.
  const animation = { duration: MAP_CAMERA_DURATION_MS };
  useImperativeHandle(cameraRef, () => ({
    zoomBy: (levelCount) => loadedMap?.zoomTo(loadedMap.getZoom() + levelCount, animation),
    recenter: () => loadedMap?.easeTo({ center, zoom, ...animation }),
  }));

  return (
    <>
      <div ref={container} data-testid="map-canvas" style={CONTAINER_STYLE} />
      {createPortal(pin, pinElement)}
    </>
  );
}
