import {
  getMapPath,
  INVENTED_ADDRESS,
  serveInventedTown,
  waitForMap,
} from '../support/invented-town-map';
import { expect, scene } from '../support/scene';

scene('exact', async ({ app, page }) => {
  await serveInventedTown(page);
  await app.openDeviceList({ path: getMapPath(INVENTED_ADDRESS) });
  await waitForMap(page);
});

scene('approximate', async ({ app, page }) => {
  await app.openDeviceList({ path: getMapPath('12 High Street, Cardiff') });
  await waitForMap(page);
});

scene('not-found', async ({ app, page }) => {
  await app.openDeviceList({ path: getMapPath('742 Evergreen Terrace, Little Snoring Parva') });
  await expect(page.getByText('Address not found')).toBeVisible();
});

scene('offline', async ({ app, page }) => {
  await page.route('**/*.pmtiles', (route) => route.abort());
  await app.openDeviceList({ path: getMapPath('12 High Street, Cardiff') });
  await expect(page.getByText('The map couldn’t be shown')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Map needs a connection')).toBeVisible();
});
