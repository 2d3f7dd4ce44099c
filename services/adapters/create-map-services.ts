import { cacheUntilRejected } from '../cache-until-rejected';
import type { MapServices } from '../map-services';
import { detectPlatformAddresses } from './detect-platform-addresses';
import { openInMaps, openLink } from './external-apps';

export function createMapServices(): MapServices {
  const loadGeocoder = cacheUntilRejected(async () =>
    (await import('./load-bundled-geocoder')).loadBundledGeocoder(),
  );
  return {
    detectPlatformAddresses,
    geocodeFromBundle: async (text) => (await loadGeocoder()).geocode(text),
    loadMapResources: cacheUntilRejected(async () =>
      (await import('./load-map-resources')).loadMapResources(),
    ),
    openLink,
    openInMaps,
  };
}
