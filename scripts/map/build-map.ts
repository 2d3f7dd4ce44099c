import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildIndex } from '@tickover/geocoder/builder';

import { buildGlyphs } from './build-glyphs';
import { cutTiles } from './cut-tiles';
import { encodePmtiles } from './encode-pmtiles';
import { listDistricts, listStreetPoints } from './extract-addresses';
import { MAP_FILE_NAMES } from './map-files';
import { readBaseData } from './read-base-data';
import type { LocalData } from './read-data-directory';
import { listStreetFeatures } from './street-features';
import { listWorldFeatures } from './world-features';

// The renderer enlarges the tiles of the last level for closer views.
const WORLD_ZOOMS = { minZoom: 0, maxZoom: 7 };
const STREET_ZOOMS = { minZoom: 10, maxZoom: 15 };

export async function buildMap(localData: LocalData, outputDirectory: string): Promise<void> {
  const writeOutput = (fileName: string, bytes: Uint8Array): void =>
    writeFileSync(path.join(outputDirectory, fileName), bytes);
  mkdirSync(outputDirectory, { recursive: true });

  const baseData = await readBaseData();
  const osmFeatures = localData.extracts.flat();
  const index = buildIndex({
    ...baseData,
    postcodes: [...baseData.postcodes, ...localData.postcodes],
    districts: listDistricts(osmFeatures),
    streetPoints: listStreetPoints(osmFeatures),
  });
  writeOutput(MAP_FILE_NAMES.index, index);

  const worldFeatures = listWorldFeatures(
    baseData.towns,
    localData.naturalEarthFeatures,
    WORLD_ZOOMS.maxZoom,
  );
  writeOutput(
    MAP_FILE_NAMES.worldTiles,
    encodePmtiles(cutTiles(worldFeatures, WORLD_ZOOMS), WORLD_ZOOMS),
  );

  const streetTiles = cutTiles(
    listStreetFeatures(localData.extracts, localData.seaFeatures),
    STREET_ZOOMS,
  );
  // The style always names this archive, and an archive needs at least one tile.
  const emptyTile = { zoom: STREET_ZOOMS.minZoom, x: 0, y: 0, bytes: new Uint8Array() };
  writeOutput(
    MAP_FILE_NAMES.streetTiles,
    encodePmtiles(streetTiles.length > 0 ? streetTiles : [emptyTile], STREET_ZOOMS),
  );

  writeOutput(MAP_FILE_NAMES.glyphs, await buildGlyphs());
  writeOutput(
    MAP_FILE_NAMES.worker,
    readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  );
}
