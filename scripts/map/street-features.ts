import type { Feature } from 'geojson';

import type { MapLayerName, RoadClass } from '@/constants/map-data';

import { hasGlyphs } from './build-glyphs';
import type { TileFeature } from './cut-tiles';
import { listDistricts, listHouses } from './extract-addresses';
import { createPoint, getBounds, getTags, isArea, listCoordinates } from './geometry';

const ROAD_CLASSES: readonly { roadClass: RoadClass; minZoom: number; pattern: RegExp }[] = [
  { roadClass: 'major', minZoom: 0, pattern: /^(motorway|trunk|primary|secondary)(_link)?$/ },
  {
    roadClass: 'minor',
    minZoom: 12,
    pattern: /^(tertiary(_link)?|residential|unclassified|living_street|pedestrian)$/,
  },
  { roadClass: 'service', minZoom: 14, pattern: /^(service|track)$/ },
  { roadClass: 'path', minZoom: 15, pattern: /^(footway|path|cycleway|steps|bridleway)$/ },
];
const GREEN_PATTERN =
  /^(park|garden|golf_course|pitch|playground|recreation_ground|nature_reserve|grass|forest|wood|meadow|cemetery|allotments|village_green)$/;
const BUILDING_MIN_ZOOM = 14;
const HOUSE_NUMBER_MIN_ZOOM = 15;
const DISTRICT_MIN_ZOOM = 12;
const MAX_HOUSE_NUMBER_LENGTH = 7;

export function listStreetFeatures(extracts: Feature[][], seaFeatures: Feature[]): TileFeature[] {
  const features = extracts.flat();
  const labels = [
    ...listDistricts(features).map((district) =>
      createLabel('districts', DISTRICT_MIN_ZOOM, district),
    ),
    ...listHouses(features).flatMap(({ houseNumber: name = '', lat, lon }) =>
      name.length > MAX_HOUSE_NUMBER_LENGTH
        ? []
        : createLabel('houses', HOUSE_NUMBER_MIN_ZOOM, { name, lat, lon }),
    ),
  ];
  return [
    ...extracts.flatMap(createLand),
    ...seaFeatures.map(({ geometry }): TileFeature => ({ layer: 'water', minZoom: 0, geometry })),
    ...features.flatMap(
      (feature) => (isArea(feature.geometry) ? convertArea(feature) : convertLine(feature)) ?? [],
    ),
    ...labels.flat(),
  ];
}

function createLabel(
  layer: MapLayerName,
  minZoom: number,
  label: { name: string; lat: number; lon: number },
): TileFeature[] {
  return hasGlyphs(label.name)
    ? [{ layer, minZoom, geometry: createPoint(label), properties: { name: label.name } }]
    : [];
}

/**
 * Covers the world map's coastline, which is too coarse for streets. The bounds are those of the
 * buildings, because an extract also has ferry routes and borders that reach far out to sea.
 */
function createLand(extract: Feature[]): TileFeature[] {
  const buildings = extract.filter((feature) => getTags(feature).building);
  if (buildings.length === 0) return [];
  const [west, south, east, north] = getBounds(
    buildings.flatMap(({ geometry }) => listCoordinates(geometry)),
  );
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return [{ layer: 'land', minZoom: 0, geometry: { type: 'Polygon', coordinates: [ring] } }];
}

function convertArea(feature: Feature): TileFeature | undefined {
  const { building, natural, waterway, landuse, leisure } = getTags(feature);
  const { geometry } = feature;
  if (building) return { layer: 'buildings', minZoom: BUILDING_MIN_ZOOM, geometry };
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') {
    return { layer: 'water', minZoom: 0, geometry };
  }
  const isGreen = [leisure, landuse, natural].some((value) => GREEN_PATTERN.test(value ?? ''));
  return isGreen ? { layer: 'parks', minZoom: 0, geometry } : undefined;
}

function convertLine(feature: Feature): TileFeature | undefined {
  const tags = getTags(feature);
  const { geometry } = feature;
  if (geometry.type !== 'LineString' || tags.tunnel === 'yes' || tags.footway) return undefined;
  if (tags.railway === 'rail') return { layer: 'railways', minZoom: 0, geometry };
  if (/^(river|canal|stream)$/.test(tags.waterway ?? ''))
    return { layer: 'rivers', minZoom: 0, geometry };

  const road = ROAD_CLASSES.find(({ pattern }) => pattern.test(tags.highway ?? ''));
  if (!road) return undefined;
  const name = [tags.name, tags['name:en']].find((text) => text && hasGlyphs(text)) ?? '';
  return {
    layer: 'roads',
    minZoom: road.minZoom,
    geometry,
    properties: { class: road.roadClass, name },
  };
}
