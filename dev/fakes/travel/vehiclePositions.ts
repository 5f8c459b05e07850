import { getRhumbLineBearing } from 'geolib';
import {
  formatIsoTime,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/domain/time/time';
import type { Mode, VehiclePosition } from '../../../src/domain/types';
import {
  findRunByTripId,
  getEffectiveMinute,
  isCancelled,
  type Run,
} from './runs';

const UNTRACKED_MODES: Mode[] = ['metro', 'ferry'];
const STALE_LINE_ID = 'tram-2';
const STALE_POSITION_AGE_MS = 70 * SECOND_MS;
const FRESH_POSITION_AGE_MS = 5 * SECOND_MS;

function isTracked(run: Run): boolean {
  return (
    run.deviation !== null &&
    !isCancelled(run) &&
    !UNTRACKED_MODES.includes(run.route.definition.mode)
  );
}

/** A vehicle waits at its first stop, and has no position after its last. */
export function getVehiclePositions(
  tripId: string,
  now: number,
): VehiclePosition[] {
  const run = findRunByTripId(tripId, now);
  if (!run || !isTracked(run)) {
    return [];
  }
  const { definition, stopTimes } = run.route;
  const ageMs =
    definition.id === STALE_LINE_ID
      ? STALE_POSITION_AGE_MS
      : FRESH_POSITION_AGE_MS;
  const time = now - ageMs;
  const offset = time / MINUTE_MS - getEffectiveMinute(run, 0);
  const nextIndex = stopTimes.findIndex(
    ({ arrivalOffset }, index) => index > 0 && arrivalOffset >= offset,
  );
  if (nextIndex === -1) {
    return [];
  }
  const { stop: from, departureOffset } = stopTimes[nextIndex - 1];
  const { stop: to, arrivalOffset } = stopTimes[nextIndex];
  const progress =
    Math.max(0, offset - departureOffset) / (arrivalOffset - departureOffset);
  return [
    {
      tripId,
      lat: from.lat + (to.lat - from.lat) * progress,
      lon: from.lon + (to.lon - from.lon) * progress,
      bearing: Math.round(getRhumbLineBearing(from, to)),
      timestamp: formatIsoTime(time),
    },
  ];
}
