import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import glyphsAsset from '@/build/map/glyphs.zip';
import streetTilesAsset from '@/build/map/streets.pmtiles';
import worldTilesAsset from '@/build/map/world.pmtiles';

import type { MapResources } from '../map-services';
import { getAssetUrl, readAsset } from './read-asset';

export async function loadMapResources(): Promise<MapResources> {
  // The tiles are read through file://, because Android's asset:// ignores byte ranges.
  const [worldFileUrl, streetFileUrl, glyphDirectory] = await Promise.all([
    getAssetUrl(worldTilesAsset),
    getAssetUrl(streetTilesAsset),
    extractGlyphs(),
  ]);
  return {
    worldTilesUrl: `pmtiles://${worldFileUrl}`,
    streetTilesUrl: `pmtiles://${streetFileUrl}`,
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
