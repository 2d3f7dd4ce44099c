import type { GeocodeResult } from '../geocode-result';
import { HOUSE_NUMBER_PATTERN } from '../vocabulary';
import type { AddressIndex, House, Street } from './address-index';
import { Agreement, checkStreetLocality } from './check-street-locality';
import { findHouse, findNearestHouse, getNumberDifference } from './find-house';
import { parseLocality, takeSegment, type Term } from './parse-locality';
import { getDistanceMeters, type Position } from './position';
import { joinTokens, type Token } from './tokenize';
import { isOneEditApart, listDeletionVariants } from './typos';

const MAX_NAME_TOKEN_COUNT = 7;
const SAME_HOUSE_METERS = 300;
const SAME_STREET_METERS = 5000;

export interface StreetQuery {
  houseNumber: string | null;
  /** The street name and everything after it. */
  tokens: Token[];
}

interface Candidate extends Position {
  street: Street;
  house: House | undefined;
  /** How far the closest house number on the street is from the requested one. */
  numberDifference: number;
  agreement: Agreement;
}

export function matchStreet(index: AddressIndex, query: StreetQuery): GeocodeResult | null {
  const exactCandidates = findCandidates(index, query, (name) => index.getStreets(name));
  if (exactCandidates.length > 0) return chooseCandidate(exactCandidates);

  // A name with a typo needs other evidence: its house number, or its town or postcode.
  const typoCandidates = findCandidates(index, query, (name) => findStreetsWithTypo(index, name));
  return chooseCandidate(
    typoCandidates.filter(({ house, agreement }) => house || agreement > Agreement.Neutral),
  );
}

function findStreetsWithTypo(index: AddressIndex, name: string): Street[] {
  const names = listDeletionVariants(name).flatMap((variant) =>
    index.getStreetNamesByVariant(variant),
  );
  return [...new Set(names)]
    .filter((indexedName) => isOneEditApart(indexedName, name))
    .flatMap((indexedName) => index.getStreets(indexedName));
}

/** The streets with the longest name that starts `query.tokens` and that the rest agrees with. */
function findCandidates(
  index: AddressIndex,
  { houseNumber, tokens }: StreetQuery,
  getStreets: (name: string) => Street[],
): Candidate[] {
  const termsByStart = new Map<number, Term[]>();
  const getTerms = (start: number): Term[] => {
    const terms = termsByStart.get(start) ?? parseLocality(index, tokens.slice(start));
    termsByStart.set(start, terms);
    return terms;
  };

  const maxEnd = Math.min(takeSegment(tokens, 0).length, MAX_NAME_TOKEN_COUNT);
  for (let end = maxEnd; end > 0; end--) {
    const next = tokens.at(end)?.text ?? '';
    // "Hauptstraße 5"
    const trailingNumber =
      houseNumber === null && end === maxEnd - 1 && HOUSE_NUMBER_PATTERN.test(next) ? next : null;
    const candidates = getStreets(joinTokens(tokens.slice(0, end)))
      .map((street) => {
        const localityStart = trailingNumber !== null || street.direction === next ? end + 1 : end;
        return createCandidate(street, houseNumber ?? trailingNumber, getTerms(localityStart));
      })
      .filter(({ agreement }) => agreement !== Agreement.Contradicts);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

function createCandidate(street: Street, houseNumber: string | null, terms: Term[]): Candidate {
  const house = houseNumber === null ? undefined : findHouse(street.houses, houseNumber);
  const nearestHouse =
    houseNumber === null ? undefined : (house ?? findNearestHouse(street.houses, houseNumber));
  const position = nearestHouse ? { lat: nearestHouse[1], lon: nearestHouse[2] } : street;
  return {
    street,
    house,
    lat: position.lat,
    lon: position.lon,
    numberDifference:
      nearestHouse && houseNumber
        ? getNumberDifference(nearestHouse, houseNumber)
        : Number.MAX_VALUE,
    agreement: checkStreetLocality(street, position, terms),
  };
}

/** Null if the best candidates are in different locations. */
function chooseCandidate(candidates: Candidate[]): GeocodeResult | null {
  const withHouse = candidates.filter(({ house }) => house);
  const contenders = withHouse.length > 0 ? withHouse : candidates;
  const bestAgreement = Math.max(...contenders.map(({ agreement }) => agreement));
  const [best, ...rivals] = contenders
    .filter(({ agreement }) => agreement === bestAgreement)
    .sort((left, right) => left.numberDifference - right.numberDifference);
  if (!best) return null;

  const { street, house, lat, lon } = best;
  const maxDistance = house ? SAME_HOUSE_METERS : SAME_STREET_METERS;
  const isAmbiguous = rivals.some(
    (rival) =>
      rival.street.direction !== street.direction || getDistanceMeters(rival, best) > maxDistance,
  );
  if (isAmbiguous) return null;

  const streetLabel = `${street.name}, ${street.town}`;
  return house
    ? { lat, lon, precision: 'address', label: `${house[0]} ${streetLabel}` }
    : { lat, lon, precision: 'street', label: streetLabel };
}
