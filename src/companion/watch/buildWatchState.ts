import { getDistinctTown, restoreStop } from '../../domain/places/stop';
import type { Journey } from '../../domain/types';
import type { UserData } from '../../store';
import {
  convertToEpochSeconds,
  createUpdateTime,
} from '../snapshot/payloadTime';
import {
  PAYLOAD_VERSION,
  type WatchJourney,
  type WatchState,
  type WidgetSnapshot,
} from '../types';
import { buildWatchJourney } from './buildWatchJourney';
import { buildWatchStop } from './buildWatchStop';
import {
  MAX_STATE_BYTES,
  serializePayload,
  takeWithinSize,
} from './payloadSize';

export type WatchUserData = Pick<UserData, 'favourites' | 'savedJourneys'>;

// A poll replaces one saved journey; the cache avoids formatting the other 49.
const watchJourneyCache = new WeakMap<Journey, WatchJourney>();

function getWatchJourney(journey: Journey): WatchJourney {
  const watchJourney =
    watchJourneyCache.get(journey) ?? buildWatchJourney(journey);
  watchJourneyCache.set(journey, watchJourney);
  return watchJourney;
}

/** Beyond `maxBytes`, omits the oldest past journeys and then the latest ones. */
function limitJourneys(
  journeys: WatchJourney[],
  maxBytes: number,
  now: number,
): WatchJourney[] {
  const hasEnded = (journey: WatchJourney): boolean =>
    journey.endEpochSeconds <= convertToEpochSeconds(now);
  const journeysByPriority = [
    ...journeys.filter(journey => !hasEnded(journey)),
    ...journeys.filter(hasEnded).reverse(),
  ];
  const includedJourneys = takeWithinSize(journeysByPriority, maxBytes);
  return journeys.filter(journey => includedJourneys.includes(journey));
}

export function buildWatchState(
  { favourites, savedJourneys }: WatchUserData,
  snapshot: WidgetSnapshot,
  now: number,
): WatchState {
  const state: WatchState = {
    version: PAYLOAD_VERSION,
    updatedAt: createUpdateTime(now),
    favourites: favourites
      .map(restoreStop)
      .map(stop => buildWatchStop(stop, getDistinctTown(stop.name, stop.town))),
    journeys: [],
    snapshot,
  };
  const availableBytes = MAX_STATE_BYTES - serializePayload(state).length;
  const journeys = savedJourneys.map(getWatchJourney);
  return { ...state, journeys: limitJourneys(journeys, availableBytes, now) };
}
