import type { Page } from '@playwright/test';

import { LIGHT_MAP_COLORS } from '@/constants/map';
import { buildTask } from '@/test/builders/rows';

import { expect, test } from './support/fixtures';
import {
  getMapPath,
  INVENTED_ADDRESS,
  serveInventedTown,
  waitForMap,
} from './support/invented-town-map';

const MIN_PIXEL_COUNT = 200;

/** The names of the style's colours that cover a visible part of the map. */
async function listDrawnColors(page: Page): Promise<string[]> {
  const screenshot = await page.getByTestId('map-canvas').screenshot();
  return page.evaluate(
    async ({ pngBytes, colors, minPixelCount }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      const pixelCounts = new Map<number, number>();
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        const rgb = pixels.getUint32(offset) >>> 8;
        pixelCounts.set(rgb, (pixelCounts.get(rgb) ?? 0) + 1);
      }
      return Object.entries(colors)
        .filter(
          ([, color]) => (pixelCounts.get(parseInt(color.slice(1), 16)) ?? 0) >= minPixelCount,
        )
        .map(([name]) => name);
    },
    { pngBytes: [...screenshot], colors: LIGHT_MAP_COLORS, minPixelCount: MIN_PIXEL_COUNT },
  );
}

// The fixtures fail any test in which a request leaves the app's origin.
test('acceptance check 9: a note with an address shows Y, and the address opens a drawn map with a pin', async ({
  app,
  page,
}) => {
  await serveInventedTown(page);
  await app.openDeviceList({ tasks: [buildTask({ description: 'Dentist' })] });

  await page.getByRole('button', { name: 'Add notes: Dentist' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(`Check-up\n${INVENTED_ADDRESS}`);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('link', { name: INVENTED_ADDRESS }).click();
  await waitForMap(page);

  await expect(page.getByRole('img', { name: `Pin at ${INVENTED_ADDRESS}` })).toBeInViewport();
  await expect(page.getByText('Ashwick Vale · Exact address')).toBeVisible();
  expect(await listDrawnColors(page)).toEqual(
    expect.arrayContaining(['land', 'building', 'majorRoad', 'park']),
  );

  await page.getByRole('button', { name: 'Back to Note Pad' }).click();
  await page.getByRole('button', { name: /^Back/ }).click();
  await expect(page.getByRole('button', { name: 'Open notes: Dentist' })).toHaveText('Y');
});

test('in web storage the server finds a town, which is drawn on the world map', async ({
  app,
  page,
}) => {
  const response = page.waitForResponse('**/geocode?*');
  await app.openWebList({ tasks: [buildTask({ notes: '1 Main Street, Tybee Island, GA' })] });

  await page.getByRole('button', { name: /^Open notes/ }).click();
  await page.getByRole('link', { name: /^1 Main Street/ }).click();
  await waitForMap(page);

  expect(await (await response).json()).toMatchObject({ label: 'Tybee Island, Georgia' });
  expect(await listDrawnColors(page)).toEqual(expect.arrayContaining(['land', 'water']));
});

test('the map pans, and its button returns to the pin', async ({ app, page }) => {
  await serveInventedTown(page);
  await app.openDeviceList({ path: getMapPath(INVENTED_ADDRESS) });
  await waitForMap(page);
  const pin = page.getByRole('img', { name: /^Pin at/ });
  const firstBox = await pin.boundingBox();

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(160, 260, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => pin.boundingBox()).not.toEqual(firstBox);

  await page.getByRole('button', { name: 'Centre on the pin' }).click();
  await expect.poll(() => pin.boundingBox()).toEqual(firstBox);
});

test('a browser that is offline asks for a connection, and draws the map when it returns', async ({
  app,
  page,
}) => {
  await serveInventedTown(page);
  await app.openDeviceList({ tasks: [buildTask({ notes: INVENTED_ADDRESS })] });
  await page.getByRole('button', { name: /^Open notes/ }).click();
  const link = page.getByRole('link', { name: INVENTED_ADDRESS });
  await link.waitFor();

  await page.context().setOffline(true);
  await link.click();
  await expect(page.getByText('Map needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await waitForMap(page);
  await expect(page.getByRole('img', { name: /^Pin at/ })).toBeVisible();
});
