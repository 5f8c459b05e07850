import {
  findBlockingStatus,
  findCaughtLegIndex,
} from '../journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
} from '../journeys/leg';
import { getExpiryTime } from '../time/time';
import type { Journey } from '../types';

/** The current leg, derived from the expected times and `now`. */
export interface JourneyProgress {
  /** The leg in progress, or the one that the traveller waits for. */
  legIndex: number;
  isOnBoard: boolean;
}

/** Progress starts at a confirmed boarding, and stops at a blocked leg. */
export function getJourneyProgress(
  { legs }: Journey,
  now: number,
): JourneyProgress {
  const caughtLegIndex = findCaughtLegIndex(legs);
  const status = findBlockingStatus(legs);
  const maxLegIndex = status?.legIndex ?? legs.length - 1;
  const legIndex = legs.findIndex(
    (leg, index) =>
      index === maxLegIndex ||
      (index >= caughtLegIndex && now < getExpiryTime(getLegArrivalTime(leg))),
  );
  const leg = legs[legIndex];
  const isBoardingBlocked =
    status?.legIndex === legIndex && status.kind !== 'alightingSkipped';
  if (isStreetLeg(leg) || isBoardingBlocked) {
    return { legIndex, isOnBoard: false };
  }
  const hasDeparted = now >= getExpiryTime(getLegDepartureTime(leg));
  return {
    legIndex,
    isOnBoard: hasDeparted || leg.isStaySeated || legIndex === caughtLegIndex,
  };
}
