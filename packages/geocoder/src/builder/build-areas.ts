import type { Area } from '../lookup/address-index';
import { getDistanceMeters, type Position } from '../lookup/position';
import { normalizeName } from '../lookup/tokenize';
import { POSTCODE_PATTERN } from '../vocabulary';
import { appendToList } from './append-to-list';
import { listPostcodeForms } from './build-streets';
import type { IndexSources, StreetPointSource } from './index-sources';
import type { TownLocator } from './town-locator';

/** Two sources that give one name or postcode within this distance describe the same area. */
const DUPLICATE_METERS = 25_000;

/** The towns, postcodes and regions by normalised name. */
export function buildAreas(sources: IndexSources, locator: TownLocator): Map<string, Area[]> {
  const areasByName = new Map<string, Area[]>();
  const addArea = (name: string, area: Area): void =>
    appendToList(areasByName, normalizeName(name), area);
  const addNewArea = (name: string, area: Area): void => {
    const isDuplicate = areasByName
      .get(normalizeName(name))
      ?.some(
        (other) => other.kind === area.kind && getDistanceMeters(other, area) < DUPLICATE_METERS,
      );
    if (!isDuplicate) addArea(name, area);
  };

  for (const town of sources.towns) {
    for (const name of [town.name, ...(town.aliases ?? [])])
      addArea(name, { ...town, kind: 'town' });
  }
  for (const { regionCode, names } of sources.regions) {
    for (const name of new Set(names.map(normalizeName))) {
      addArea(name, { kind: 'region', name: '', regionCode, lat: 0, lon: 0, population: 0 });
    }
  }
  for (const district of sources.districts) {
    const regionCode = locator.findTown(district)?.regionCode;
    if (regionCode)
      addNewArea(district.name, { ...district, kind: 'town', regionCode, population: 0 });
  }
  for (const { postcode, town, ...location } of sources.postcodes) {
    const name = town || locator.findTown(location)?.name;
    if (!name) continue;
    addNewArea(postcode, { ...location, kind: 'postcode', name, population: 0 });
    // Postal towns include villages that the list of towns lacks.
    addNewArea(name, { ...location, kind: 'town', name, population: 0 });
  }
  for (const [postcode, center] of listPostcodeCenters(sources.streetPoints)) {
    const town = locator.findTown(center);
    if (town) addNewArea(postcode, { ...town, ...center, kind: 'postcode', population: 0 });
  }
  areasByName.delete('');
  return areasByName;
}

function listPostcodeCenters(points: readonly StreetPointSource[]): [string, Position][] {
  const pointsByPostcode = new Map<string, Position[]>();
  for (const point of points) {
    for (const form of listPostcodeForms(point.postcode))
      appendToList(pointsByPostcode, form, point);
  }
  const getMedian = (values: number[]): number =>
    values.sort((left, right) => left - right)[Math.floor(values.length / 2)];
  return [...pointsByPostcode]
    .filter(([postcode]) => POSTCODE_PATTERN.test(postcode.split(' ')[0]))
    .map(([postcode, positions]) => [
      postcode,
      {
        lat: getMedian(positions.map(({ lat }) => lat)),
        lon: getMedian(positions.map(({ lon }) => lon)),
      },
    ]);
}
