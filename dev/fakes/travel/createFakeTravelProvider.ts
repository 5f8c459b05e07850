import { ProviderError } from '../../../src/services/ProviderError';
import type { TravelProvider } from '../../../src/services/TravelProvider';
import type { Clock } from '../../../src/services/device';
import { getAreaDepartures, getBoard, getStopLines } from './boards';
import { getDisruptions } from './disruptions';
import { findNearbyStops, resolveStop } from './network';
import { refreshLegs } from './planner/legs';
import { EMPTY_JOURNEY_PAGE, planJourney } from './planner/planJourney';
import { findNearestAddress, searchLocations, STATIONS } from './search';
import { getTrip } from './trips';
import { getVehiclePositions } from './vehiclePositions';

export const SLOW_RESPONSE_DELAY_MS = 3000;

const ERROR_KINDS = {
  failing: 'server',
  timeout: 'timeout',
  offline: 'network',
} as const;

export type ResponseMode =
  'normal' | 'slow' | 'pending' | 'failing' | 'timeout' | 'offline' | 'empty';

export interface FakeTravelProvider extends TravelProvider {
  /**
   * Applies to subsequent calls. Only "slow" uses a timer, and "pending" never
   * settles. "empty" does not affect getTrip and getStopLines.
   */
  setResponseMode(mode: ResponseMode): void;
}

async function simulateTransport(mode: ResponseMode): Promise<void> {
  switch (mode) {
    case 'slow':
      return new Promise(resolve =>
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
      );
    case 'pending':
      return new Promise(() => {});
    case 'failing':
    case 'timeout':
    case 'offline':
      throw new ProviderError(
        ERROR_KINDS[mode],
        `The fake provider's response mode is "${mode}"`,
      );
  }
}

export function createFakeTravelProvider(clock: Clock): FakeTravelProvider {
  let responseMode: ResponseMode = 'normal';

  async function sendResponse<Result>(
    createResult: (now: number) => Result,
    createEmptyResult = createResult,
  ): Promise<Result> {
    const mode = responseMode;
    await simulateTransport(mode);
    const now = clock.getCurrentTime();
    return mode === 'empty' ? createEmptyResult(now) : createResult(now);
  }

  return {
    setResponseMode: mode => {
      responseMode = mode;
    },
    searchLocations: request =>
      sendResponse(
        () => searchLocations(request),
        () => [],
      ),
    getStations: () =>
      sendResponse(
        () => STATIONS,
        () => [],
      ),
    findNearestAddress: position =>
      sendResponse(
        () => findNearestAddress(position),
        () => null,
      ),
    getDepartures: request =>
      sendResponse(
        now => getBoard(request, now),
        () => ({
          stop: resolveStop(request.stop),
          departures: [],
          notices: [],
          endTime: null,
        }),
      ),
    getStopLines: stop => sendResponse(() => getStopLines(stop)),
    getAreaDepartures: request =>
      sendResponse(
        now => getAreaDepartures(request, now),
        () => ({ departures: [], endTime: null }),
      ),
    getNearbyStops: (position, radiusMeters) =>
      sendResponse(
        () => findNearbyStops(position, radiusMeters),
        () => [],
      ),
    planJourney: (request, cursor) =>
      sendResponse(
        now => planJourney(request, cursor, now),
        () => EMPTY_JOURNEY_PAGE,
      ),
    refreshJourney: journey =>
      sendResponse(
        now => refreshLegs(journey, now),
        () => [],
      ),
    getTrip: tripId => sendResponse(now => getTrip(tripId, now)),
    getVehiclePositions: tripId =>
      sendResponse(
        now => getVehiclePositions(tripId, now),
        () => [],
      ),
    getDisruptions: scope =>
      sendResponse(
        now => getDisruptions(scope, now),
        () => ({ disruptions: [], isComplete: true }),
      ),
    prepareBoardRequest: () => null,
    prepareNearbyStopsRequest: () => null,
    prepareDisruptionsRequest: () => null,
  };
}
