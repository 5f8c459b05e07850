import { calculateMinutesBetween } from '../time/time';
import type { Journey, PlanTime } from '../types';
import { getJourneyArrivalTime, getJourneyDepartureTime } from './journey';
import { findFastestJourney, getAvailableJourneys } from './journeyList';
import { isJourneyFeasible } from './journeyStatus';
import { isNightGap } from './night';
import {
  postponeStreetJourney,
  hasVehicle,
  sortJourneys,
} from './sensibleJourneys';

export interface ResultRow {
  journey: Journey;
  /** The length of the night's gap in service before `journey`; 0 without one. */
  nightGapMinutes: number;
  isLastOfNight: boolean;
  /** The minutes after the requested arrival; 0 when in time. */
  lateMinutes: number;
  /** The latest departure that arrives by the requested time. */
  isLatestInTime: boolean;
  isNext: boolean;
  isFastest: boolean;
}

interface NightGaps {
  minutesByJourney: Map<Journey, number>;
  lastJourneys: Set<Journey | undefined>;
}

/** With `startTime`, a gap can also precede the first journey. */
function findNightGaps(
  journeys: Journey[],
  startTime: number | null,
): NightGaps {
  const gaps: NightGaps = {
    minutesByJourney: new Map(),
    lastJourneys: new Set(),
  };
  let previousTime = startTime;
  let previousFeasibleJourney: Journey | undefined;
  for (const journey of journeys.filter(hasVehicle)) {
    const time = getJourneyDepartureTime(journey);
    if (previousTime !== null && isNightGap(previousTime, time)) {
      gaps.minutesByJourney.set(
        journey,
        calculateMinutesBetween(previousTime, time),
      );
      gaps.lastJourneys.add(previousFeasibleJourney);
    }
    previousTime = time;
    if (isJourneyFeasible(journey.legs)) {
      previousFeasibleJourney = journey;
    }
  }
  return gaps;
}

export function buildResultRows(
  liveJourneys: Journey[],
  { time, arriveBy, isLastJourney }: PlanTime,
  now: number,
): ResultRow[] {
  const journeys = sortJourneys(
    time === null
      ? liveJourneys.map(journey => postponeStreetJourney(journey, now))
      : liveJourneys,
  );
  const getLateMinutes = (journey: Journey): number =>
    arriveBy
      ? Math.max(
          0,
          calculateMinutesBetween(time ?? now, getJourneyArrivalTime(journey)),
        )
      : 0;
  const punctualJourneys = journeys.filter(
    journey => getLateMinutes(journey) === 0,
  );
  const nextJourney = getAvailableJourneys(journeys, now).find(hasVehicle);
  const latestJourney = getAvailableJourneys(punctualJourneys, now).at(-1);
  const fastestJourney = findFastestJourney(punctualJourneys, now);
  const gaps = findNightGaps(journeys, arriveBy ? null : (time ?? now));

  return journeys.map(journey => ({
    journey,
    nightGapMinutes: gaps.minutesByJourney.get(journey) ?? 0,
    isLastOfNight: gaps.lastJourneys.has(journey),
    lateMinutes: isLastJourney ? 0 : getLateMinutes(journey),
    isLatestInTime: arriveBy && !isLastJourney && journey === latestJourney,
    isNext: journey === nextJourney,
    isFastest: journey === fastestJourney,
  }));
}

/** Returns the index of the row that answers the search best, to bring into view. */
export function findBestRowIndex(
  rows: ResultRow[],
  { arriveBy, isLastJourney }: PlanTime,
): number {
  if (!arriveBy) {
    return 0;
  }
  const bestRow =
    rows.find(row =>
      isLastJourney ? row.isLastOfNight : row.isLatestInTime,
    ) ?? rows.find(row => row.isNext);
  return bestRow ? rows.indexOf(bestRow) : rows.length - 1;
}
