import { DAY_MS } from '../time/time';
import type { Journey } from '../types';
import { findActiveJourney, getJourneyEndTime } from './guidance';

export const OLD_JOURNEY_AGE_DAYS = 7;

export interface SavedJourneyGroups {
  active: Journey | null;
  /** The next departure first; excludes `active`. */
  upcoming: Journey[];
  /** The most recent first. */
  ended: Journey[];
  /** The part of `ended` that can be removed in bulk. */
  old: Journey[];
}

/** `journeys` must be in order of departure. */
export function groupSavedJourneys(
  journeys: Journey[],
  now: number,
): SavedJourneyGroups {
  const getAgeMs = (journey: Journey): number =>
    now - getJourneyEndTime(journey);
  const active = findActiveJourney(journeys, now);
  const endedJourneys = journeys
    .filter(journey => journey !== active && getAgeMs(journey) >= 0)
    .reverse();
  return {
    active,
    upcoming: journeys.filter(
      journey => journey !== active && !endedJourneys.includes(journey),
    ),
    ended: endedJourneys,
    old: endedJourneys.filter(
      journey => getAgeMs(journey) > OLD_JOURNEY_AGE_DAYS * DAY_MS,
    ),
  };
}
