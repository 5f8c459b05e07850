// A phone without an open app, whose HTTP adapter reads given response bodies.
import { createDisruptionSource } from '../../src/api/disruptions/createDisruptionSource';
import type { HttpClient } from '../../src/api/http/createHttpClient';
import { MOTIS_PATHS } from '../../src/api/motis/createMotisClient';
import { createMotisSource } from '../../src/api/motis/createMotisSource';
import { handleWatchRequest } from '../../src/companion';
import { PAYLOAD_VERSION } from '../../src/companion/types';
import { createDataLayer } from '../../src/data/createDataLayer';
import type { DataLayer } from '../../src/data/DataLayer';
import type { Services } from '../../src/services';
import { ProviderError } from '../../src/services/ProviderError';
import type { UserData } from '../../src/store';
import { createFakeAppStateMonitor } from '../fakes/createFakeAppStateMonitor';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createFakeSharedStore } from '../fakes/createFakeSharedStore';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFakeWatchChannel } from '../fakes/createFakeWatchChannel';
import { encodeUserData } from '../fakes/encodeUserData';

/** Keyed by "nearbyStops", "disruptions", "board/<stopId>" or "trip/<tripId>". Any other request fails. */
export type ResponseBodies = Record<string, string>;

export interface ClosedPhone {
  dataLayer: DataLayer;
  requestedUrls: string[];
  setEnvironment(now: number, responseBodies: ResponseBodies): void;
  /** Resolves with the JSON of the reply. */
  sendWatchRequest(request: object): Promise<string>;
  getSentStates(): string[];
}

function getResponseKey(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const keysByPath: Record<string, string> = {
    [MOTIS_PATHS.mapStops]: 'nearbyStops',
    [MOTIS_PATHS.stopTimes]: `board/${searchParams.get('stopId')}`,
    [MOTIS_PATHS.trip]: `trip/${searchParams.get('tripId')}`,
    '/v3': 'disruptions',
  };
  return keysByPath[pathname];
}

export function createClosedPhone(
  userData: Partial<UserData> = {},
): ClosedPhone {
  let environment = { now: 0, responseBodies: {} as ResponseBodies };
  const requestedUrls: string[] = [];
  const clock = { getCurrentTime: () => environment.now };
  const httpClient: HttpClient = {
    commonHeaders: { 'User-Agent': 'Zometeen' },
    getBytes: async () => new Uint8Array(),
    async getJson({ url }) {
      requestedUrls.push(url);
      const body = environment.responseBodies[getResponseKey(url)];
      if (body === undefined) {
        throw new ProviderError('server', `GET ${url} has no response body`);
      }
      return JSON.parse(body);
    },
  };
  const watchChannel = createFakeWatchChannel();
  // The other services need React Native, which the fixture generator cannot load.
  const services: Partial<Record<keyof Services, unknown>> = {
    clock,
    watchChannel,
    storage: createFakeStorage(encodeUserData(userData)),
    sharedStore: createFakeSharedStore(),
    appStateMonitor: createFakeAppStateMonitor(),
    networkMonitor: createFakeNetworkMonitor(true),
    travelProvider: {
      ...createMotisSource(httpClient, clock, 'https://motis.example'),
      ...createDisruptionSource(httpClient, clock, {
        url: 'https://disruptions.example/v3',
        apiKey: null,
      }),
    },
  };
  const dataLayer = createDataLayer(services as Services);

  return {
    dataLayer,
    requestedUrls,
    setEnvironment(now, responseBodies) {
      environment = { now, responseBodies };
    },
    sendWatchRequest: request =>
      handleWatchRequest(
        dataLayer,
        JSON.stringify({ version: PAYLOAD_VERSION, ...request }),
      ),
    getSentStates: watchChannel.getSentStates,
  };
}
