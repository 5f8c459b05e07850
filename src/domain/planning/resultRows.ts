import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
  hasVehicle,
  sortJourneys,
} from '../journeys/journey';
import { isJourneyFeasible } from '../journeys/journeyStatus';
import { getOvernightWaitMinutes, isNightGap } from '../journeys/night';
import { calculateMinutesBetween } from '../time/time';
import type { Journey, PlanTime } from '../types';
import { findFastestJourney, getAvailableJourneys } from './journeyList';
import { postponeStreetJourney } from './streetJourneys';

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
    const { legs } = journey;
    if (isJourneyFeasible(legs) && getOvernightWaitMinutes(legs) === 0) {
      previousFeasibleJourney = journey;
    }
  }
  return gaps;
}

/** Omits the journeys after the first night gap, so that none of them is marked as fastest. */
function selectJourneysBeforeGap(
  journeys: Journey[],
  gaps: NightGaps,
): Journey[] {
  const gapIndex = journeys.findIndex(
    (journey, index) => index > 0 && gaps.minutesByJourney.has(journey),
  );
  return gapIndex === -1 ? journeys : journeys.slice(0, gapIndex);
}

/** A walk or a ride for the whole way can start now, and is never the last journey. */
function selectJourneys(
  journeys: Journey[],
  { time, isLastJourney }: PlanTime,
  now: number,
): Journey[] {
  if (time === null) {
    return journeys.map(journey => postponeStreetJourney(journey, now));
  }
  return isLastJourney && journeys.some(hasVehicle)
    ? journeys.filter(hasVehicle)
    : journeys;
}

export function buildResultRows(
  liveJourneys: Journey[],
  planTime: PlanTime,
  now: number,
): ResultRow[] {
  const { time, arriveBy, isLastJourney } = planTime;
  const journeys = sortJourneys(selectJourneys(liveJourneys, planTime, now));
  const getLateMinutes = (journey: Journey): number =>
    arriveBy
      ? Math.max(
          0,
          calculateMinutesBetween(time ?? now, getJourneyArrivalTime(journey)),
        )
      : 0;
  const inTimeJourneys = journeys.filter(
    journey => getLateMinutes(journey) === 0,
  );
  const nextJourney = getAvailableJourneys(journeys, now).find(hasVehicle);
  const latestJourney = getAvailableJourneys(inTimeJourneys, now).at(-1);
  const gaps = findNightGaps(journeys, arriveBy ? null : (time ?? now));
  const fastestJourney = findFastestJourney(
    selectJourneysBeforeGap(getAvailableJourneys(inTimeJourneys, now), gaps),
    now,
  );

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
