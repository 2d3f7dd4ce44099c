import type { IndexSources, StreetPointSource } from '@tickover/geocoder/builder';
import type { Feature } from 'geojson';

import { getCenter, getTags } from './geometry';

const DISTRICT_KINDS = new Set(['town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood']);

/** Houses come first, so that a street takes its spelling from its addresses. */
export function listStreetPoints(features: Feature[]): StreetPointSource[] {
  return [...listHouses(features), ...listRoadPoints(features)];
}

export function listHouses(features: Feature[]): StreetPointSource[] {
  return features.flatMap((feature) => {
    const tags = getTags(feature);
    const { 'addr:street': street, 'addr:housenumber': houseNumber } = tags;
    // osmium exports a closed way twice, as a line and as an area.
    if (!street || !houseNumber || feature.geometry.type === 'LineString') return [];
    return {
      ...getCenter(feature.geometry),
      street,
      houseNumber,
      town: tags['addr:city'],
      postcode: tags['addr:postcode'],
    };
  });
}

function listRoadPoints(features: Feature[]): StreetPointSource[] {
  return features.flatMap((feature) => {
    const { highway, name } = getTags(feature);
    const isNamedRoad = highway && name && feature.geometry.type === 'LineString';
    return isNamedRoad ? { ...getCenter(feature.geometry), street: name } : [];
  });
}

export function listDistricts(features: Feature[]): IndexSources['districts'] {
  return features.flatMap((feature) => {
    const { place = '', name } = getTags(feature);
    const isDistrict = name && DISTRICT_KINDS.has(place) && feature.geometry.type === 'Point';
    return isDistrict ? { ...getCenter(feature.geometry), name } : [];
  });
}
