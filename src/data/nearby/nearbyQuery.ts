import { z } from 'zod/v3';
import { collectFulfilledValues } from '../../domain/collectFulfilledValues';
import { splitDeparturesByStop } from '../../domain/nearby/areaDepartures';
import {
  NEARBY_REQUEST_RADIUS_METERS,
  roundPosition,
} from '../../domain/nearby/nearbyStops';
import { restoreNotices } from '../../domain/nearby/restoreNotices';
import { HOUR_MS } from '../../domain/time/time';
import type { Coordinates, Stop } from '../../domain/types';
import type {
  AreaDepartures,
  AreaRequest,
} from '../../services/TravelProvider';
import { stopSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import {
  fetchResponse,
  getCachedResponse,
  LIVE_REFRESH_INTERVAL_MS,
  type ProviderQuery,
} from '../providerQuery';
import {
  createAreaRequest,
  isLaterPageDue,
  listLivePages,
  summarizePage,
  type PageName,
  type PageSummaries,
} from './areaRequests';

const STOPS_GROUP = 'nearbyStops';
const DEPARTURES_GROUP = 'nearbyDepartures';
export const NEARBY_GROUPS = [STOPS_GROUP, DEPARTURES_GROUP];

const stopsSchema = z.array(stopSchema);

export function createNearbyStopsQuery(
  { services }: DataLayer,
  position: Coordinates,
): ProviderQuery<Stop[]> {
  const center = roundPosition(position);
  return {
    key: [STOPS_GROUP, center],
    loadValue: () =>
      services.travelProvider.getNearbyStops(
        center,
        NEARBY_REQUEST_RADIUS_METERS,
      ),
    refreshIntervalMs: HOUR_MS,
    cachePolicy: { schema: stopsSchema, maxCount: 1 },
  };
}

/** Returns the stops of the latest response, whatever its position. */
export function getLatestNearbyStops({ responseCache }: DataLayer): Stop[] {
  return responseCache
    .listKeys(STOPS_GROUP)
    .flatMap(key => responseCache.readResponse(key, stopsSchema)?.value ?? []);
}

/** Adds the rows of `request` to each stop's own set. The stops load beside them, not before. */
async function requestAreaRows(
  dataLayer: DataLayer,
  request: AreaRequest,
  position: Coordinates,
  signal: AbortSignal | undefined,
): Promise<AreaDepartures> {
  const { boardStore, services } = dataLayer;
  const stopsQuery = createNearbyStopsQuery(dataLayer, position);
  const addResponses = boardStore.startAreaRequest();
  const [area, { value: stops }] = await Promise.all([
    services.travelProvider.getAreaDepartures(request, signal),
    getCachedResponse(dataLayer, stopsQuery) ??
      fetchResponse(dataLayer, stopsQuery),
  ]);
  const responses = splitDeparturesByStop(area.departures, stops, request).map(
    ({ stop, departures, isPartial }) => ({
      ...restoreNotices(
        departures,
        boardStore.getResponses({ stop, direction: 'departures' }),
        request.startTime,
      ),
      stop,
      isPartial,
      mode: null,
      startTime: request.startTime,
      endTime: area.endTime,
    }),
  );
  addResponses(responses, stops);
  return area;
}

/** The rows go to the board store. The query fails only when every request of a poll does. */
export function createNearbyDeparturesQuery(
  dataLayer: DataLayer,
  position: Coordinates,
): ProviderQuery<PageSummaries> {
  const { clock } = dataLayer.services;
  return {
    key: [DEPARTURES_GROUP, roundPosition(position)],
    async loadValue({ previousValue, signal }) {
      const summaries = { ...previousValue };
      async function requestPage(name: PageName): Promise<void> {
        const area = await requestAreaRows(
          dataLayer,
          createAreaRequest(name, summaries, position, clock.getCurrentTime()),
          position,
          signal,
        );
        summaries[name] = summarizePage(area, clock.getCurrentTime());
      }

      await collectFulfilledValues(
        listLivePages(summaries, clock.getCurrentTime()).map(requestPage),
      );
      if (isLaterPageDue(summaries, clock.getCurrentTime())) {
        await Promise.allSettled([requestPage('later')]);
      }
      return summaries;
    },
    refreshIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    isPolled: true,
    isAbortable: true,
  };
}
