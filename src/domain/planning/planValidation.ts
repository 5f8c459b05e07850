import { isSamePosition } from '../places/geometry';
import { calculateDayOffset } from '../time/time';
import type { JourneyEnd, JourneySearch, PlanForm, PlanTime } from '../types';

export const MIN_PLAN_DAY_OFFSET = -1;
export const MAX_PLAN_DAY_OFFSET = 30;

export type PlanErrorKind =
  | 'missingEnds'
  | 'missingFrom'
  | 'missingTo'
  | 'sameEnds'
  | 'viaAtEnd'
  | 'dateOutOfRange';

type PlanValidation =
  | { search: JourneySearch; errorKind: null }
  | { search: null; errorKind: PlanErrorKind };

/** The current location has no coordinates yet, so it equals only itself. */
export function isSameEnd(first: JourneyEnd, second: JourneyEnd): boolean {
  return first.type === 'currentLocation' || second.type === 'currentLocation'
    ? first.type === second.type
    : isSamePosition(first, second);
}

/** The `time` of a last journey is the end of its night, on the day after the chosen one. */
function isPlannableTime(
  { time, isLastJourney }: PlanTime,
  now: number,
): boolean {
  const dayOffset =
    calculateDayOffset(time ?? now, now) - (isLastJourney ? 1 : 0);
  return dayOffset >= MIN_PLAN_DAY_OFFSET && dayOffset <= MAX_PLAN_DAY_OFFSET;
}

function isViaAtEnd({ from, to, via }: JourneySearch): boolean {
  return (
    via !== null &&
    [from, to].some(
      end => end.type !== 'currentLocation' && isSamePosition(end, via),
    )
  );
}

function findSearchErrorKind(
  search: JourneySearch,
  now: number,
): PlanErrorKind | null {
  if (isSameEnd(search.from, search.to)) {
    return 'sameEnds';
  }
  if (isViaAtEnd(search)) {
    return 'viaAtEnd';
  }
  return isPlannableTime(search, now) ? null : 'dateOutOfRange';
}

export function validatePlan(input: PlanForm, now: number): PlanValidation {
  const { from, to } = input;
  if (from === null) {
    return {
      search: null,
      errorKind: to === null ? 'missingEnds' : 'missingFrom',
    };
  }
  if (to === null) {
    return { search: null, errorKind: 'missingTo' };
  }
  const search = { ...input, from, to };
  const errorKind = findSearchErrorKind(search, now);
  return errorKind === null
    ? { search, errorKind }
    : { search: null, errorKind };
}
