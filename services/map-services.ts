import type { GeocodeResult, TextRange } from '@tickover/geocoder';

/** Where the map renderer reads the bundled data. */
export interface MapResources {
  worldTilesUrl: string;
  streetTilesUrl: string;
  /** Has `{fontstack}` and `{range}` placeholders. */
  glyphsUrlTemplate: string;
}

export interface MapServices {
  /** What NSDataDetector or TextClassifier flags as an address. Empty in a browser. Never rejects. */
  detectPlatformAddresses(text: string): Promise<TextRange[]>;
  /** Loads the bundled index on the first call. Rejects if it cannot be read. */
  geocodeFromBundle(text: string): Promise<GeocodeResult | null>;
  /** Prepares the renderer's files on the first call. Rejects if they cannot be read. */
  loadMapResources(): Promise<MapResources>;
  /** Opens an http or https URL outside the app. Rejects if nothing can open it. */
  openLink(url: string): Promise<void>;
  /** Hands `address` to the device's own maps app. Rejects if there is none. */
  openInMaps(address: string): Promise<void>;
}
