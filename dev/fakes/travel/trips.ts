import { ProviderError } from '../../../src/services/ProviderError';
import type { Trip, TripStop } from '../../../src/domain/types';
import { getDestination, getLine } from './routes';
import {
  findRunByTripId,
  formatMinute,
  formatTripId,
  getEffectiveMinute,
  isCancelled,
  type Run,
} from './runs';

function formatExpectedTime(run: Run, offset: number): string | null {
  return run.deviation && formatMinute(getEffectiveMinute(run, offset));
}

export function createTripStop(run: Run, stopIndex: number): TripStop {
  const { stop, arrivalOffset, departureOffset, platform } =
    run.route.stopTimes[stopIndex];
  return {
    name: stop.name,
    stopId: stop.id,
    coordinates: { lat: stop.lat, lon: stop.lon },
    time: formatMinute(run.minute + arrivalOffset),
    expectedTime: formatExpectedTime(run, arrivalOffset),
    departureTime: formatMinute(run.minute + departureOffset),
    expectedDepartureTime: formatExpectedTime(run, departureOffset),
    platform: run.deviation?.platformsByStopId?.[stop.id] ?? platform,
    plannedPlatform: platform,
    cancelled: isCancelled(run),
    canBoard: true,
    canAlight: true,
  };
}

export function createTrip(run: Run): Trip {
  const { route } = run;
  const { operator, notice } = route.definition;
  return {
    ...getLine(route),
    id: formatTripId(run),
    destination: getDestination(route),
    operator,
    stops: route.stopTimes.map((_, index) => createTripStop(run, index)),
    continuation: null,
    geometry: null,
    cancelled: isCancelled(run),
    realtime: run.deviation !== null,
    notices: notice ? [notice] : [],
  };
}

export function getTrip(tripId: string, now: number): Trip {
  const run = findRunByTripId(tripId, now);
  if (!run) {
    throw new ProviderError('notFound', `No sample trip has id "${tripId}"`);
  }
  return createTrip(run);
}
