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

function classifyBadRequest(
  endpoint: MotisEndpoint,
  body: string,
): ProviderErrorKind {
  if (body.includes('outside of loaded timetable')) {
    return 'outsideTimetable';
  }
  // This endpoint returns status 400 for an unknown id; the others return 404.
  return endpoint === 'stop' ? 'notFound' : 'rejected';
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
        classifyBadRequest: body => classifyBadRequest(endpoint, body),
      }),
  };
}
