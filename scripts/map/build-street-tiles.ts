import { cutTiles } from './cut-tiles';
import { encodePmtiles } from './encode-pmtiles';
import type { LocalData } from './read-data-directory';
import { listStreetFeatures } from './street-features';

const STREET_ZOOMS = { minZoom: 10, maxZoom: 15 };
// The style always names this archive, and an archive needs at least one tile.
const EMPTY_TILE = { zoom: STREET_ZOOMS.minZoom, x: 0, y: 0, bytes: new Uint8Array() };

export function buildStreetTiles({ extracts, seaFeatures }: LocalData): Buffer {
  const tiles = cutTiles(listStreetFeatures(extracts, seaFeatures), STREET_ZOOMS);
  return encodePmtiles(tiles.length > 0 ? tiles : [EMPTY_TILE], STREET_ZOOMS);
}
