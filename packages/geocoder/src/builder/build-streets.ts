import type { House, Street } from '../lookup/address-index';
import { getDistanceMeters } from '../lookup/position';
import { normalizeName } from '../lookup/tokenize';
import { DIRECTIONS } from '../vocabulary';
import { appendToList } from './append-to-list';
import type { PostcodeSource, StreetPointSource } from './index-sources';
import type { TownLocator } from './town-locator';

/** Points with one street name and town name that are further apart are in different towns. */
const MAX_STREET_SPAN_METERS = 15_000;
/** A point with no town of its own takes that of a house on its street within this distance. */
const INHERITED_TOWN_METERS = 1500;

/** The streets by their index key: the normalised name without a final direction. */
export function buildStreets(
  points: readonly StreetPointSource[],
  postcodes: readonly PostcodeSource[],
  locator: TownLocator,
): Map<string, Street[]> {
  const postcodesByCode = new Map<string, PostcodeSource[]>();
  for (const postcode of postcodes) appendToList(postcodesByCode, postcode.postcode, postcode);
  const getStatedTown = (point: StreetPointSource): string | undefined =>
    point.town ??
    postcodesByCode
      .get(point.postcode ?? '')
      ?.find(
        (postcode) => postcode.town && getDistanceMeters(postcode, point) < MAX_STREET_SPAN_METERS,
      )?.town;

  const pointsByName = new Map<string, StreetPointSource[]>();
  for (const point of points) {
    appendToList(pointsByName, normalizeName(point.street), {
      ...point,
      town: getStatedTown(point),
    });
  }

  const streetsByKey = new Map<string, Street[]>();
  for (const [name, namePoints] of pointsByName) {
    const words = name.split(' ');
    const direction =
      words.length > 2 && DIRECTIONS.has(words[words.length - 1]) ? words.pop() : '';
    for (const { town, points: streetPoints } of groupByTown(namePoints, locator)) {
      const { lat, lon } = streetPoints[Math.floor(streetPoints.length / 2)];
      appendToList(streetsByKey, words.join(' '), {
        name: streetPoints[0].street,
        direction: direction ?? '',
        town,
        lat,
        lon,
        regionCodes: locator.listRegionCodes({ lat, lon }),
        postcodes: [
          ...new Set(streetPoints.flatMap(({ postcode }) => listPostcodeForms(postcode))),
        ],
        houses: listHouses(streetPoints),
      });
    }
  }
  return streetsByKey;
}

interface TownGroup {
  town: string;
  points: StreetPointSource[];
}

/** Drops the points that are far from every town, since a result must name its town. */
function groupByTown(points: StreetPointSource[], locator: TownLocator): TownGroup[] {
  const pointsWithTown = points.filter(({ town }) => town);
  const groups: TownGroup[] = [];
  for (const point of points) {
    const town =
      point.town ??
      pointsWithTown.find((other) => getDistanceMeters(other, point) < INHERITED_TOWN_METERS)
        ?.town ??
      locator.findTown(point)?.name;
    if (!town) continue;
    const group = groups.find(
      (other) =>
        other.town === town && getDistanceMeters(other.points[0], point) < MAX_STREET_SPAN_METERS,
    );
    if (group) group.points.push(point);
    else groups.push({ town, points: [point] });
  }
  return groups;
}

/** "NP19 9AR" gives "np19 9ar" and "np19". */
export function listPostcodeForms(postcode: string | undefined): string[] {
  const fullForm = normalizeName(postcode ?? '');
  return fullForm === '' ? [] : [...new Set([fullForm, fullForm.split(' ')[0]])];
}

function listHouses(points: StreetPointSource[]): House[] {
  const housesByNumber = new Map<string, House>();
  for (const { houseNumber = '', lat, lon } of points) {
    for (const listedNumber of houseNumber.replace(/ ?- ?/g, '-').split(/[;,]/)) {
      const number = normalizeName(listedNumber).replace(/^(\d+) ([a-z])$/, '$1$2');
      const isUsable = /^\d\S*$/.test(number) && !housesByNumber.has(number);
      if (isUsable) housesByNumber.set(number, [number, lat, lon]);
    }
  }
  return [...housesByNumber.values()];
}
