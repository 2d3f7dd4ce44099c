import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement, Ref } from 'react';

export interface MapCamera {
  zoomBy(levelCount: number): void;
  /** Returns to the first view. */
  recenter(): void;
}

/** The contract of the phone's renderer and the browser's. The first view is read once. */
export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  center: [lon: number, lat: number];
  zoom: number;
  /** Drawn with the middle of its bottom edge at `center`. */
  pin: ReactElement;
  accessibilityLabel: string;
  cameraRef: Ref<MapCamera>;
  onLoad(): void;
  /** The first view could not be drawn. */
  onError(): void;
}
