import { type AreaRow, KEY_PREFIXES } from '../lookup/address-index';
import { encodeIndexTable } from '../lookup/index-table';
import { listDeletionVariants } from '../lookup/typos';
import { appendToList } from './append-to-list';
import { buildAreas } from './build-areas';
import { buildStreets } from './build-streets';
import type { IndexSources } from './index-sources';
import { createTownLocator } from './town-locator';

// About 100 m for the centre of an area, and 1 m for a house.
const AREA_DECIMAL_COUNT = 3;
const HOUSE_DECIMAL_COUNT = 5;

/** The bytes that `createGeocoder` reads. */
export function buildIndex(sources: IndexSources): Uint8Array {
  const locator = createTownLocator(sources.towns);
  const entries = new Map<string, unknown[]>();

  for (const [key, areas] of buildAreas(sources, locator)) {
    const rows = areas.map(({ kind, name, regionCode, lat, lon, population }): AreaRow => [
      kind,
      name,
      regionCode,
      roundNumber(lat, AREA_DECIMAL_COUNT),
      roundNumber(lon, AREA_DECIMAL_COUNT),
      population,
    ]);
    entries.set(KEY_PREFIXES.areas + key, rows);
  }
  for (const { regionCode, names } of sources.regions) {
    appendToList(entries, KEY_PREFIXES.regionName + regionCode, names[0]);
  }

  const streetPoints = sources.streetPoints.map((point) => ({
    ...point,
    lat: roundNumber(point.lat, HOUSE_DECIMAL_COUNT),
    lon: roundNumber(point.lon, HOUSE_DECIMAL_COUNT),
  }));
  for (const [key, streets] of buildStreets(streetPoints, sources.postcodes, locator)) {
    entries.set(KEY_PREFIXES.streets + key, streets);
    for (const variant of listDeletionVariants(key))
      appendToList(entries, KEY_PREFIXES.typos + variant, key);
  }
  return encodeIndexTable(entries);
}

function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
