import { getDistinctTown, restoreStop } from '../../domain/places/stop';
import type { UserData } from '../../store';
import {
  convertToEpochSeconds,
  createUpdateTime,
} from '../snapshot/payloadTime';
import {
  PAYLOAD_VERSION,
  type GlanceConfiguration,
  type WatchJourney,
  type WatchState,
  type WidgetSnapshot,
} from '../types';
import { buildWatchJourney } from './buildWatchJourney';
import { buildWatchStop } from './buildWatchStop';
import {
  limitRows,
  MAX_GLANCE_BYTES,
  MAX_STATE_BYTES,
  serializePayload,
  limitItemsBySize,
} from './payloadSize';

/** The rows that the second and third board keep for when the phone is out of reach. */
const FALLBACK_ROW_COUNT = 20;

type WatchUserData = Pick<
  UserData,
  'favourites' | 'savedJourneys' | 'places' | 'travelOptions'
>;

/** Beyond `maxBytes`, omits the oldest ended journeys and then the latest ones. */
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
  const includedJourneys = limitItemsBySize(journeysByPriority, maxBytes);
  return journeys.filter(journey => includedJourneys.includes(journey));
}

export function buildWatchState(
  { favourites, savedJourneys, places, travelOptions }: WatchUserData,
  snapshot: WidgetSnapshot,
  glanceConfiguration: GlanceConfiguration,
  now: number,
): WatchState {
  const state: WatchState = {
    version: PAYLOAD_VERSION,
    updatedAt: createUpdateTime(now),
    favourites: favourites
      .map(restoreStop)
      .map(stop => buildWatchStop(stop, getDistinctTown(stop.name, stop.town))),
    journeys: [],
    snapshot: {
      ...snapshot,
      // The glance shows the first board, so that one keeps its whole hour.
      boards: snapshot.boards.map((board, index) =>
        limitRows(
          board,
          MAX_GLANCE_BYTES,
          index === 0 ? Infinity : FALLBACK_ROW_COUNT,
        ),
      ),
    },
    glanceConfiguration,
  };
  const availableBytes = MAX_STATE_BYTES - serializePayload(state).length;
  const journeys = savedJourneys.map(journey =>
    buildWatchJourney(journey, { places, travelOptions }, now),
  );
  return { ...state, journeys: limitJourneys(journeys, availableBytes, now) };
}
