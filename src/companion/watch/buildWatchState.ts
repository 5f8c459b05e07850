import { getJourneyDepartureTime } from '../../domain/journey';
import { getDistinctTown, restoreStop } from '../../domain/stop';
import type { Favourite, Journey } from '../../domain/types';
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

export interface WatchUserData {
  favourites: Favourite[];
  savedJourneys: Journey[];
}

/** Beyond `maxBytes`, omits the oldest past journeys and then the latest ones. */
function buildJourneysWithinSize(
  savedJourneys: Journey[],
  maxBytes: number,
  now: number,
): WatchJourney[] {
  const journeys = [...savedJourneys]
    .sort(
      (first, second) =>
        getJourneyDepartureTime(first) - getJourneyDepartureTime(second),
    )
    .map(buildWatchJourney);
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
  return {
    ...state,
    journeys: buildJourneysWithinSize(savedJourneys, availableBytes, now),
  };
}
