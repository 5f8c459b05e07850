import type { Fallback, Journey } from '../types';
import { getTransitLegKey } from './journey';
import { isJourneyFeasible } from './journeyStatus';
import { getLegDepartureTime, isTransitLeg } from './leg';

/**
 * Returns the fallback for the boarding of `legs[legIndex]`. Null when it is unknown,
 * or when real-time data has blocked it or delayed the vehicle beyond it.
 */
export function getFallback(
  { legs, fallbacks }: Journey,
  legIndex: number,
): Fallback | null {
  const leg = legs[legIndex];
  const legKey = isTransitLeg(leg) && getTransitLegKey(leg);
  const fallback = fallbacks.find(entry => entry.legKey === legKey);
  if (!fallback) {
    return null;
  }
  const isUsable =
    fallback.legs.length > 0 &&
    getLegDepartureTime(fallback.legs[0]) > getLegDepartureTime(leg) &&
    isJourneyFeasible(fallback.legs);
  return isUsable || fallback.isLastConnection ? fallback : null;
}
