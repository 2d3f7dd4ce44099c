import { createGeocoder, type Geocoder } from '@tickover/geocoder';

import indexAsset from '@/build/map/geocoder.bin';

import { readAsset } from './read-asset';

export async function loadBundledGeocoder(): Promise<Geocoder> {
  return createGeocoder(await readAsset(indexAsset));
}
