/** Build-time code. It has its own entry point so that it stays out of the app bundle. */
export { getDistanceMeters, type Position } from '../lookup/position';
export { buildIndex } from './build-index';
export type {
  IndexSources,
  PostcodeSource,
  RegionSource,
  StreetPointSource,
  TownSource,
} from './index-sources';
