import {
  DEFAULT_PARKING_MINUTES,
  hasBike,
  STATION_PARKING_MINUTES,
} from '../../domain/journeys/bike';
import { WALKING_METERS_PER_SECOND } from '../../domain/journeys/travelOptions';
import { JOURNEY_PAGE_SIZE } from '../../domain/limits';
import { MAX_STREET_JOURNEY_MINUTES } from '../../domain/planning/streetJourneys';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import {
  MODES,
  type Location,
  type StreetMode,
  type StreetModes,
  type TravelOptions,
} from '../../domain/types';
import type { PlanRequest } from '../../services/TravelProvider';
import type { QueryParameters } from '../http/buildUrl';
import { formatCoordinates } from './createMotisClient';
import { getMotisModes } from './modes';

/** The server's default of 15 minutes reaches no stop from many rural addresses. */
const MAX_ACCESS_SECONDS = 30 * 60;
/** `pedestrianSpeed` does not apply to transfers. */
const SLOW_TRANSFER_TIME_FACTOR = 1.5;

/** A refresh must repeat these parameters to reconstruct the same legs. */
export function buildItineraryParameters({
  from,
  to,
}: StreetModes): QueryParameters {
  return {
    joinInterlinedLegs: false,
    preTransitModes: from === 'bike' ? 'BIKE' : undefined,
    postTransitModes: to === 'bike' ? 'BIKE' : undefined,
    maxPreTransitTime: MAX_ACCESS_SECONDS,
    maxPostTransitTime: MAX_ACCESS_SECONDS,
  };
}

function buildOptionParameters(options: TravelOptions): QueryParameters {
  const { excludedModes, walkingSpeed } = options;
  const modes = MODES.filter(mode => !excludedModes.includes(mode));
  return {
    transitModes:
      modes.length < MODES.length ? modes.flatMap(getMotisModes) : undefined,
    additionalTransferTime: options.extraTransferMinutes || undefined,
    maxTransfers: options.isDirectOnly ? 0 : undefined,
    pedestrianSpeed:
      walkingSpeed === 'normal'
        ? undefined
        : WALKING_METERS_PER_SECOND[walkingSpeed],
    transferTimeFactor:
      walkingSpeed === 'slow' ? SLOW_TRANSFER_TIME_FACTOR : undefined,
  };
}

/** The street modes of MOTIS apply only to coordinates. */
function formatEnd(end: Location, mode: StreetMode): string {
  return (mode === 'walk' && end.stopId) || formatCoordinates(end);
}

/**
 * MOTIS knows no parking time, so the requested time allows for it. A timetable
 * allows for the shortest, which skips nothing; a single answer for the longest.
 */
function getRequestTime(request: PlanRequest): number {
  const { dateTime, arriveBy, streetModes, isEarliestOnly } = request;
  const time = Date.parse(dateTime);
  if (streetModes[arriveBy ? 'to' : 'from'] !== 'bike') {
    return time;
  }
  const parkingMs =
    (isEarliestOnly ? STATION_PARKING_MINUTES : DEFAULT_PARKING_MINUTES) *
    MINUTE_MS;
  return arriveBy ? time - parkingMs : time + parkingMs;
}

export function buildPlanParameters(request: PlanRequest): QueryParameters {
  const { from, to, arriveBy, options, via, streetModes } = request;
  return {
    fromPlace: formatEnd(from, streetModes.from),
    toPlace: formatEnd(to, streetModes.to),
    via: via?.id,
    time: formatIsoTime(getRequestTime(request)),
    arriveBy,
    directModes: hasBike(streetModes) ? ['WALK', 'BIKE'] : undefined,
    maxDirectTime: MAX_STREET_JOURNEY_MINUTES * 60,
    ...(request.isEarliestOnly
      ? { timetableView: false, detailedLegs: false }
      : { numItineraries: JOURNEY_PAGE_SIZE }),
    ...buildOptionParameters(options),
    ...buildItineraryParameters(streetModes),
  };
}
