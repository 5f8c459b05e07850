import { groupItems } from '../../domain/collections';
import { addParkingTime } from '../../domain/journeys/bike';
import { createJourney } from '../../domain/journeys/journey';
import { isTransitLeg } from '../../domain/journeys/leg';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import type { Journey, Leg, StreetLeg } from '../../domain/types';
import type { PlanRequest } from '../../services/TravelProvider';
import {
  convertLegEnd,
  convertTransitLeg,
  getGeometry,
} from './convertTransitLeg';
import type { MotisItinerary, MotisStreetLeg } from './schemas';
import { formatStopName } from './stopNames';

/** A route only crosses a street that it follows for less than this. */
const MIN_STREET_METERS = 25;

function listStreetNames({ steps }: MotisStreetLeg): string[] {
  const namedSteps = steps.filter(step => step.streetName !== '');
  return groupItems(namedSteps, step => step.streetName)
    .filter(
      group =>
        group.reduce((total, step) => total + step.distance, 0) >=
        MIN_STREET_METERS,
    )
    .map(([step]) => step.streetName);
}

// `cancelled` is not read: here it only means that no street path was found.
function convertStreetLeg(leg: MotisStreetLeg): StreetLeg {
  return {
    mode: leg.mode === 'BIKE' ? 'bike' : 'walk',
    fromName: formatStopName(leg.from.name, ''),
    toName: formatStopName(leg.to.name, ''),
    from: convertLegEnd(leg.from),
    to: convertLegEnd(leg.to),
    depPlanned: leg.startTime,
    depExpected: null,
    arrPlanned: leg.endTime,
    arrExpected: null,
    geometry: getGeometry(leg),
    walkMeters: leg.distance ? Math.round(leg.distance) : null,
    parkingMinutes: 0,
    streetNames: listStreetNames(leg),
  };
}

/** MOTIS includes `additionalTransferTime` in the duration of a transfer walk. */
function removeExtraTransferTime(
  walk: StreetLeg,
  extraMinutes: number,
): StreetLeg {
  const arrivalTime = Math.max(
    Date.parse(walk.depPlanned),
    Date.parse(walk.arrPlanned) - extraMinutes * MINUTE_MS,
  );
  return { ...walk, arrPlanned: formatIsoTime(arrivalTime) };
}

/** Names each street leg after its neighbours, which also replaces START and END. */
function connectStreetLegs(
  legs: Leg[],
  { from, to, options }: PlanRequest,
): Leg[] {
  return legs.map((leg, index) => {
    if (isTransitLeg(leg)) {
      return leg;
    }
    const previousLeg: Leg | undefined = legs[index - 1];
    const nextLeg: Leg | undefined = legs[index + 1];
    const namedLeg = {
      ...leg,
      fromName: previousLeg?.toName ?? from.label,
      toName: nextLeg?.fromName ?? to.label,
    };
    const isTransfer = [previousLeg, nextLeg].every(
      neighbour => neighbour && isTransitLeg(neighbour),
    );
    return isTransfer
      ? removeExtraTransferTime(namedLeg, options.extraTransferMinutes)
      : namedLeg;
  });
}

/** A stop end is requested by its coordinates, so MOTIS also cycles to its own platform. */
function isRideWithinStop(
  leg: Leg,
  legs: Leg[],
  { from, to }: PlanRequest,
): boolean {
  const [stopId, endStopId] =
    leg === legs[0]
      ? [leg.to.stopId, from.stopId]
      : [leg.from.stopId, to.stopId];
  return (
    leg.mode === 'bike' &&
    legs.length > 1 &&
    stopId !== null &&
    stopId === endStopId
  );
}

export function convertItinerary(
  itinerary: MotisItinerary,
  request: PlanRequest,
  now: number,
): Journey {
  const itineraryId = itinerary.id || null;
  const refreshedAt = formatIsoTime(now);
  const legs = itinerary.legs.map((leg, index) =>
    'tripId' in leg
      ? {
          ...convertTransitLeg(leg, itinerary.legs[index + 1]),
          itineraryId,
          refreshedAt,
        }
      : convertStreetLeg(leg),
  );
  return createJourney({
    from: request.from,
    to: request.to,
    legs: addParkingTime(
      connectStreetLegs(
        legs.filter(leg => !isRideWithinStop(leg, legs, request)),
        request,
      ),
    ),
    lastRefreshedAt: refreshedAt,
  });
}
