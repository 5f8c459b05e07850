import { getLegArrivalTime, getLegDepartureTime, isTransitLeg } from './leg';
import { calculateMinutesBetween } from '../time/time';
import type { Leg } from '../types';

const MIN_SAFE_SPARE_MINUTES = 2;

export type TransferRisk = 'safe' | 'tight' | 'missed';

export interface Transfer {
  /** The minutes between the two vehicles by expected times, less the walk. */
  spareMinutes: number;
  risk: TransferRisk;
}

function getTransferRisk(spareMinutes: number): TransferRisk {
  if (spareMinutes < 0) {
    return 'missed';
  }
  return spareMinutes < MIN_SAFE_SPARE_MINUTES ? 'tight' : 'safe';
}

/** Returns the transfer onto `legs[legIndex]`, or null when that leg follows none. */
export function getTransfer(legs: Leg[], legIndex: number): Transfer | null {
  const leg = legs.at(legIndex);
  if (
    leg === undefined ||
    !isTransitLeg(leg) ||
    leg.isStaySeated ||
    !legs.slice(0, legIndex).some(isTransitLeg)
  ) {
    return null;
  }
  // A transfer walk starts at the expected arrival of the previous vehicle.
  const spareMinutes = calculateMinutesBetween(
    getLegArrivalTime(legs[legIndex - 1]),
    getLegDepartureTime(leg),
  );
  return { spareMinutes, risk: getTransferRisk(spareMinutes) };
}
