import { buildIndex } from '@tickover/geocoder/builder';

import { listDistricts, listStreetPoints } from './extract-addresses';
import type { BaseData } from './read-base-data';
import type { LocalData } from './read-data-directory';

export function buildAddressIndex(baseData: BaseData, localData: LocalData): Uint8Array {
  const features = localData.extracts.flat();
  return buildIndex({
    ...baseData,
    postcodes: [...baseData.postcodes, ...localData.postcodes],
    districts: listDistricts(features),
    streetPoints: listStreetPoints(features),
  });
}
