/** Street data for tests, in the form that osmium exports. Ashwick Vale does not exist. */
import type { Position, TownSource } from '@tickover/geocoder/builder';
import type { Feature, Geometry } from 'geojson';

import { buildAddressIndex } from '@/scripts/map/build-address-index';
import type { LocalData } from '@/scripts/map/read-data-directory';

const ORIGIN = { lat: 52.5, lon: -1 };
const STREET_SPACING_DEGREES = 0.0007;
const HOUSE_SPACING_DEGREES = 0.00025;
const HOUSE_OFFSET_DEGREES = 0.00017;
const HOUSE_RADIUS_DEGREES = 0.00006;
const HOUSE_COUNT = 40;
const STREET_LENGTH_DEGREES = (HOUSE_COUNT / 2) * HOUSE_SPACING_DEGREES;

/** Parallel streets, from south to north. Each has the house numbers 1 to 40. */
const STREET_NAMES = [
  'High Street',
  'Saint Anne’s Close',
  'Mill Street Northwest',
  'Mill Street Northeast',
  'Orchard Park',
  'Balmoral Road',
  '21st Avenue',
  'Rue du Marché',
  'Weavers Lane',
] as const;
type StreetName = (typeof STREET_NAMES)[number];

export function getHousePosition(street: StreetName, houseNumber: number): Position {
  const side = houseNumber % 2 === 0 ? 1 : -1;
  return {
    lat:
      ORIGIN.lat +
      STREET_NAMES.indexOf(street) * STREET_SPACING_DEGREES +
      side * HOUSE_OFFSET_DEGREES,
    lon: ORIGIN.lon + (Math.ceil(houseNumber / 2) - 0.5) * HOUSE_SPACING_DEGREES,
  };
}

function createFeature(geometry: Geometry, properties: Record<string, string>): Feature {
  return { type: 'Feature', geometry, properties };
}

function createSquare({ lat, lon }: Position, radius: number): Geometry {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    type: 'Polygon',
    coordinates: [corners.map(([x, y]) => [lon + x * radius * 1.6, lat + y * radius])],
  };
}

function createStreet(name: StreetName, streetIndex: number): Feature[] {
  const lat = ORIGIN.lat + streetIndex * STREET_SPACING_DEGREES;
  const coordinates = [
    [ORIGIN.lon, lat],
    [ORIGIN.lon + STREET_LENGTH_DEGREES, lat],
  ];
  const houses = Array.from({ length: HOUSE_COUNT }, (_, index) =>
    createFeature(createSquare(getHousePosition(name, index + 1), HOUSE_RADIUS_DEGREES), {
      building: 'house',
      'addr:street': name,
      'addr:housenumber': String(index + 1),
      'addr:postcode': `ZZ1 ${streetIndex}AB`,
    }),
  );
  return [
    createFeature({ type: 'LineString', coordinates }, { highway: 'residential', name }),
    ...houses,
  ];
}

function createNode(lat: number, lon: number, tags: Record<string, string>): Feature {
  return createFeature({ type: 'Point', coordinates: [lon, lat] }, tags);
}

function createHouseNode(lat: number, lon: number, houseNumber: string, street: string): Feature {
  return createNode(lat, lon, { 'addr:housenumber': houseNumber, 'addr:street': street });
}

const MAIN_ROAD_LON = ORIGIN.lon + STREET_LENGTH_DEGREES;

export const INVENTED_TOWN: LocalData = {
  extracts: [
    [
      ...STREET_NAMES.flatMap(createStreet),
      createFeature(
        {
          type: 'LineString',
          coordinates: [
            [MAIN_ROAD_LON, 52.49],
            [MAIN_ROAD_LON, 52.515],
          ],
        },
        { highway: 'primary', name: 'Station Road' },
      ),
      createFeature(createSquare({ lat: 52.504, lon: -0.9925 }, 0.0014), { leisure: 'park' }),
      createNode(52.503, -0.998, { place: 'suburb', name: 'Eastfield' }),
      createHouseNode(52.49, -1.02, '104-37', '219th Street'),
      createHouseNode(52.515, -0.98, '12-16', 'Tannery Road'),
    ],
    [createHouseNode(52.7, -1.3, '12', 'Weavers Lane')],
  ],
  postcodes: [
    { postcode: 'ZZ1', town: 'Ashwick Vale', regionCode: 'GB.ENG', ...ORIGIN },
    { postcode: 'ZZ9', town: 'Brackenford', regionCode: 'GB.ENG', lat: 52.7, lon: -1.3 },
    { postcode: '75001', town: 'Dryfork', regionCode: 'US.TX', lat: 33, lon: -96.8 },
  ],
  seaFeatures: [],
  naturalEarthFeatures: [],
};

function createTown(
  name: string,
  regionCode: string,
  population: number,
  lat: number,
  lon: number,
): TownSource {
  return { name, regionCode, population, lat, lon, isDistrict: false };
}

export function buildInventedTownIndex(): Uint8Array {
  const towns = [
    createTown('Ashwick Vale', 'GB.ENG', 40_000, ORIGIN.lat, ORIGIN.lon),
    createTown('Ashwick Vale', 'US.TX', 2000, 31, -99),
    createTown('Brackenford', 'GB.ENG', 9000, 52.7, -1.3),
    createTown('Oxford', 'GB.ENG', 150_000, 51.752, -1.256),
    createTown('Paris', 'FR.11', 2_000_000, 48.853, 2.349),
    createTown('Twinford', 'GB.ENG', 20_000, 53.5, -2),
    createTown('Twinford', 'GB.WLS', 15_000, 52, -4),
    createTown('Grove', 'GB.ENG', 7000, 51.6, -1.4),
    createTown('Hugo', 'US.TX', 5000, 34, -95.5),
  ];
  const regions = [
    { regionCode: 'GB', names: ['United Kingdom', 'UK'] },
    { regionCode: 'GB.ENG', names: ['England'] },
    { regionCode: 'GB.WLS', names: ['Wales'] },
    { regionCode: 'FR', names: ['France'] },
    { regionCode: 'US.TX', names: ['Texas', 'TX'] },
  ];
  return buildAddressIndex({ towns, regions, postcodes: [] }, INVENTED_TOWN);
}
