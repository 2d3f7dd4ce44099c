import type { Geocoder } from '../geocode-result';

export function createGeocoder(_indexBytes: Uint8Array): Geocoder {
  return { geocode: () => null };
}
