import { detectAddresses, detectLinks, mergeRanges, type TextRange } from '@tickover/geocoder';
import fc from 'fast-check';

function findTexts(detect: (text: string) => TextRange[], text: string): string[] {
  return detect(text).map(({ start, end }) => text.slice(start, end));
}

describe('detectAddresses', () => {
  test.each([
    '37 Balmoral Road, Newport',
    '4 Mill Ln',
    '12 high street oxford',
    '221B Baker Street, London NW1 6XE, UK',
    '900 7th St. N.W., Washington D.C.',
    '350 W 34th St, Suite 300, New York, NY 10118-0110',
    '77 SW MAIN ST #4 PORTLAND, OR 97204',
    '104-37 219 St',
    '7, Orchard Hill, Stoke-on-Trent',
    '3 St. Anne’s Close, Newcastle upon Tyne',
    '5 The Crescent',
    '10 Mile End Road',
    '1500 Broadway',
    '290 Front St, Toronto, ON M5V 3L9',
    '1211 Avenue of the Americas',
    '9 bis rue de l’Église, 75001 Paris',
    '4 place du marché',
    '12 High Street in Oxford',
    '12 High Street\nOxford\nOX1 4AB',
  ])('finds all of %j', (text) => {
    expect(findTexts(detectAddresses, text)).toEqual([text]);
  });

  test.each([
    ['Vet: 8 Mill Road', '8 Mill Road'],
    ['Flat 2, 19 Park Road, Leeds', '19 Park Road, Leeds'],
    ['Meet at 12 High Street tomorrow at 5', '12 High Street'],
    ['8 Mill Road - use the side door', '8 Mill Road'],
    ['8 Mill Road, Leeds, side door', '8 Mill Road, Leeds'],
    ['8 Mill Road. Keys are under the mat', '8 Mill Road'],
    ['8 Mill Road, Leeds\nPark behind the surgery', '8 Mill Road, Leeds'],
    ['8 Mill Road, back door', '8 Mill Road'],
    ['8 Mill Road Leeds 01632 960123', '8 Mill Road Leeds'],
    ['8 Mill Road\nBuy milk', '8 Mill Road'],
    ['🦷 (8 Mill Road)', '8 Mill Road'],
    ['8 Mill Road https://example.com', '8 Mill Road'],
  ])('in %j finds only %j', (text, expected) => {
    expect(findTexts(detectAddresses, text)).toEqual([expected]);
  });

  test('finds each address of a note', () => {
    const text = '8 Mill Road\n9 Park Lane, then 10 Kings Way';

    expect(findTexts(detectAddresses, text)).toEqual([
      '8 Mill Road',
      '9 Park Lane',
      '10 Kings Way',
    ]);
  });

  test.each([
    '10 min drive',
    '10 Min Drive',
    '2 way radio',
    '1 way street',
    '3 hour walk',
    '2 hard drive cases',
    '3 seats for Wall Street',
    '6 square tiles',
    '2 place mats',
    '3. Close the gate',
    'Buy 2 Dr Pepper',
    'Buy 3 large green peppers',
    '3 large green peppers',
    '2 fresh green salads',
    'At 10:20 Main Street closes',
    '£5 High Street voucher',
    'High Street',
  ])('finds nothing in %j', (text) => {
    expect(detectAddresses(text)).toEqual([]);
  });
});

describe('detectLinks', () => {
  test.each([
    ['See https://example.com/a?b=1#c.', 'https://example.com/a?b=1#c'],
    ['(http://example.com)', 'http://example.com'],
    ['https://example.com/Bath_(city), later', 'https://example.com/Bath_(city)'],
    ['<Https://example.com>', 'Https://example.com'],
  ])('in %j finds %j', (text, expected) => {
    expect(findTexts(detectLinks, text)).toEqual([expected]);
  });

  test.each(['javascript:alert(1)', 'file:///etc/hosts', 'ftp://example.com', 'https://'])(
    'finds nothing in %j',
    (text) => {
      expect(detectLinks(text)).toEqual([]);
    },
  );
});

test('mergeRanges joins overlapping ranges and keeps adjacent ones apart', () => {
  const ranges = [
    { start: 9, end: 12 },
    { start: 0, end: 5 },
    { start: 3, end: 9 },
  ];

  expect(mergeRanges(ranges)).toEqual([
    { start: 0, end: 9 },
    { start: 9, end: 12 },
  ]);
});

describe.each([
  ['detectAddresses', detectAddresses],
  ['detectLinks', detectLinks],
])('%s on arbitrary text', (_name, detect) => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(...'12|3a|High|St|Road|rue|de|the|NW|Apt|in|#|,|.|\n|https://a|('.split('|')),
  );
  const arbitraryText = fc
    .array(fc.tuple(fragment, fc.constantFrom('', ' ', ' ', ' ')), { size: 'medium' })
    .map((parts) => parts.flat().join(''));

  test('returns ordered, non-empty ranges inside the text', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        let previousEnd = 0;
        for (const { start, end } of detect(text)) {
          expect(previousEnd <= start && start < end && end <= text.length).toBe(true);
          previousEnd = end;
        }
      }),
      { numRuns: 1000 },
    );
  });
});
