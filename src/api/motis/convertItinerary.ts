import { createJourney } from '../../domain/journeys/journey';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import type { Journey, Leg, StreetLeg } from '../../domain/types';
import type { PlanRequest } from '../../services/TravelProvider';
import {
  convertLegEnd,
  convertTransitLeg,
  getGeometry,
} from './convertTransitLeg';
import type { MotisItinerary, MotisWalkLeg } from './schemas';
import { formatStopName } from './stopNames';

// `cancelled` is not read: on a walk it only means that no street path was found.
function convertWalkLeg(leg: MotisWalkLeg): StreetLeg {
  return {
    mode: 'walk',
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
    streetNames: [],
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

/** Names each walk after its neighbours, which also replaces START and END. */
function connectWalks(legs: Leg[], { from, to, options }: PlanRequest): Leg[] {
  return legs.map((leg, index) => {
    if (leg.mode !== 'walk') {
      return leg;
    }
    const previousLeg: Leg | undefined = legs[index - 1];
    const nextLeg: Leg | undefined = legs[index + 1];
    const walk = {
      ...leg,
      fromName: previousLeg?.toName ?? from.label,
      toName: nextLeg?.fromName ?? to.label,
    };
    const isTransfer = [previousLeg, nextLeg].every(
      neighbour => neighbour && neighbour.mode !== 'walk',
    );
    return isTransfer
      ? removeExtraTransferTime(walk, options.extraTransferMinutes)
      : walk;
  });
}

export function convertItinerary(
  itinerary: MotisItinerary,
  request: PlanRequest,
  now: number,
): Journey {
  const itineraryId = itinerary.id || null;
  const refreshedAt = formatIsoTime(now);
  const legs = itinerary.legs.map(leg =>
    leg.mode === 'WALK'
      ? convertWalkLeg(leg)
      : { ...convertTransitLeg(leg), itineraryId, refreshedAt },
  );
  return createJourney({
    from: request.from,
    to: request.to,
    legs: connectWalks(legs, request),
    lastRefreshedAt: refreshedAt,
  });
}
