import { createGeocoder } from '@tickover/geocoder';
import { getDistanceMeters } from '@tickover/geocoder/builder';
import fc from 'fast-check';

import { buildInventedTownIndex, getHousePosition } from '@/test/map/invented-town';

const indexBytes = buildInventedTownIndex();
const { geocode } = createGeocoder(indexBytes);

test('pins a house at its position', () => {
  const result = geocode('37 Balmoral Road, Ashwick Vale');

  expect(result && getDistanceMeters(result, getHousePosition('Balmoral Road', 37))).toBeLessThan(
    2,
  );
});

describe('an exact address', () => {
  test.each([
    ['upper case and an abbreviation', '12 HIGH ST', '12 High Street'],
    ['a missing accent', '3 rue du marche', '3 Rue du Marché'],
    ['"St" for Saint, with no apostrophe', '5 St Annes Cl', '5 Saint Anne’s Close'],
    ['a direction with periods', '8 Mill St. N.E.', '8 Mill Street Northeast'],
    ['a direction in two words', '8 Mill Street North West', '8 Mill Street Northwest'],
    ['an ordinal without its suffix', '2 21 Ave', '2 21st Avenue'],
    ['a flat before the street', 'Flat 3, 12 High Street', '12 High Street'],
    ['a flat after the street', '12 High Street Apt. 3B, Ashwick Vale', '12 High Street'],
    ['a flat before a slash', '3/12 High Street', '12 High Street'],
    ['a floor', '12 High Street, 2nd floor', '12 High Street'],
    ['a hyphenated number without its hyphen', '10437 219th St', '104-37 219th Street'],
    ['a number inside a range', '14 Tannery Road', '12-16 Tannery Road'],
    ['the number after the street', 'High Street 12, Ashwick Vale', '12 High Street'],
    ['a missing letter', '37 Balmorl Road', '37 Balmoral Road'],
    ['swapped letters', '37 Balmroal Road', '37 Balmoral Road'],
    ['a suburb', '12 High Street, Eastfield, Ashwick Vale', '12 High Street'],
    ['a postcode with no space', '12 High Street zz10ab', '12 High Street'],
    [
      'an unknown district before the town',
      '12 High Street, Riverside, Ashwick Vale, UK',
      '12 High Street',
    ],
    ['several lines', '12 Weavers Lane\nAshwick Vale\nZZ1 8AB', '12 Weavers Lane'],
  ])('is found with %s', (_variation, text, expected) => {
    expect(geocode(text)).toMatchObject({
      precision: 'address',
      label: `${expected}, Ashwick Vale`,
    });
  });

  test('is found with a typo in the town', () => {
    expect(geocode('12 Weavers Lane, Brackenfrod')?.label).toBe('12 Weavers Lane, Brackenford');
  });

  test.each([
    ['two typos', '37 Balmrl Road'],
    ['a typo in a numbered street', '2 22nd Avenue'],
    ['another direction', '8 Mill Street SW'],
    ['no direction, where two streets have the number', '8 Mill Street'],
    ['no town, where two towns have the address', '12 Weavers Lane'],
  ])('is not found with %s', (_variation, text) => {
    expect(geocode(text)).toBeNull();
  });
});

describe('the fallback', () => {
  test.each([
    ['999 High Street, Ashwick Vale', 'street', 'High Street, Ashwick Vale'],
    ['4 Station Road', 'street', 'Station Road, Ashwick Vale'],
    ['4 Unknown Road, ZZ1 3AB', 'postcode', 'ZZ1 3AB, Ashwick Vale'],
    ['4 Unknown Road, ZZ9 9ZZ', 'postcode', 'ZZ9, Brackenford'],
    ['4 Unknown Road, TX 75001', 'postcode', '75001, Dryfork'],
    ['4 Unknown Road, Ashwick Vale', 'city', 'Ashwick Vale, England'],
    ['4 Unknown Road, Twinford, Wales', 'city', 'Twinford, Wales'],
    ['Town Hall, Oxford', 'city', 'Oxford, England'],
  ])('for %j is the %s', (text, precision, label) => {
    expect(geocode(text)).toMatchObject({ precision, label });
  });

  test('to a street is at the closest house number', () => {
    const result = geocode('44 High Street');

    expect(result && getDistanceMeters(result, getHousePosition('High Street', 40))).toBeLessThan(
      2,
    );
  });
});

describe('a street of the same name in another town', () => {
  test.each([
    ['12 High Street, Oxford', 'Oxford, England'],
    ['12 high street oxford', 'Oxford, England'],
    ['12 High Street in Oxford', 'Oxford, England'],
    ['12 High Street, ZZ9', 'ZZ9, Brackenford'],
    ['12 High Street, Ashwick Vale, Texas', 'Ashwick Vale, Texas'],
    ['3 rue du Marché, 75001 Paris', 'Paris, France'],
  ])('does not match %j', (text, expected) => {
    expect(geocode(text)?.label).toBe(expected);
  });
});

test.each([
  ['an unknown village', '12 High Street, Little Snoring, UK'],
  ['an unknown county after the town', '12 High Street, Ashwick Vale, Borsetshire'],
  ['an unknown postcode', '12 High Street, YY4 4YY'],
  ['another country', '12 High Street, France'],
  ['a town name that two similar towns share', '12 High Street, Twinford'],
  ['a street that ends in the name of a town', '12 Orchard Park Grove'],
  ['a French street that ends in the name of a town', '10 rue Victor Hugo'],
  ['a French postcode that is also a ZIP code', '10 rue de Rivoli, 75001'],
  ['no text', ''],
])('finds nothing for %s', (_description, text) => {
  expect(geocode(text)).toBeNull();
});

test('refuses text past the limit, and names the limit', () => {
  expect(() => geocode('a'.repeat(501))).toThrow('the limit is 500');
});

test('reports a truncated index', () => {
  const truncatedGeocoder = createGeocoder(indexBytes.subarray(0, 5));

  expect(() => truncatedGeocoder.geocode('12 High Street')).toThrow('index is truncated');
});

test('never matches a street when arbitrary words precede another town', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (words) => {
      expect(geocode(`12 High Street, ${words}, Oxford`)?.label ?? '').not.toContain('Ashwick');
    }),
    { numRuns: 500 },
  );
});
