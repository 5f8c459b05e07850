import type { Leg } from '../types';
import { calculateLegMinutes, isTransitLeg } from './leg';

/** The number of labelled segments that fit in a card on a 320 dp screen. */
export const MAX_SUMMARY_LEG_COUNT = 5;
const MIN_TRANSFER_WALK_MINUTES = 4;

/** Keeps every vehicle and both end legs, and long transfer walks where they fit. */
export function selectSummaryLegs(legs: Leg[]): Leg[] {
  const isMainLeg = (leg: Leg): boolean =>
    isTransitLeg(leg) || leg === legs.at(0) || leg === legs.at(-1);
  const candidateLegs = legs.filter(
    leg =>
      isMainLeg(leg) || calculateLegMinutes(leg) >= MIN_TRANSFER_WALK_MINUTES,
  );
  return candidateLegs.length <= MAX_SUMMARY_LEG_COUNT
    ? candidateLegs
    : legs.filter(isMainLeg);
}
