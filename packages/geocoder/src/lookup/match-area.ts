import type { GeocodeResult } from '../geocode-result';
import { type AddressIndex, type Area, getCountryCode, isInsideRegion } from './address-index';
import { isUnknownWord, type Term } from './parse-locality';
import { getDistanceMeters, getTownRadiusMeters } from './position';

/** Added to a town's radius when it is compared with the centre of a postcode or district. */
const AREA_MARGIN_METERS = 12_000;
/** Among towns of one name, the largest is chosen only if it is this many times the next. */
const DOMINANT_POPULATION_RATIO = 5;
const MIN_POPULATION = 1000;
/** "Washington" alone is the city, but "Oregon" is the state and not the town in Ohio. */
const MIN_POPULATION_OVER_REGION = 500_000;

/**
 * `allowsBareNumber` permits a numeric postcode with no town or region to confirm it. Many
 * countries share the format, so the caller decides from the style of the street name.
 */
export function matchPostcode(
  terms: readonly Term[],
  allowsBareNumber: boolean,
): GeocodeResult | null {
  const term = terms.find(({ isPostcode, areas }) => isPostcode && areas.length > 0);
  if (!term) return null;
  const otherTerms = terms.filter((other) => !other.isPostcode && other.areas.length > 0);
  const isUnconfirmedNumber = /^\d+$/.test(term.text) && otherTerms.length === 0;
  if (isUnconfirmedNumber && (!allowsBareNumber || terms.some(isUnknownWord))) return null;

  const postcodes = term.areas.filter((area) =>
    otherTerms.every((other) => isCompatible(area, other)),
  );
  if (postcodes.length !== 1) return null;
  const [{ lat, lon, name }] = postcodes;
  return { lat, lon, precision: 'postcode', label: `${term.text.toUpperCase()}, ${name}` };
}

/** The first, and so the most specific, town that everything after it agrees with. */
export function matchTown(index: AddressIndex, terms: readonly Term[]): GeocodeResult | null {
  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    const town = chooseTown(listTownCandidates(terms, termIndex), terms);
    if (!town) continue;
    const regionName =
      index.getRegionName(town.regionCode) ?? index.getRegionName(getCountryCode(town.regionCode));
    const label =
      regionName && regionName !== town.name ? `${town.name}, ${regionName}` : town.name;
    return { lat: town.lat, lon: town.lon, precision: 'city', label };
  }
  return null;
}

function listTownCandidates(terms: readonly Term[], termIndex: number): Area[] {
  const term = terms[termIndex];
  const earlierNames = terms.slice(0, termIndex).filter(({ isPostcode }) => !isPostcode);
  const laterTerms = terms.slice(termIndex + 1);
  const isPartOfLongerName =
    earlierNames.length > 0 && !term.startsSegment && !terms[termIndex - 1].isPostcode;
  if (isPartOfLongerName || laterTerms.some(isUnknownWord)) return [];

  const regions = term.areas.filter(({ kind }) => kind === 'region');
  const canOverrideRegion = (town: Area): boolean =>
    laterTerms.some(({ isPostcode }) => !isPostcode) ||
    regions.some(({ regionCode }) => regionCode === getCountryCode(town.regionCode)) ||
    (earlierNames.length === 0 && town.population >= MIN_POPULATION_OVER_REGION);
  const constraints = terms.filter((other, index) => index > termIndex || other.isPostcode);
  return term.areas.filter(
    (area) =>
      area.kind === 'town' &&
      (regions.length === 0 || canOverrideRegion(area)) &&
      constraints.every((constraint) => isCompatible(area, constraint)),
  );
}

function chooseTown(towns: Area[], terms: readonly Term[]): Area | undefined {
  const [largest, ...others] = [...towns].sort((left, right) => right.population - left.population);
  // A postcode that the index lacks may belong to any town of this name in the country.
  const hasUnknownPostcode = terms.some(
    ({ isPostcode, areas }) => isPostcode && areas.length === 0,
  );
  const isAmbiguous = others.some(
    (other) =>
      !isNear(other, largest) &&
      (Math.max(other.population, MIN_POPULATION) * DOMINANT_POPULATION_RATIO >
        largest.population ||
        (hasUnknownPostcode && isInSameCountry(other, largest))),
  );
  return isAmbiguous ? undefined : largest;
}

function isCompatible(area: Area, term: Term): boolean {
  // "75001" is a ZIP code in Texas, which says nothing against Paris in France.
  if (term.isPostcode && !term.areas.some((other) => isInSameCountry(other, area))) return true;
  return term.areas.some((other) =>
    other.kind === 'region'
      ? isInsideRegion(area.regionCode, other.regionCode)
      : isNear(area, other),
  );
}

function isNear(area: Area, other: Area): boolean {
  const radius = getTownRadiusMeters(Math.max(area.population, other.population));
  return getDistanceMeters(area, other) <= radius + AREA_MARGIN_METERS;
}

function isInSameCountry(area: Area, other: Area): boolean {
  return getCountryCode(area.regionCode) === getCountryCode(other.regionCode);
}
