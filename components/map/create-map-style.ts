import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '@/constants/map';
import type { MapResources } from '@/services/map-services';

import { listMapLayers } from './map-layers';

/** The one style of both renderers. Street tiles cover the world map wherever they exist. */
export function createMapStyle(resources: MapResources, isDark: boolean): StyleSpecification {
  return {
    version: 8,
    glyphs: resources.glyphsUrlTemplate,
    transition: { duration: 0 },
    sources: {
      world: { type: 'vector', url: resources.worldTilesUrl },
      streets: { type: 'vector', url: resources.streetTilesUrl },
    },
    layers: listMapLayers(isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS),
  };
}
