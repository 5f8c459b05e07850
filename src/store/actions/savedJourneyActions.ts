import { replaceEqualDeep } from '@tanstack/react-query';
import { createSavedCopy, isSameJourney } from '../../domain/journeys/journey';
import {
  applyLegUpdates,
  type LegUpdates,
} from '../../domain/journeys/legUpdates';
import { MAX_SAVED_JOURNEY_COUNT } from '../../domain/limits';
import { addFallbacks } from '../../domain/recovery/fallbacks';
import type { Fallback, Journey } from '../../domain/types';
import type {
  UpdateCollection,
  UpdateErrorKind,
  UpdateResult,
} from '../UserData';

export interface SavedJourneyActions {
  /** Stores a copy with a new id; a journey with `savedAt` keeps its own. */
  saveJourney(journey: Journey): Promise<UpdateResult>;
  /** Like `saveJourney`, and removes `replacedId` in the same update. */
  replaceSavedJourney(
    replacedId: string,
    journey: Journey,
  ): Promise<UpdateResult>;
  removeSavedJourneys(journeyIds: string[]): Promise<UpdateResult>;
  /**
   * Replaces a saved journey, under the same id, by the result of `getNextJourney`,
   * and removes a duplicate of that result. Does nothing when `journeyId` is not saved.
   */
  updateSavedJourney(
    journeyId: string,
    getNextJourney: (journey: Journey) => Journey,
  ): Promise<UpdateResult>;
  /** Keeps the latest real-time data in the saved journeys, for offline use. */
  storeLegUpdates(updates: LegUpdates): Promise<UpdateResult>;
  storeFallbacks(
    journeyId: string,
    fallbacks: Fallback[],
  ): Promise<UpdateResult>;
}

export function createSavedJourneyActions(
  updateCollection: UpdateCollection,
  updateCollectionSilently: UpdateCollection,
  getIsoTime: () => string,
): SavedJourneyActions {
  function addJourney(
    journeys: Journey[],
    journey: Journey,
  ): Journey[] | UpdateErrorKind {
    if (
      journeys.some(
        entry => entry.id === journey.id || isSameJourney(entry, journey),
      )
    ) {
      return 'duplicate';
    }
    if (journeys.length >= MAX_SAVED_JOURNEY_COUNT) {
      return 'limitReached';
    }
    return [
      ...journeys,
      journey.savedAt ? journey : createSavedCopy(journey, getIsoTime()),
    ];
  }

  return {
    saveJourney: journey =>
      updateCollection('savedJourneys', journeys =>
        addJourney(journeys, journey),
      ),

    replaceSavedJourney: (replacedId, journey) =>
      updateCollection('savedJourneys', journeys =>
        addJourney(
          journeys.filter(({ id }) => id !== replacedId),
          journey,
        ),
      ),

    removeSavedJourneys: journeyIds =>
      updateCollection('savedJourneys', journeys =>
        journeys.filter(({ id }) => !journeyIds.includes(id)),
      ),

    updateSavedJourney: (journeyId, getNextJourney) =>
      updateCollection('savedJourneys', journeys => {
        const journey = journeys.find(({ id }) => id === journeyId);
        if (!journey) {
          return journeys;
        }
        const nextJourney = getNextJourney(journey);
        if (nextJourney === journey) {
          return journeys;
        }
        return [
          ...journeys.filter(
            entry => entry !== journey && !isSameJourney(entry, nextJourney),
          ),
          { ...nextJourney, id: journeyId, savedAt: journey.savedAt },
        ];
      }),

    storeLegUpdates: updates =>
      updateCollectionSilently('savedJourneys', journeys =>
        journeys.map(journey =>
          replaceEqualDeep(journey, applyLegUpdates(journey, updates)),
        ),
      ),

    storeFallbacks: (journeyId, fallbacks) =>
      updateCollectionSilently('savedJourneys', journeys =>
        journeys.map(journey =>
          journey.id === journeyId ? addFallbacks(journey, fallbacks) : journey,
        ),
      ),
  };
}
