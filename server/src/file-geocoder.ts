import { readFile } from 'node:fs/promises';

import { createGeocoder, type Geocoder } from '@tickover/geocoder';

import type { AppDependencies } from './app-dependencies';
import { ApiError } from './http/api-error';

/** Reads the index on first use, so that the server also starts where the map is not built. */
export function createFileGeocoder(indexPath: string): AppDependencies['geocode'] {
  let geocoderPromise: Promise<Geocoder> | undefined;

  return async (text) => {
    geocoderPromise ??= readFile(indexPath).then(createGeocoder, () => {
      geocoderPromise = undefined;
      throw new ApiError('unavailable', 'The address index at GEOCODER_INDEX cannot be read');
    });
    return (await geocoderPromise).geocode(text);
  };
}
