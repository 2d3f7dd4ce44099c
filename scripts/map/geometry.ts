import type { Position } from '@tickover/geocoder/builder';
import type { Feature, Geometry, Position as Coordinates } from 'geojson';

export type Bounds = [west: number, south: number, east: number, north: number];

export function getTags(feature: Feature): Partial<Record<string, string>> {
  return feature.properties ?? {};
}

export function isArea(geometry: Geometry): boolean {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

export function listCoordinates(geometry: Geometry): Coordinates[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listCoordinates);
  }
}

export function getBounds(coordinates: Coordinates[]): Bounds {
  return coordinates.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** The middle vertex of a line, or the centre of any other geometry's bounds. */
export function getCenter(geometry: Geometry): Position {
  const coordinates = listCoordinates(geometry);
  if (geometry.type === 'LineString') {
    const [lon, lat] = coordinates[Math.floor(coordinates.length / 2)];
    return { lat, lon };
  }
  const [west, south, east, north] = getBounds(coordinates);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function createPoint({ lat, lon }: Position): Geometry {
  return { type: 'Point', coordinates: [lon, lat] };
}
