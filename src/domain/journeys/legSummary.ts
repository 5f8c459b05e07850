import { calculateLegMinutes, isTransitLeg } from './leg';
import type { Leg } from '../types';

/** The number of labelled segments that fit in a card on a 320 dp screen. */
const MAX_SUMMARY_LEG_COUNT = 5;
const MIN_TRANSFER_WALK_MINUTES = 4;

/** Keeps every vehicle. For lack of space it omits transfer walks, then all walks. */
export function selectSummaryLegs(legs: Leg[]): Leg[] {
  const isMainLeg = (leg: Leg): boolean =>
    isTransitLeg(leg) || leg === legs.at(0) || leg === legs.at(-1);
  const isNotableLeg = (leg: Leg): boolean =>
    isMainLeg(leg) || calculateLegMinutes(leg) >= MIN_TRANSFER_WALK_MINUTES;
  const selections = [legs.filter(isNotableLeg), legs.filter(isMainLeg)];
  return (
    selections.find(({ length }) => length <= MAX_SUMMARY_LEG_COUNT) ??
    legs.filter(isTransitLeg)
  );
}
