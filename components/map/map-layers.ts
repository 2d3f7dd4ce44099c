import type {
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import { MAP_LABEL_SIZE, type MapColors } from '@/constants/map';
import { MAP_FONTS, type MapLayerName, type RoadClass } from '@/constants/map-data';

type SourceName = 'world' | 'streets';

/** Line widths at zoom levels 12 and 18, in drawing order. */
const ROAD_WIDTHS: [RoadClass, number, number][] = [
  ['service', 0.3, 8],
  ['minor', 1, 22],
  ['major', 2.5, 28],
];
const ROAD_CASING_WIDTH = 1.5;

function selectLayer(
  source: SourceName,
  layerName: MapLayerName,
): { id: string; source: string; 'source-layer': string } {
  return { id: `${source}-${layerName}`, source, 'source-layer': layerName };
}

function createFill(
  source: SourceName,
  layerName: MapLayerName,
  color: string,
): LayerSpecification {
  // Antialiasing would show the seams between adjacent polygons of land.
  const paint = { 'fill-color': color, 'fill-antialias': layerName !== 'land' };
  return { ...selectLayer(source, layerName), type: 'fill', paint };
}

function createLine(
  source: SourceName,
  layerName: MapLayerName,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    ...selectLayer(source, layerName),
    type: 'line',
    layout: { 'line-join': 'round' },
    paint,
  };
}

function createRoads(colors: MapColors, part: 'casing' | 'surface'): LayerSpecification[] {
  return ROAD_WIDTHS.map(([roadClass, farWidth, nearWidth]) => {
    const roadColors =
      roadClass === 'major'
        ? { casing: colors.majorRoadCasing, surface: colors.majorRoad }
        : { casing: colors.roadCasing, surface: colors.road };
    const extraWidth = part === 'casing' ? ROAD_CASING_WIDTH : 0;
    return {
      ...createLine('streets', 'roads', {
        'line-color': roadColors[part],
        'line-width': [
          'interpolate',
          ['exponential', 1.6],
          ['zoom'],
          12,
          farWidth + extraWidth,
          18,
          nearWidth + extraWidth,
        ],
      }),
      id: `${roadClass}-road-${part}`,
      filter: ['==', ['get', 'class'], roadClass],
      layout: { 'line-join': 'round', 'line-cap': 'round' },
    };
  });
}

function listShapeLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    createFill('world', 'land', colors.land),
    { ...createFill('world', 'urban', colors.urban), maxzoom: 10 },
    createFill('world', 'water', colors.water),
    createLine('world', 'regions', {
      'line-color': colors.border,
      'line-dasharray': [3, 3],
      'line-opacity': 0.6,
    }),
    createLine('world', 'borders', { 'line-color': colors.border }),
    createFill('streets', 'land', colors.land),
    createFill('streets', 'parks', colors.park),
    createFill('streets', 'water', colors.water),
    createLine('streets', 'rivers', { 'line-color': colors.water, 'line-width': 1.5 }),
    {
      ...selectLayer('streets', 'buildings'),
      type: 'fill',
      paint: { 'fill-color': colors.building, 'fill-outline-color': colors.buildingOutline },
    },
    {
      ...createLine('streets', 'roads', { 'line-color': colors.path, 'line-dasharray': [2, 2] }),
      filter: ['==', ['get', 'class'], 'path'],
    },
    createLine('streets', 'railways', { 'line-color': colors.railway }),
    ...createRoads(colors, 'casing'),
    ...createRoads(colors, 'surface'),
  ];
}

/** Later layers win when labels collide. */
function listLabelLayers(colors: MapColors): LayerSpecification[] {
  const createLabels = (
    source: SourceName,
    layerName: MapLayerName,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    ...selectLayer(source, layerName),
    id: `${layerName}-labels`,
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': [MAP_FONTS.regular], ...layout },
    paint: {
      'text-color': layerName === 'towns' ? colors.label : colors.secondaryLabel,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.2,
    },
  });
  const capitals = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.08 } as const;

  return [
    { ...createLabels('streets', 'houses', { 'text-size': MAP_LABEL_SIZE.house }), minzoom: 17 },
    {
      ...createLabels('streets', 'roads', {
        'text-size': MAP_LABEL_SIZE.road,
        'symbol-placement': 'line',
      }),
      minzoom: 13,
    },
    {
      ...createLabels('streets', 'districts', {
        ...capitals,
        'text-size': MAP_LABEL_SIZE.district,
      }),
      maxzoom: 15,
    },
    {
      ...createLabels('world', 'towns', {
        'text-font': [MAP_FONTS.medium],
        'text-size': ['step', ['get', 'labelZoom'], MAP_LABEL_SIZE.city, 7, MAP_LABEL_SIZE.town],
        'text-padding': 8,
        // Below the point, so that a pin at the centre of a town does not cover its name.
        'text-anchor': 'top',
      }),
      filter: ['<=', ['get', 'labelZoom'], ['zoom']],
      maxzoom: 15,
    },
    {
      ...createLabels('world', 'countries', { ...capitals, 'text-size': MAP_LABEL_SIZE.country }),
      maxzoom: 6,
    },
  ];
}

export function listMapLayers(colors: MapColors): LayerSpecification[] {
  return [...listShapeLayers(colors), ...listLabelLayers(colors)];
}
