import { createFakeGeocoder } from '@/dev/fake-geocoder';
import type { MapServices } from '@/services/map-services';

export interface FakeMapServices extends MapServices {
  /** The platform detector flags the first occurrence of each. */
  platformAddresses: string[];
  bundleLookups: string[];
  openedLinks: string[];
  addressesOpenedInMaps: string[];
  shouldFailIndex: boolean;
  shouldFailResources: boolean;
  shouldFailOpening: boolean;
}

export function createFakeMapServices(): FakeMapServices {
  const geocoder = createFakeGeocoder();
  const services: FakeMapServices = {
    platformAddresses: [],
    bundleLookups: [],
    openedLinks: [],
    addressesOpenedInMaps: [],
    shouldFailIndex: false,
    shouldFailResources: false,
    shouldFailOpening: false,
    detectPlatformAddresses: async (text) =>
      services.platformAddresses
        .filter((address) => text.includes(address))
        .map((address) => ({
          start: text.indexOf(address),
          end: text.indexOf(address) + address.length,
        })),
    async geocodeFromBundle(text) {
      if (services.shouldFailIndex) throw new Error('injected failure in geocodeFromBundle');
      services.bundleLookups.push(text);
      return geocoder.geocode(text);
    },
    async loadMapResources() {
      if (services.shouldFailResources) throw new Error('injected failure in loadMapResources');
      return {
        worldTilesUrl: 'pmtiles://file:///world.pmtiles',
        streetTilesUrl: 'pmtiles://file:///streets.pmtiles',
        glyphsUrlTemplate: 'file:///glyphs/{fontstack}-{range}.pbf',
      };
    },
    async openLink(url) {
      if (services.shouldFailOpening) throw new Error('injected failure in openLink');
      services.openedLinks.push(url);
    },
    async openInMaps(address) {
      if (services.shouldFailOpening) throw new Error('injected failure in openInMaps');
      services.addressesOpenedInMaps.push(address);
    },
  };
  return services;
}
