import { DIRECTIONS } from '../vocabulary';
import { type Area, isInsideRegion, type Street } from './address-index';
import { isUnknownWord, type Term } from './parse-locality';
import { getDistanceMeters, getTownRadiusMeters, type Position } from './position';
import { normalizeName } from './tokenize';
import { isOneEditApart } from './typos';

const POSTCODE_RADIUS_METERS = 2500;

/** How the words after a street name relate to one street of that name, weakest first. */
export enum Agreement {
  Contradicts,
  /** No town or postcode is given. */
  Neutral,
  /** The street is in or near the given town or postcode. */
  Near,
  /** The street's own town or postcode is given. */
  Exact,
}

export function checkStreetLocality(
  street: Street,
  position: Position,
  terms: readonly Term[],
): Agreement {
  const agreements = terms.map((term) => checkTerm(street, position, term));
  if (agreements.includes(Agreement.Contradicts)) return Agreement.Contradicts;

  const isConfirmed = (index: number): boolean => agreements[index] > Agreement.Neutral;
  const isPostcodeConfirmed = terms.some((term, index) => term.isPostcode && isConfirmed(index));
  // An unknown name before the town is a district. Anywhere else it may be a village or county
  // that the index lacks, or the rest of a longer street name.
  const hasUnexplainedTerm = terms.some((term, index) => {
    if (term.areas.length > 0 || isConfirmed(index)) return false;
    if (index === 0 && !term.startsSegment && !term.isPostcode) return true;
    const isDistrict = terms.some(
      (later, laterIndex) =>
        laterIndex > index && isConfirmed(laterIndex) && (later.startsSegment || term.isPostcode),
    );
    return !isPostcodeConfirmed && !isDistrict;
  });
  return hasUnexplainedTerm ? Agreement.Contradicts : Math.max(Agreement.Neutral, ...agreements);
}

function checkTerm(street: Street, position: Position, term: Term): Agreement {
  const town = normalizeName(street.town);
  if (term.text === town || street.postcodes.includes(term.text)) return Agreement.Exact;
  if (isUnknownWord(term)) {
    if (DIRECTIONS.has(term.text)) return Agreement.Contradicts;
    return isOneEditApart(term.text, town) ? Agreement.Near : Agreement.Neutral;
  }
  if (term.areas.length === 0) {
    return street.postcodes.length > 0 ? Agreement.Contradicts : Agreement.Neutral;
  }
  return Math.max(...term.areas.map((area) => checkArea(street, position, area)));
}

function checkArea(street: Street, position: Position, area: Area): Agreement {
  if (area.kind === 'region') {
    const isInside = street.regionCodes.some((code) => isInsideRegion(code, area.regionCode));
    return isInside ? Agreement.Neutral : Agreement.Contradicts;
  }
  const radius =
    area.kind === 'town' ? getTownRadiusMeters(area.population) : POSTCODE_RADIUS_METERS;
  return getDistanceMeters(position, area) <= radius ? Agreement.Near : Agreement.Contradicts;
}
