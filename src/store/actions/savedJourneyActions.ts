import { MAX_SAVED_JOURNEY_COUNT } from '../../domain/limits';
import type { Journey } from '../../domain/types';
import type { UpdateCollection, UpdateResult } from '../UserData';

export interface SavedJourneyActions {
  saveJourney(journey: Journey): Promise<UpdateResult>;
  removeSavedJourneys(journeyIds: string[]): Promise<UpdateResult>;
  /**
   * Replaces a saved journey by the result of `getNextJourney`, which may have
   * another id. Does nothing when `journeyId` is no longer saved.
   */
  updateSavedJourney(
    journeyId: string,
    getNextJourney: (journey: Journey) => Journey,
  ): Promise<UpdateResult>;
}

export function createSavedJourneyActions(
  updateCollection: UpdateCollection,
  getIsoTime: () => string,
): SavedJourneyActions {
  return {
    saveJourney: journey =>
      updateCollection('savedJourneys', journeys => {
        if (journeys.some(({ id }) => id === journey.id)) {
          return 'duplicate';
        }
        if (journeys.length >= MAX_SAVED_JOURNEY_COUNT) {
          return 'limitReached';
        }
        return [
          ...journeys,
          { ...journey, savedAt: journey.savedAt ?? getIsoTime() },
        ];
      }),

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
            ({ id }) => id !== journeyId && id !== nextJourney.id,
          ),
          { ...nextJourney, savedAt: journey.savedAt },
        ];
      }),
  };
}
