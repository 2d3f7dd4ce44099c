import { type Geocoder, type GeocodeResult, MAX_GEOCODE_TEXT_LENGTH } from '../geocode-result';
import { DIRECTIONS, ONE_WORD_STREETS, POSTCODE_PATTERN, STREET_SUFFIXES } from '../vocabulary';
import { type AddressIndex, openAddressIndex } from './address-index';
import { matchPostcode, matchTown } from './match-area';
import { matchStreet, type StreetQuery } from './match-street';
import { parseLocality, takeSegment } from './parse-locality';
import { type Token, tokenizeText } from './tokenize';

const MAX_TOKEN_COUNT = 32;

/** `indexBytes` is the content of the index file. Falls back from address to street, postcode, town. */
export function createGeocoder(indexBytes: Uint8Array): Geocoder {
  const index = openAddressIndex(indexBytes);
  return {
    geocode(text) {
      if (text.length > MAX_GEOCODE_TEXT_LENGTH) {
        throw new RangeError(
          `text.length is ${text.length}; the limit is ${MAX_GEOCODE_TEXT_LENGTH}`,
        );
      }
      const tokens = tokenizeText(text);
      if (tokens.length > MAX_TOKEN_COUNT) return null;
      const query = splitHouseNumber(tokens);
      return matchStreet(index, query) ?? matchLocality(index, query);
    },
  };
}

/** Drops any label or building name before the house number. */
function splitHouseNumber(tokens: Token[]): StreetQuery {
  const numberIndex = tokens.findIndex(({ text }) => /^\d/.test(text));
  // Without a street word after it, a later number is a postcode or a trailing house number.
  const isBeforeStreet =
    numberIndex === 0 ||
    (numberIndex > 0 &&
      takeSegment(tokens, numberIndex)
        .slice(1)
        .some(({ text }) => isStreetSuffix(text)));
  if (!isBeforeStreet) return { houseNumber: null, tokens };
  return { houseNumber: tokens[numberIndex].text, tokens: tokens.slice(numberIndex + 1) };
}

function isStreetSuffix(word: string): boolean {
  return STREET_SUFFIXES.has(word) || ONE_WORD_STREETS.has(word);
}

/** With no street to match, the locality may start at several tokens. The earliest that fits wins. */
function matchLocality(
  index: AddressIndex,
  { houseNumber, tokens }: StreetQuery,
): GeocodeResult | null {
  const streetWords = takeSegment(tokens, 0).map(({ text }) => text);
  const isEnglishStreet =
    streetWords.slice(1).some(isStreetSuffix) || ONE_WORD_STREETS.has(streetWords[0]);
  const starts = listLocalityStarts(streetWords);
  if (houseNumber === null && !isEnglishStreet) starts.unshift(0);

  for (const start of starts) {
    const terms = parseLocality(index, tokens.slice(start));
    const result =
      matchPostcode(terms, isEnglishStreet || tokens.length === 1) ?? matchTown(index, terms);
    if (result) return result;
  }
  return null;
}

/** After a street suffix or direction, at a postcode, and after the first comma. */
function listLocalityStarts(streetWords: string[]): number[] {
  const endsStreet = (word: string): boolean => isStreetSuffix(word) || DIRECTIONS.has(word);
  const starts = [...streetWords.keys()].filter((start) => {
    if (start === 0) return false;
    const previous = streetWords[start - 1];
    const isAfterStreet = start > 1 ? endsStreet(previous) : ONE_WORD_STREETS.has(previous);
    // "Grove" in "Stelvio Park Grove" is also the name of a town.
    const hasName = !streetWords.slice(start).every(endsStreet);
    return POSTCODE_PATTERN.test(streetWords[start]) || (isAfterStreet && hasName);
  });
  return [...starts, streetWords.length];
}
