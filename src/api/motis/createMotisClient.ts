import type { Coordinates } from '../../domain/types';
import type { ProviderErrorKind } from '../../services/ProviderError';
import type { PreparedRequest } from '../../services/TravelProvider';
import { buildUrl, type QueryParameters } from '../http/buildUrl';
import type { HttpClient } from '../http/createHttpClient';

export const MOTIS_PATHS = {
  geocode: '/api/v1/geocode',
  reverseGeocode: '/api/v1/reverse-geocode',
  stopTimes: '/api/v6/stoptimes',
  stop: '/api/v6/stop',
  mapStops: '/api/v6/map/stops',
  plan: '/api/v6/plan',
  refreshItinerary: '/api/v6/refresh-itinerary',
  trip: '/api/v6/trip',
};

type MotisEndpoint = keyof typeof MOTIS_PATHS;

/** Sends the requests of one provider call, all with that call's signal. */
export interface MotisClient {
  getJson(
    endpoint: MotisEndpoint,
    parameters: QueryParameters,
  ): Promise<unknown>;
  prepareRequest(
    endpoint: MotisEndpoint,
    parameters: QueryParameters,
  ): PreparedRequest;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** The statuses with which an endpoint reports an unknown stop or trip id. */
const UNKNOWN_ID_STATUSES: Partial<Record<MotisEndpoint, number[]>> = {
  stopTimes: [404],
  stop: [400, 404],
  plan: [404],
  refreshItinerary: [404],
  trip: [404],
};

function classifyClientError(
  endpoint: MotisEndpoint,
  status: number,
  body: string,
): ProviderErrorKind {
  if (body.includes('outside of loaded timetable')) {
    return 'outsideTimetable';
  }
  // An HTML body is from a proxy and says nothing about the id.
  const isUnknownId =
    UNKNOWN_ID_STATUSES[endpoint]?.includes(status) && !/^\s*</.test(body);
  return isUnknownId ? 'notFound' : 'rejected';
}

export function createMotisClient(
  httpClient: HttpClient,
  baseUrl: string,
  signal?: AbortSignal,
): MotisClient {
  const prepareRequest: MotisClient['prepareRequest'] = (
    endpoint,
    parameters,
  ) => ({
    url: buildUrl(baseUrl, MOTIS_PATHS[endpoint], {
      ...parameters,
      language: 'nl',
    }),
    headers: httpClient.commonHeaders,
  });

  return {
    prepareRequest,
    getJson: (endpoint, parameters) =>
      httpClient.getJson({
        ...prepareRequest(endpoint, parameters),
        endpointName: MOTIS_PATHS[endpoint],
        signal,
        classifyClientError: (status, body) =>
          classifyClientError(endpoint, status, body),
      }),
  };
}
