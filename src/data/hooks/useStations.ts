import { useEffect } from 'react';
import type { Station } from '../../domain/types';
import { fetchResponse } from '../providerQuery';
import { createStationsQuery, STATIONS_GROUP } from '../search/searchQuery';
import { useDataLayer } from './DataLayerContext';
import { useProviderQueries } from './useProviderQuery';

interface StationsState {
  stations: Station[] | undefined;
  isLoading: boolean;
}

export function useStations(): StationsState {
  const [{ value, dataState }] = useProviderQueries([
    createStationsQuery(useDataLayer()),
  ]);
  return { stations: value, isLoading: dataState.status === 'loading' };
}

/** Loads the stations when storage has none, so that even the first search works offline. */
export function useStationPrefetch(): void {
  const dataLayer = useDataLayer();
  useEffect(() => {
    async function prefetchStations(): Promise<void> {
      await dataLayer.hydration;
      if (dataLayer.responseCache.listKeys(STATIONS_GROUP).length === 0) {
        await fetchResponse(dataLayer, createStationsQuery(dataLayer));
      }
    }
    // After an error, the next search repeats the request.
    prefetchStations().catch(() => {});
  }, [dataLayer]);
}
