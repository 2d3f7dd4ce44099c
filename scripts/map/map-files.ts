/** services/adapters imports these as assets, and the server reads the index. */
export const MAP_FILE_NAMES = {
  index: 'geocoder.bin',
  worldTiles: 'world.pmtiles',
  streetTiles: 'streets.pmtiles',
  glyphs: 'glyphs.zip',
  worker: 'maplibre-worker.bin',
};
