import { openIndexTable } from './index-table';
import type { Position } from './position';

/** What a name after the street can denote. A region is a country, state or county. */
export interface Area extends Position {
  kind: 'town' | 'postcode' | 'region';
  /** For a postcode, the name of its town. */
  name: string;
  /** A country code, or a country and a subdivision: "GB", "US.NY". */
  regionCode: string;
  population: number;
}

export type House = [houseNumber: string, lat: number, lon: number];

/** The part of a street that lies in one town. */
export interface Street extends Position {
  name: string;
  /** The canonical direction that ends `name`, or "". The index key omits it. */
  direction: string;
  town: string;
  /** The regions of the towns nearby: more than one near a border. */
  regionCodes: string[];
  /** Normalised. */
  postcodes: string[];
  houses: House[];
}

/** Areas are nine tenths of the records, so they are stored without field names. */
export type AreaRow = [Area['kind'], string, string, lat: number, lon: number, population: number];

export const KEY_PREFIXES = { areas: 'a:', regionName: 'r:', streets: 's:', typos: 't:' };

/** Every `name` is normalised. */
export interface AddressIndex {
  getAreas(name: string): Area[];
  getStreets(name: string): Street[];
  /** The street names that have `variant` among their deletion variants. */
  getStreetNamesByVariant(variant: string): string[];
  getRegionName(regionCode: string): string | undefined;
}

export function openAddressIndex(bytes: Uint8Array): AddressIndex {
  const table = openIndexTable(bytes);
  const getList = <Item>(key: string): Item[] => (table.getValue(key) ?? []) as Item[];
  return {
    getAreas: (name) =>
      getList<AreaRow>(KEY_PREFIXES.areas + name).map(
        ([kind, areaName, regionCode, lat, lon, population]) => ({
          kind,
          name: areaName,
          regionCode,
          lat,
          lon,
          population,
        }),
      ),
    getStreets: (name) => getList(KEY_PREFIXES.streets + name),
    getStreetNamesByVariant: (variant) => getList(KEY_PREFIXES.typos + variant),
    getRegionName: (regionCode) => getList<string>(KEY_PREFIXES.regionName + regionCode).at(0),
  };
}

export function getCountryCode(regionCode: string): string {
  return regionCode.slice(0, 2);
}

/** "US.NY" is inside "US.NY" and "US". */
export function isInsideRegion(regionCode: string, outerRegionCode: string): boolean {
  return regionCode === outerRegionCode || getCountryCode(regionCode) === outerRegionCode;
}
