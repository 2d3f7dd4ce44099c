import { readFileSync } from 'node:fs';

import type { TownSource } from '@tickover/geocoder/builder';
import type { Feature, Geometry, Position as Coordinates } from 'geojson';
import { feature as toFeatures, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { MapLayerName } from '@/constants/map-data';

import { hasGlyphs } from './build-glyphs';
import type { TileFeature } from './cut-tiles';
import { createPoint, getBounds, getCenter, getTags } from './geometry';

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

/** A town is labelled from the zoom level of the first row whose population it reaches. */
const TOWN_LABEL_ZOOMS = [
  [4_000_000, 3],
  [1_000_000, 4],
  [400_000, 5],
  [100_000, 6],
  [30_000, 7],
  [8000, 8],
  [0, 9],
];
const NATURAL_EARTH_LAYERS: Partial<Record<string, MapLayerName>> = {
  lake: 'water',
  urban_area: 'urban',
  region: 'regions',
};
const NATURAL_EARTH_MIN_ZOOM = 3;

export function listWorldFeatures(
  towns: readonly TownSource[],
  naturalEarthFeatures: Feature[],
  maxZoom: number,
): TileFeature[] {
  const atlas = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  ) as Atlas;
  const borders = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  const countries = toFeatures(atlas, atlas.objects.countries).features;
  return [
    ...countries.flatMap(({ geometry }) =>
      listPolygons(geometry).map((rings): TileFeature => ({
        layer: 'land',
        minZoom: 0,
        geometry: { type: 'Polygon', coordinates: rings },
      })),
    ),
    { layer: 'borders', minZoom: 0, geometry: borders },
    ...countries.flatMap(createCountryLabel),
    ...naturalEarthFeatures.flatMap((feature) => {
      const layer = NATURAL_EARTH_LAYERS[getTags(feature).kind ?? ''];
      return layer ? { layer, minZoom: NATURAL_EARTH_MIN_ZOOM, geometry: feature.geometry } : [];
    }),
    ...towns
      .filter(({ name, isDistrict }) => !isDistrict && hasGlyphs(name))
      // MapLibre places labels in feature order, so larger towns win collisions.
      .sort((left, right) => right.population - left.population)
      .map((town) => createTownLabel(town, maxZoom)),
  ];
}

function createTownLabel(town: TownSource, maxZoom: number): TileFeature {
  const labelZoom = TOWN_LABEL_ZOOMS.filter(([population]) => town.population >= population)[0][1];
  return {
    layer: 'towns',
    minZoom: Math.min(labelZoom, maxZoom),
    geometry: createPoint(town),
    properties: { name: town.name, labelZoom },
  };
}

/** At the centre of the country's largest polygon. */
function createCountryLabel(country: Feature): TileFeature[] {
  const getBoundsArea = ([outerRing]: Coordinates[][]): number => {
    const [west, south, east, north] = getBounds(outerRing);
    return (east - west) * (north - south);
  };
  const [largest] = listPolygons(country.geometry).sort(
    (left, right) => getBoundsArea(right) - getBoundsArea(left),
  );
  if (!largest) return [];
  const geometry = createPoint(getCenter({ type: 'Polygon', coordinates: largest }));
  const minZoom = getBoundsArea(largest) > 50 ? 2 : 4;
  return [
    { layer: 'countries', minZoom, geometry, properties: { name: getTags(country).name ?? '' } },
  ];
}

function listPolygons(geometry: Geometry): Coordinates[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates.map(unwrapRing)];
  return geometry.type === 'MultiPolygon'
    ? geometry.coordinates.map((rings) => rings.map(unwrapRing))
    : [];
}

/** The atlas is spherical: its rings jump by 360° at the antimeridian, and one circles the pole. */
function unwrapRing(ring: Coordinates[]): Coordinates[] {
  let previousLon = ring[0][0];
  const unwrapped = ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
  const [first] = unwrapped;
  const circlesPole = Math.abs(previousLon - first[0]) > 180;
  return circlesPole ? [...unwrapped, [previousLon, -90], [first[0], -90], first] : unwrapped;
}
