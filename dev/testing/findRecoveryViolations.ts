import { getJourneyProgress } from '../../src/domain/guidance/journeyProgress';
import { isJourneyFeasible } from '../../src/domain/journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../../src/domain/journeys/leg';
import { isSamePosition } from '../../src/domain/places/geometry';
import type { Journey, Leg } from '../../src/domain/types';

function isSameStart(first: Leg, second: Leg | undefined): boolean {
  return (
    first.mode === second?.mode &&
    isSamePosition(first.from, second.from) &&
    getLegDepartureTime(first) === getLegDepartureTime(second)
  );
}

/** Names each property that `replacement`, chosen at `now` instead of `journey`, lacks. */
export function findRecoveryViolations(
  journey: Journey,
  replacement: Journey,
  now: number,
): string[] {
  const { legs } = replacement;
  const lastLeg = legs[legs.length - 1];
  const originalLastLeg = journey.legs[journey.legs.length - 1];
  const { legIndex, isOnBoard } = getJourneyProgress(journey, now);
  const countBikeLegs = (entry: Journey): number =>
    entry.legs.filter(leg => leg.mode === 'bike').length;
  const properties = {
    'keeps its ends':
      replacement.from === journey.from && replacement.to === journey.to,
    'starts where the journey did': isSamePosition(
      legs[0].from,
      journey.legs[0].from,
    ),
    'is continuous in location': legs
      .slice(1)
      .every((leg, index) => isSamePosition(legs[index].to, leg.from)),
    'is continuous in time': legs
      .slice(1)
      .every(
        (leg, index) =>
          getLegArrivalTime(legs[index]) <= getLegDepartureTime(leg),
      ),
    'is feasible': isJourneyFeasible(legs),
    'adds no leg in the past': legs.every(
      (leg, index) =>
        getLegDepartureTime(leg) >= now ||
        isSameStart(leg, journey.legs[index]),
    ),
    'keeps the vehicles that were boarded': journey.legs
      .slice(0, isOnBoard ? legIndex + 1 : legIndex)
      .every(
        (leg, index) => !isTransitLeg(leg) || isSameStart(leg, legs[index]),
      ),
    'adds no bike': countBikeLegs(replacement) <= countBikeLegs(journey),
    'returns to a parked bike':
      originalLastLeg.mode !== 'bike' ||
      (lastLeg.mode === 'bike' &&
        isSamePosition(lastLeg.from, originalLastLeg.from)),
  };
  return Object.entries(properties).flatMap(([name, isSatisfied]) =>
    isSatisfied ? [] : name,
  );
}
