import type { Page } from '@playwright/test';

import { buildStreetTiles } from '@/scripts/map/build-street-tiles';
import { buildInventedTownIndex, INVENTED_TOWN } from '@/test/map/invented-town';

export const INVENTED_ADDRESS = '37 Balmoral Road, Ashwick Vale';
const MAP_TIMEOUT_MS = 40_000;

/** Answers for the bundled index and street tiles, which depend on MAP_DATA_DIR, with the invented town. */
export async function serveInventedTown(page: Page): Promise<void> {
  const index = Buffer.from(buildInventedTownIndex());
  const tiles = buildStreetTiles(INVENTED_TOWN);
  await page.route('**/geocoder.*.bin', (route) => route.fulfill({ body: index }));
  await page.route('**/streets.*.pmtiles', (route) => {
    const [start, end] = route
      .request()
      .headers()
      .range.replace('bytes=', '')
      .split('-')
      .map(Number);
    return route.fulfill({ status: 206, body: tiles.subarray(start, end + 1) });
  });
}

export function getMapPath(address: string): string {
  return `/map?address=${encodeURIComponent(address)}`;
}

/** The controls appear when the first view is drawn, which is slow with software WebGL. */
export async function waitForMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Zoom in' }).waitFor({ timeout: MAP_TIMEOUT_MS });
}
