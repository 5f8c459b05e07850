import { getLegArrivalTime, getLegDepartureTime, isTransitLeg } from './leg';
import { normalizeText } from './text';
import { HOUR_MS } from './time';
import type { Disruption, Favourite, Journey, TransitLeg } from './types';

/** A listed disruption is assumed to last this long, whatever its estimated end. */
const MIN_REMAINING_DISRUPTION_MS = 3 * HOUR_MS;

export type DisruptionRelevance =
  { reason: 'journey' } | { reason: 'favourite'; stationName: string };

export interface TravellerInterests {
  favourites: Favourite[];
  savedJourneys: Journey[];
}

function findNamedStation(
  disruption: Disruption,
  stationNames: string[],
): string | undefined {
  const affectedNames = new Set(disruption.stationNames.map(normalizeText));
  return stationNames.find(name => affectedNames.has(normalizeText(name)));
}

function getAssumedEndTime({ type, end }: Disruption, now: number): number {
  if (type === 'works') {
    return end === null ? Infinity : Date.parse(end);
  }
  return Math.max(
    end === null ? now : Date.parse(end),
    now + MIN_REMAINING_DISRUPTION_MS,
  );
}

function affectsLeg(
  disruption: Disruption,
  leg: TransitLeg,
  now: number,
): boolean {
  const startTime =
    disruption.start === null ? now : Date.parse(disruption.start);
  const overlapsPeriod =
    getLegArrivalTime(leg) >= Math.max(startTime, now) &&
    getLegDepartureTime(leg) <= getAssumedEndTime(disruption, now);
  if (!overlapsPeriod) {
    return false;
  }
  const stationNames = [
    leg.fromName,
    ...leg.stops.map(stop => stop.name),
    leg.toName,
  ];
  return findNamedStation(disruption, stationNames) !== undefined;
}

/** Reports whether a train leg that has yet to end calls at a named station in the period. */
export function affectsJourney(
  disruption: Disruption,
  journey: Journey,
  now: number,
): boolean {
  return journey.legs
    .filter(isTransitLeg)
    .some(leg => leg.mode === 'train' && affectsLeg(disruption, leg, now));
}

export function findRelevance(
  disruption: Disruption,
  { favourites, savedJourneys }: TravellerInterests,
  now: number,
): DisruptionRelevance | null {
  if (savedJourneys.some(journey => affectsJourney(disruption, journey, now))) {
    return { reason: 'journey' };
  }
  const stationName = findNamedStation(
    disruption,
    favourites
      .filter(({ modes }) => modes.includes('train'))
      .map(({ stopName }) => stopName),
  );
  return stationName === undefined
    ? null
    : { reason: 'favourite', stationName };
}
