import { unzipSync } from 'fflate';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import glyphsAsset from '@/build/map/glyphs.zip';
import workerAsset from '@/build/map/maplibre-worker.bin';
import tilesAsset from '@/build/map/tiles.pmtiles';

import type { MapResources } from '../map-services';
import { getAssetUrl, readAsset } from './read-asset';

const GLYPH_URL_PREFIX = 'glyphs://';

export async function loadMapResources(): Promise<MapResources> {
  const tilesFileUrl = await getAssetUrl(tilesAsset);
  const tileArchive = new PMTiles(tilesFileUrl);
  const [workerSource, glyphArchive] = await Promise.all([
    readAsset(workerAsset),
    readAsset(glyphsAsset),
    tileArchive.getHeader(),
  ]);

  // Metro does not bundle workers, and serves an asset without a JavaScript media type.
  setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })));

  const tileProtocol = new Protocol();
  tileProtocol.add(tileArchive);
  addProtocol('pmtiles', tileProtocol.tile);

  addProtocol('glyphs', async ({ url }) => {
    const fileName = url.slice(GLYPH_URL_PREFIX.length);
    const files = unzipSync(glyphArchive, { filter: ({ name }) => name === fileName });
    return { data: files[fileName].buffer };
  });

  return {
    tilesUrl: `pmtiles://${tilesFileUrl}`,
    glyphsUrlTemplate: `${GLYPH_URL_PREFIX}{fontstack}-{range}.pbf`,
  };
}
