import { calculateMinutesBetween } from '../time/time';
import type { Leg, StreetLeg, TransitLeg, WalkingSpeed } from '../types';
import {
  calculateLegMinutes,
  getLegArrivalTime,
  getLegDepartureTime,
  isStreetLeg,
  isTransitLeg,
} from './leg';
import { WALKING_METERS_PER_SECOND } from './travelOptions';

const MIN_SAFE_SPARE_MINUTES = 2;

/**
 * "tight": real-time data has cut the spare time below MIN_SAFE_SPARE_MINUTES.
 * "fastWalk": the distance needs more than the traveller's walking speed.
 */
type TransferRisk = 'safe' | 'tight' | 'fastWalk' | 'missed';

export interface Transfer {
  /** The minutes between the two vehicles, by expected times. */
  totalMinutes: number;
  walkMinutes: number;
  walkMeters: number;
  /** The minutes between the end of the walk and the departure. */
  spareMinutes: number;
  risk: TransferRisk;
}

/** Returns the index of the last vehicle before `legIndex`, or -1. */
export function findPreviousVehicleIndex(
  legs: Leg[],
  legIndex: number,
): number {
  let index = legIndex - 1;
  while (index >= 0 && isStreetLeg(legs[index])) {
    index -= 1;
  }
  return index;
}

/** Returns the street legs that lead to `legs[legIndex]`. */
function getApproachLegs(legs: Leg[], legIndex: number): StreetLeg[] {
  return legs
    .slice(findPreviousVehicleIndex(legs, legIndex) + 1, legIndex)
    .filter(isStreetLeg);
}

function getTransferRisk(
  { totalMinutes, walkMeters, spareMinutes }: Omit<Transfer, 'risk'>,
  plannedSpareMinutes: number,
  walkingSpeed: WalkingSpeed,
): TransferRisk {
  if (spareMinutes < 0) {
    return 'missed';
  }
  if (spareMinutes < Math.min(MIN_SAFE_SPARE_MINUTES, plannedSpareMinutes)) {
    return 'tight';
  }
  const maxMeters = totalMinutes * 60 * WALKING_METERS_PER_SECOND[walkingSpeed];
  return walkMeters > maxMeters ? 'fastWalk' : 'safe';
}

function isTransferPending(previousLeg: TransitLeg, leg: TransitLeg): boolean {
  return ![
    previousLeg.cancelled,
    previousLeg.isToSkipped,
    leg.cancelled,
    leg.isFromSkipped,
    leg.isStaySeated,
    leg.caughtAt,
  ].some(Boolean);
}

/**
 * Returns the transfer onto `legs[legIndex]`. There is none when either vehicle
 * does not call there, or when the traveller has confirmed it.
 */
export function getTransfer(
  legs: Leg[],
  legIndex: number,
  walkingSpeed: WalkingSpeed = 'normal',
): Transfer | null {
  const leg: Leg | undefined = legs[legIndex];
  const previousLeg: Leg | undefined =
    legs[findPreviousVehicleIndex(legs, legIndex)];
  if (
    !(leg && isTransitLeg(leg) && previousLeg && isTransitLeg(previousLeg)) ||
    !isTransferPending(previousLeg, leg)
  ) {
    return null;
  }
  const walks = getApproachLegs(legs, legIndex);
  const lastLeg = legs[legIndex - 1];
  const departureTime = getLegDepartureTime(leg);
  const transfer = {
    totalMinutes: calculateMinutesBetween(
      getLegArrivalTime(previousLeg),
      departureTime,
    ),
    walkMinutes: walks.reduce(
      (sum, walk) => sum + calculateLegMinutes(walk),
      0,
    ),
    walkMeters: walks.reduce((sum, walk) => sum + (walk.walkMeters ?? 0), 0),
    spareMinutes: calculateMinutesBetween(
      getLegArrivalTime(lastLeg),
      departureTime,
    ),
  };
  const plannedSpareMinutes = calculateMinutesBetween(
    Date.parse(lastLeg.arrPlanned),
    Date.parse(leg.depPlanned),
  );
  return {
    ...transfer,
    risk: getTransferRisk(transfer, plannedSpareMinutes, walkingSpeed),
  };
}
