import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../journeys/leg';
import { normalizeText } from '../search/text';
import { HOUR_MS } from '../time/time';
import type { Disruption, Favourite, Journey, TransitLeg } from '../types';

/** A listed disruption is assumed to last this long, whatever its estimated end. */
const MIN_REMAINING_DISRUPTION_MS = 3 * HOUR_MS;

export type DisruptionRelevance =
  { reason: 'journey' } | { reason: 'favourite'; stationName: string };

export interface TravellerInterests {
  favourites: Favourite[];
  savedJourneys: Journey[];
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

function overlapsPeriod(
  disruption: Disruption,
  leg: TransitLeg,
  now: number,
): boolean {
  const startTime =
    disruption.start === null ? now : Date.parse(disruption.start);
  return (
    getLegArrivalTime(leg) >= Math.max(startTime, now) &&
    getLegDepartureTime(leg) <= getAssumedEndTime(disruption, now)
  );
}

/** Maps each normalized station name to the train legs that call there. */
function indexTrainLegs(journeys: Journey[]): Map<string, TransitLeg[]> {
  const trainLegs = journeys
    .flatMap(journey => journey.legs.filter(isTransitLeg))
    .filter(leg => leg.mode === 'train');
  const legsByStation = new Map<string, TransitLeg[]>();
  for (const leg of trainLegs) {
    const names = [
      leg.fromName,
      ...leg.stops.map(stop => stop.name),
      leg.toName,
    ];
    for (const name of names.map(normalizeText)) {
      legsByStation.set(name, [...(legsByStation.get(name) ?? []), leg]);
    }
  }
  return legsByStation;
}

/** Returns the disruptions in whose period a remaining train calls at a named station. */
export function filterJourneyDisruptions(
  disruptions: Disruption[],
  journeys: Journey[],
  now: number,
): Disruption[] {
  const legsByStation = indexTrainLegs(journeys);
  return disruptions.filter(disruption =>
    disruption.stationNames.some(name =>
      legsByStation
        .get(normalizeText(name))
        ?.some(leg => overlapsPeriod(disruption, leg, now)),
    ),
  );
}

export function findFavouriteRelevance(
  disruption: Disruption,
  favourites: Favourite[],
): DisruptionRelevance | null {
  const affectedNames = new Set(disruption.stationNames.map(normalizeText));
  const favourite = favourites.find(
    ({ modes, stopName }) =>
      modes.includes('train') && affectedNames.has(normalizeText(stopName)),
  );
  return favourite
    ? { reason: 'favourite', stationName: favourite.stopName }
    : null;
}
