import type { Geocoder, GeocodeResult } from '@tickover/geocoder';

/** One fixed point for each precision, by the text that finds it. */
export const FAKE_GEOCODE_RESULTS = {
  '37 Balmoral Road, Newport': {
    lat: 51.58641,
    lon: -2.96475,
    precision: 'address',
    label: '37 Balmoral Road, Newport',
  },
  '999 Chepstow Road, Newport': {
    lat: 51.5885,
    lon: -2.9683,
    precision: 'street',
    label: 'Chepstow Road, Newport',
  },
  '350 Fifth Avenue, NY 10118': {
    lat: 40.7484,
    lon: -73.9857,
    precision: 'postcode',
    label: '10118, New York',
  },
  '12 High Street, Oxford': {
    lat: 51.7522,
    lon: -1.256,
    precision: 'city',
    label: 'Oxford, England',
  },
} satisfies Record<string, GeocodeResult>;

/** Needs no index. Any text that is not a key of `FAKE_GEOCODE_RESULTS` is not found. */
export function createFakeGeocoder(): Geocoder {
  const results = new Map<string, GeocodeResult>(Object.entries(FAKE_GEOCODE_RESULTS));
  return { geocode: (text) => results.get(text) ?? null };
}
