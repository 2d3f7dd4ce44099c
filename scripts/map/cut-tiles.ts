import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';

import type { MapLayerName } from '@/constants/map-data';

import type { Tile, ZoomRange } from './encode-pmtiles';

export interface TileFeature {
  layer: MapLayerName;
  /** The lowest zoom level whose tiles contain the feature. */
  minZoom: number;
  geometry: Geometry;
  properties?: Record<string, string | number>;
}

const TILE_EXTENT = 4096;

/** Every tile in the zoom range that has a feature. */
export function cutTiles(features: TileFeature[], { minZoom, maxZoom }: ZoomRange): Tile[] {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: features.map(toGeoJsonFeature) },
    { maxZoom, indexMaxZoom: 0, extent: TILE_EXTENT, tolerance: 3 },
  );
  const tiles: Tile[] = [];
  const visitTile = (zoom: number, x: number, y: number): void => {
    const tile = index.getTile(zoom, x, y);
    if (!tile) return;
    if (zoom >= minZoom) {
      const layers: Record<string, typeof tile> = {};
      for (const tileFeature of tile.features) {
        const { layer, minZoom: featureMinZoom, properties } = features[Number(tileFeature.id)];
        if (featureMinZoom > zoom) continue;
        layers[layer] ??= { ...tile, features: [] };
        layers[layer].features.push({ ...tileFeature, id: undefined, tags: properties ?? {} });
      }
      const bytes = fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
      if (bytes.length > 0) tiles.push({ zoom, x, y, bytes });
    }
    if (zoom === maxZoom) return;
    for (const quadrant of [0, 1, 2, 3]) {
      visitTile(zoom + 1, x * 2 + (quadrant % 2), y * 2 + Math.floor(quadrant / 2));
    }
  };
  visitTile(0, 0, 0);
  return tiles;
}

function toGeoJsonFeature({ geometry }: TileFeature, index: number): Feature {
  return { type: 'Feature', id: index, geometry, properties: null };
}
