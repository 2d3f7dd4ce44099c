import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildAddressIndex } from './build-address-index';
import { buildGlyphs } from './build-glyphs';
import { buildStreetTiles } from './build-street-tiles';
import { cutTiles } from './cut-tiles';
import { encodePmtiles } from './encode-pmtiles';
import { MAP_FILE_NAMES } from './map-files';
import { readBaseData } from './read-base-data';
import type { LocalData } from './read-data-directory';
import { listWorldFeatures } from './world-features';

// The renderer enlarges the tiles of the last level for closer views.
const WORLD_ZOOMS = { minZoom: 0, maxZoom: 7 };

export async function buildMap(localData: LocalData, outputDirectory: string): Promise<void> {
  const writeOutput = (fileName: string, bytes: Uint8Array): void =>
    writeFileSync(path.join(outputDirectory, fileName), bytes);
  mkdirSync(outputDirectory, { recursive: true });

  const baseData = await readBaseData();
  writeOutput(MAP_FILE_NAMES.index, buildAddressIndex(baseData, localData));

  const worldFeatures = listWorldFeatures(
    baseData.towns,
    localData.naturalEarthFeatures,
    WORLD_ZOOMS.maxZoom,
  );
  writeOutput(
    MAP_FILE_NAMES.worldTiles,
    encodePmtiles(cutTiles(worldFeatures, WORLD_ZOOMS), WORLD_ZOOMS),
  );

  writeOutput(MAP_FILE_NAMES.streetTiles, buildStreetTiles(localData));
  writeOutput(MAP_FILE_NAMES.glyphs, await buildGlyphs());
  writeOutput(
    MAP_FILE_NAMES.worker,
    readFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  );
}
