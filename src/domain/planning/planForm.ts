import { getExpiryTime, HOUR_MS, MINUTE_MS } from '../time/time';
import type {
  CurrentLocation,
  JourneyEnd,
  JourneySearch,
  Location,
  PlanForm,
  PlanTime,
} from '../types';
import { isSameEnd } from './planValidation';

export const CURRENT_LOCATION: CurrentLocation = { type: 'currentLocation' };
export const DEPART_NOW: PlanTime = {
  time: null,
  arriveBy: false,
  isLastJourney: false,
};

const TIME_STEP_MS = 15 * MINUTE_MS;
/** How long the form keeps a time that had already passed when it was picked. */
const PAST_TIME_LIFETIME_MS = 15 * MINUTE_MS;

/** The choices that hold for one pair of ends. */
const EMPTY_ROUTE_CHOICES = {
  via: null,
  streetModes: {},
  parkedBikeLeg: undefined,
};

export function createJourneySearch(
  from: JourneyEnd,
  to: JourneyEnd,
): JourneySearch {
  return { from, to, ...DEPART_NOW, ...EMPTY_ROUTE_CHOICES };
}

/** Returns the first quarter hour that is at least an hour after `time`. */
export function getTimeAnHourLater(time: number): number {
  return Math.ceil((time + HOUR_MS) / TIME_STEP_MS) * TIME_STEP_MS;
}

/** Every journey that arrives now has already left, so `arriveBy` replaces a null `time`. */
export function changeArriveBy(
  time: number | null,
  arriveBy: boolean,
  now: number,
): PlanTime {
  return {
    time: time ?? (arriveBy ? getTimeAnHourLater(now) : null),
    arriveBy,
    isLastJourney: false,
  };
}

export function usesCurrentLocation({ from, to }: PlanForm): boolean {
  return [from, to].some(end => end?.type === 'currentLocation');
}

/** Returns when `time`, picked at `now`, becomes "Nu". */
export function getPickedTimeExpiry(time: number | null, now: number): number {
  if (time === null) {
    return Infinity;
  }
  const expiryTime = getExpiryTime(time);
  return expiryTime > now ? expiryTime : now + PAST_TIME_LIFETIME_MS;
}

function isEndReplaced(
  end: JourneyEnd | null,
  nextEnd: JourneyEnd | null,
): boolean {
  return end !== null && (nextEnd === null || !isSameEnd(end, nextEnd));
}

/** Replacing an end drops the via stop and the street modes, unless `changes` has them. */
export function applyFormChanges(
  form: PlanForm,
  changes: Partial<PlanForm>,
): PlanForm {
  const { from, to } = { ...form, ...changes };
  const isNewRoute =
    isEndReplaced(form.from, from) || isEndReplaced(form.to, to);
  return { ...form, ...(isNewRoute && EMPTY_ROUTE_CHOICES), ...changes };
}

export function swapEnds(form: PlanForm): PlanForm {
  const { from, to, streetModes } = form;
  return {
    ...form,
    from: to,
    to: from,
    streetModes: { from: streetModes?.to, to: streetModes?.from },
    parkedBikeLeg: undefined,
  };
}

/** Starts a new search for now with `location` at one end, and never at both. */
export function restartPlanForm(
  form: PlanForm,
  field: 'from' | 'to',
  location: Location,
): PlanForm {
  const previousEnd = field === 'from' ? form.to : form.from;
  const otherEnd =
    previousEnd && !isSameEnd(previousEnd, location) ? previousEnd : null;
  return field === 'from'
    ? { ...createJourneySearch(location, location), to: otherEnd }
    : createJourneySearch(otherEnd ?? CURRENT_LOCATION, location);
}
