import type { Position, StreetPointSource } from '@tickover/geocoder/builder';

export interface AddressCase extends Position {
  text: string;
}

const ABBREVIATIONS = Object.entries({
  Street: 'St',
  Avenue: 'Ave',
  Road: 'Rd',
  Place: 'Pl',
  Drive: 'Dr',
  Close: 'Cl',
  Lane: 'Ln',
  Crescent: 'Cres',
  Boulevard: 'Blvd',
  Court: 'Ct',
  Northwest: 'NW',
  Northeast: 'NE',
});

function abbreviateStreet(street: string): string {
  return ABBREVIATIONS.reduce(
    (text, [word, short]) => text.replace(new RegExp(`\\b${word}\\b`), short),
    street,
  );
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The ways of writing an address that the sample rotates through. */
const SPELLINGS: ((house: StreetPointSource) => string)[] = [
  ({ houseNumber, street, town, postcode }) =>
    joinParts([`${houseNumber} ${street}`, town, postcode], ', '),
  ({ houseNumber, street }) => `${houseNumber} ${street}`,
  ({ houseNumber, street, town }) =>
    joinParts([houseNumber, abbreviateStreet(street), town], ' ').toLowerCase(),
  ({ houseNumber, street, postcode }) =>
    joinParts([`Dentist: ${houseNumber} ${abbreviateStreet(street)}`, postcode], ', '),
  ({ houseNumber, street, town }) =>
    joinParts([`Flat 2, ${houseNumber} ${street}`, town], ', ').toUpperCase(),
  ({ houseNumber, street, town }) =>
    `Meet at ${joinParts([`${houseNumber} ${street}`, town], ', ')} tomorrow at 5`,
  ({ houseNumber, street, town, postcode }) =>
    joinParts([`${houseNumber} ${street}`, town, postcode], '\n'),
];

/** `sampleSize` evenly spaced houses among those that have a single house number. */
export function sampleAddresses(houses: StreetPointSource[], sampleSize: number): AddressCase[] {
  const eligibleHouses = houses.filter(({ houseNumber = '' }) =>
    /^\d+(-\d+)?[a-z]?$/i.test(houseNumber),
  );
  return Array.from({ length: Math.min(sampleSize, eligibleHouses.length) }, (_, index) => {
    const house =
      eligibleHouses[Math.floor(index * Math.max(1, eligibleHouses.length / sampleSize))];
    return { text: SPELLINGS[index % SPELLINGS.length](house), lat: house.lat, lon: house.lon };
  });
}
