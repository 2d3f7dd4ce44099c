import { unzipSync } from 'fflate';
import { PMTiles, Protocol, ResolvedValueCache } from 'pmtiles';

import glyphsAsset from '@/build/map/glyphs.zip';
import workerAsset from '@/build/map/maplibre-worker.bin';
import streetTilesAsset from '@/build/map/streets.pmtiles';
import worldTilesAsset from '@/build/map/world.pmtiles';

import type { MapResources } from '../map-services';
import { getAssetUrl, readAsset } from './read-asset';

const GLYPH_URL_PREFIX = 'glyphs://';

export async function loadMapResources(): Promise<MapResources> {
  const tileProtocol = new Protocol();
  const [maplibre, workerSource, glyphArchive, worldTilesUrl, streetTilesUrl] = await Promise.all([
    // Always imported dynamically: Expo moves what two chunks import into the first download.
    import('maplibre-gl'),
    readAsset(workerAsset),
    readAsset(glyphsAsset),
    addTileArchive(tileProtocol, worldTilesAsset),
    addTileArchive(tileProtocol, streetTilesAsset),
  ]);

  // Metro does not bundle workers, and serves an asset without a JavaScript media type.
  maplibre.setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })));
  maplibre.addProtocol('pmtiles', tileProtocol.tile);
  maplibre.addProtocol('glyphs', async ({ url }) => {
    const fileName = url.slice(GLYPH_URL_PREFIX.length);
    const files = unzipSync(glyphArchive, { filter: ({ name }) => name === fileName });
    return { data: files[fileName].buffer };
  });

  return {
    worldTilesUrl,
    streetTilesUrl,
    glyphsUrlTemplate: `${GLYPH_URL_PREFIX}{fontstack}-{range}.pbf`,
  };
}

async function addTileArchive(protocol: Protocol, assetReference: number): Promise<string> {
  const fileUrl = await getAssetUrl(assetReference);
  // The default cache keeps a failed read, which would outlast a lost connection.
  const archive = new PMTiles(fileUrl, new ResolvedValueCache());
  await archive.getHeader();
  protocol.add(archive);
  return `pmtiles://${fileUrl}`;
}
