import { act, fireEvent, screen } from '@testing-library/react-native';

import { DARK_MAP_COLORS } from '@/constants/map';
import { FAKE_GEOCODE_RESULTS } from '@/dev/fake-geocoder';
import { buildTask } from '@/test/builders/rows';
import { createFakeServices } from '@/test/fakes/fake-services';
import { flushUpdates, pressControl, renderApp, type RenderedApp } from '@/test/render-app';

const mockCamera = { zoomTo: jest.fn(), easeTo: jest.fn() };

// The library's components need its native views. These keep their props, and record camera calls.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  function createMockView(testID: string, getHandle: () => object) {
    return function MockView({ ref, ...props }: { ref?: React.Ref<object> }) {
      useImperativeHandle(ref, getHandle);
      return <View {...props} testID={testID} />;
    };
  }
  return {
    Map: createMockView('map', () => ({ getZoom: async () => 10 })),
    Camera: createMockView('camera', () => mockCamera),
    Marker: createMockView('marker', () => ({})),
  };
});

const ADDRESS = '37 Balmoral Road, Newport';
const { lat, lon } = FAKE_GEOCODE_RESULTS[ADDRESS];

async function tapAddress(address: string): Promise<void> {
  await pressControl(/^Open notes/);
  await pressControl(address, 'link');
}

async function openMap(address: string, services = createFakeServices()): Promise<RenderedApp> {
  const app = await renderApp({ tasks: [buildTask({ notes: address })], services });
  await tapAddress(address);
  return app;
}

async function renderSignedInApp(): Promise<RenderedApp> {
  const credentials = { email: 'user@example.com', password: 'correct horse' };
  const app = await renderApp({ tasks: [buildTask({ notes: ADDRESS })] });
  app.services.apiClient.server.createAccount(credentials.email, credentials.password);
  await act(() => app.stores.accountStore.getState().switchToWeb({ shouldCopy: true }));
  await act(() => app.stores.accountStore.getState().signIn(credentials));
  await flushUpdates();
  return app;
}

test('acceptance check 9: a note with an address shows Y, and the address opens the Map with a pin', async () => {
  await renderApp({ tasks: [buildTask({ description: 'Dentist' })] });
  expect(screen.queryByText('Y')).toBeNull();

  await pressControl('Add notes: Dentist');
  fireEvent.changeText(screen.getByLabelText('Notes'), `Check-up\n${ADDRESS}`);
  await pressControl('Done');
  await pressControl(ADDRESS, 'link');

  expect(await screen.findByRole('img', { name: `Pin at ${ADDRESS}` })).toBeOnTheScreen();
  expect(screen.getByTestId('marker')).toHaveProp('lngLat', [lon, lat]);
  expect(screen.getByText('Newport · Exact address')).toBeOnTheScreen();

  await pressControl('Back to Note Pad');
  await pressControl(/^Back/);
  expect(screen.getByText('Y')).toBeOnTheScreen();
});

test.each([
  ['999 Chepstow Road, Newport', 'Newport · Approximate: on this street'],
  ['350 Fifth Avenue, NY 10118', '10118, New York · Approximate: postcode centre'],
  ['12 High Street, Oxford', 'Oxford, England · Approximate: town centre'],
])('shows the matched town and the precision for %s', async (address, expected) => {
  await openMap(address);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('draws the dark style from the bundled tiles', async () => {
  await renderApp({ tasks: [buildTask({ notes: ADDRESS })], settings: { theme: 'dark' } });
  await tapAddress(ADDRESS);

  const { sources, layers } = (await screen.findByTestId('map')).props.mapStyle;
  expect(sources.streets.url).toBe('pmtiles://file:///streets.pmtiles');
  expect(layers[0].paint['background-color']).toBe(DARK_MAP_COLORS.water);
});

test('zooms in from the current level', async () => {
  await openMap(ADDRESS);
  fireEvent(await screen.findByTestId('map'), 'didFinishLoadingMap');

  await pressControl('Zoom in');

  expect(mockCamera.zoomTo).toHaveBeenCalledWith(11, expect.anything());
});

test('hands an address that is not found to the maps app, on one line', async () => {
  const { services } = await openMap('1 Nowhere Lane\nLittle Snoring');
  expect(await screen.findByText('Address not found')).toBeOnTheScreen();

  await pressControl('Open in Maps');

  expect(services.addressesOpenedInMaps).toEqual(['1 Nowhere Lane, Little Snoring']);
});

test('says so when there is no maps app', async () => {
  const { services } = await openMap(ADDRESS);
  services.failingMapMethods.add('openInMaps');

  await pressControl('Open in Maps');

  expect(await screen.findByText('No maps app could open this address.')).toBeOnTheScreen();
});

test('with no tiles and no connection, asks for one and loads when it returns', async () => {
  const services = createFakeServices();
  services.failingMapMethods.add('loadMapResources');
  services.connectivity.setConnected(false);
  await openMap(ADDRESS, services);
  expect(await screen.findByText('Map needs a connection')).toBeOnTheScreen();

  services.failingMapMethods.clear();
  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByTestId('marker')).toBeOnTheScreen();
});

test('retries an index that could not be read', async () => {
  const services = createFakeServices();
  services.failingMapMethods.add('geocodeFromBundle');
  await openMap(ADDRESS, services);
  expect(await screen.findByText('The map couldn’t be shown')).toBeOnTheScreen();

  services.failingMapMethods.clear();
  await pressControl('Try again');

  expect(await screen.findByTestId('marker')).toBeOnTheScreen();
});

test('reports a renderer that fails to load', async () => {
  await openMap(ADDRESS);

  fireEvent(await screen.findByTestId('map'), 'didFailLoadingMap');

  expect(screen.getByText('The map couldn’t be shown')).toBeOnTheScreen();
});

describe('the source of the position', () => {
  test('is the bundle in device storage, with no request', async () => {
    const { services } = await openMap(ADDRESS);
    await screen.findByTestId('marker');

    expect(services.bundleLookups).toEqual([ADDRESS]);
    expect(services.apiClient.calls).toEqual([]);
  });

  test('is the server in web storage', async () => {
    const { services } = await renderSignedInApp();

    await tapAddress(ADDRESS);
    await screen.findByTestId('marker');

    expect(services.apiClient.calls).toContain('geocodeAddress');
    expect(services.bundleLookups).toEqual([]);
  });

  test('is the bundle in web storage while offline', async () => {
    const { services } = await renderSignedInApp();
    act(() => services.connectivity.setConnected(false));

    await tapAddress(ADDRESS);
    await screen.findByTestId('marker');

    expect(services.apiClient.calls).not.toContain('geocodeAddress');
  });

  test('is the bundle when the server fails', async () => {
    const { services } = await renderSignedInApp();
    jest
      .spyOn(services.apiClient, 'geocodeAddress')
      .mockRejectedValue(new Error('injected failure'));

    await tapAddress(ADDRESS);
    await screen.findByTestId('marker');

    expect(services.bundleLookups).toEqual([ADDRESS]);
  });
});
