import type { TripStop } from '../../domain/types';
import { parseCoordinates } from '../http/parseCoordinates';
import type { MotisCall, MotisPlace } from './schemas';
import { extractPlatform, formatStopName } from './stopNames';

const SCHEDULE_ONLY_REASONS = ['NO_RT_DATA', 'INCONSISTENT_RT'];

/** Prefers the parent's id, which is the same for all platforms of a stop. */
export function getStopId(place: MotisPlace): string | null {
  return place.parentId || place.stopId || null;
}

export function getPlatforms({
  name,
  track,
  scheduledTrack,
}: MotisCall): Pick<TripStop, 'platform' | 'plannedPlatform'> {
  return {
    platform: track || scheduledTrack || extractPlatform(name),
    plannedPlatform: scheduledTrack || null,
  };
}

/**
 * MOTIS repeats the planned time when it has no prediction. A trip can have
 * predictions for only some stops, so `timestampReason` overrides the leg's flag.
 */
export function getExpectedTime(
  time: string | undefined,
  timestampReason: string | undefined,
  isLegRealtime: boolean | undefined,
): string | null {
  const isPredicted = timestampReason
    ? !SCHEDULE_ONLY_REASONS.includes(timestampReason)
    : isLegRealtime;
  return isPredicted && time ? time : null;
}

/** Omits the calls that have no planned time. */
export function convertCalls(
  calls: MotisCall[],
  localTown: string,
  isLegRealtime: boolean | undefined,
): TripStop[] {
  return calls.flatMap(call => {
    const { scheduledArrival, scheduledDeparture } = call;
    const time = scheduledArrival ?? scheduledDeparture;
    if (time === undefined) {
      return [];
    }
    const arrival = getExpectedTime(
      call.arrival,
      call.arrivalTimestampReason,
      isLegRealtime,
    );
    const departure = getExpectedTime(
      call.departure,
      call.departureTimestampReason,
      isLegRealtime,
    );
    return {
      name: formatStopName(call.name, localTown),
      stopId: getStopId(call),
      coordinates: parseCoordinates(call),
      time,
      expectedTime: scheduledArrival ? arrival : departure,
      departureTime: scheduledDeparture ?? time,
      expectedDepartureTime: scheduledDeparture ? departure : arrival,
      ...getPlatforms(call),
      cancelled: call.cancelled ?? false,
      canBoard: call.pickupType !== 'NOT_ALLOWED',
      canAlight: call.dropoffType !== 'NOT_ALLOWED',
    };
  });
}
