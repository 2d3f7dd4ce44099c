import type { Position } from '../lookup/position';

export interface TownSource extends Position {
  name: string;
  /** "GB.WLS" */
  regionCode: string;
  population: number;
  /** A district is found by its name, but is never shown as the town of a street. */
  isDistrict: boolean;
  aliases?: readonly string[];
}

export interface PostcodeSource extends Position {
  postcode: string;
  /** May be empty. */
  town: string;
  regionCode: string;
}

export interface RegionSource {
  regionCode: string;
  /** The first name is the one shown in labels. */
  names: readonly string[];
}

/** A house, or any other point on a named street. */
export interface StreetPointSource extends Position {
  street: string;
  /** May list several: "12;14". */
  houseNumber?: string;
  town?: string;
  postcode?: string;
}

export interface IndexSources {
  towns: readonly TownSource[];
  postcodes: readonly PostcodeSource[];
  regions: readonly RegionSource[];
  /** Suburbs, villages and other named places of the street data. */
  districts: readonly (Position & { name: string })[];
  streetPoints: readonly StreetPointSource[];
}
