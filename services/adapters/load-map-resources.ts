import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import glyphsAsset from '@/build/map/glyphs.zip';
import tilesAsset from '@/build/map/tiles.pmtiles';

import type { MapResources } from '../map-services';
import { getAssetUrl, readAsset } from './read-asset';

export async function loadMapResources(): Promise<MapResources> {
  // The tiles are read through file://, because Android's asset:// ignores byte ranges.
  const [tilesFileUrl, glyphDirectory] = await Promise.all([
    getAssetUrl(tilesAsset),
    extractGlyphs(),
  ]);
  return {
    tilesUrl: `pmtiles://${tilesFileUrl}`,
    glyphsUrlTemplate: `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}-{range}.pbf`,
  };
}

/** MapLibre reads glyphs by URL template, which needs files with predictable names. */
async function extractGlyphs(): Promise<Directory> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  const missingFiles = unzipSync(await readAsset(glyphsAsset), {
    filter: ({ name, originalSize }) => new File(directory, name).size !== originalSize,
  });
  for (const [name, bytes] of Object.entries(missingFiles)) new File(directory, name).write(bytes);
  return directory;
}
