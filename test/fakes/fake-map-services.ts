import { createFakeGeocoder } from '@/dev/fake-geocoder';
import type { MapServices } from '@/services/map-services';

type FallibleMethodName = Exclude<keyof MapServices, 'detectPlatformAddresses'>;

export interface FakeMapServices extends MapServices {
  /** The platform detector flags the first occurrence of each. */
  readonly platformAddresses: string[];
  readonly bundleLookups: string[];
  readonly openedLinks: string[];
  readonly addressesOpenedInMaps: string[];
  /** The methods that reject. */
  readonly failingMapMethods: Set<FallibleMethodName>;
}

export function createFakeMapServices(): FakeMapServices {
  const geocoder = createFakeGeocoder();

  function assertAvailable(methodName: FallibleMethodName): void {
    if (services.failingMapMethods.has(methodName))
      throw new Error(`injected failure in ${methodName}`);
  }

  const services: FakeMapServices = {
    platformAddresses: [],
    bundleLookups: [],
    openedLinks: [],
    addressesOpenedInMaps: [],
    failingMapMethods: new Set(),
    detectPlatformAddresses: async (text) =>
      services.platformAddresses
        .filter((address) => text.includes(address))
        .map((address) => ({
          start: text.indexOf(address),
          end: text.indexOf(address) + address.length,
        })),
    async geocodeFromBundle(text) {
      assertAvailable('geocodeFromBundle');
      services.bundleLookups.push(text);
      return geocoder.geocode(text);
    },
    async loadMapResources() {
      assertAvailable('loadMapResources');
      return {
        worldTilesUrl: 'pmtiles://file:///world.pmtiles',
        streetTilesUrl: 'pmtiles://file:///streets.pmtiles',
        glyphsUrlTemplate: 'file:///glyphs/{fontstack}-{range}.pbf',
      };
    },
    async openLink(url) {
      assertAvailable('openLink');
      services.openedLinks.push(url);
    },
    async openInMaps(address) {
      assertAvailable('openInMaps');
      services.addressesOpenedInMaps.push(address);
    },
  };
  return services;
}
