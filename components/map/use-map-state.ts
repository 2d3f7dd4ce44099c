import { useQuery } from '@tanstack/react-query';
import { type GeocodeResult, MAX_GEOCODE_TEXT_LENGTH } from '@tickover/geocoder';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useStores } from '@/hooks/use-stores';
import type { MapResources } from '@/services/map-services';

import type { MapView } from './map-view';

interface Renderer {
  MapView: typeof MapView;
  resources: MapResources;
}

export type MapContent =
  | { status: 'loading' | 'notFound' | 'offline' | 'failed' }
  | { status: 'ready'; location: GeocodeResult; renderer: Renderer };

interface MapState {
  content: MapContent;
  /** Known as soon as the address is found, even if the map cannot be drawn. */
  location: GeocodeResult | undefined;
  reportDrawError(): void;
  retryLoading(): void;
}

/** Finds `address` and loads the renderer in parallel. Retries when the connection returns. */
export function useMapState(address: string): MapState {
  const services = useServices();
  const { accountStore } = useStores();
  const [isConnected, setIsConnected] = useState(true);
  const [hasDrawError, setHasDrawError] = useState(false);

  async function findLocation(): Promise<GeocodeResult | null> {
    if (address.trim() === '' || address.length > MAX_GEOCODE_TEXT_LENGTH) return null;
    const { status, sync, geocodeAddress } = accountStore.getState();
    if (status !== 'web' || !sync.isConnected) return services.geocodeFromBundle(address);
    // The bundle holds the same index, so a server failure need not reach the user.
    return geocodeAddress(address).catch(() => services.geocodeFromBundle(address));
  }

  async function loadRenderer(): Promise<Renderer> {
    const [mapView, resources] = await Promise.all([importMapView(), services.loadMapResources()]);
    return { MapView: mapView.MapView, resources };
  }

  const locationQuery = useQuery({
    queryKey: ['geocode', address],
    queryFn: findLocation,
    staleTime: Infinity,
  });
  const rendererQuery = useQuery({
    queryKey: ['mapRenderer'],
    queryFn: loadRenderer,
    staleTime: Infinity,
  });

  function retryLoading(): void {
    setHasDrawError(false);
    if (locationQuery.isError) void locationQuery.refetch();
    if (rendererQuery.isError) void rendererQuery.refetch();
  }

  const handleConnectivity = useEffectEvent((isNowConnected: boolean) => {
    if (isNowConnected && !isConnected) retryLoading();
    setIsConnected(isNowConnected);
  });
  useEffect(
    () => services.connectivity.subscribe((isNowConnected) => handleConnectivity(isNowConnected)),
    [services],
  );

  function getContent(): MapContent {
    if (locationQuery.data === null) return { status: 'notFound' };
    if (locationQuery.isPending) return { status: 'loading' };
    if (locationQuery.isError || rendererQuery.isError || hasDrawError) {
      return { status: isConnected ? 'failed' : 'offline' };
    }
    if (rendererQuery.isPending) return { status: 'loading' };
    return { status: 'ready', location: locationQuery.data, renderer: rendererQuery.data };
  }

  return {
    content: getContent(),
    location: locationQuery.data ?? undefined,
    reportDrawError: () => setHasDrawError(true),
    retryLoading,
  };
}

// Outside the hook, because React Compiler skips a function that contains `import()`.
function importMapView(): Promise<{ MapView: typeof MapView }> {
  return import('./map-view');
}
