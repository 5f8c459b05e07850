import { useState } from 'react';
import { isJourneyRefreshable } from '../../domain/guidance/guidance';
import { isSameJourney } from '../../domain/journeys/journey';
import type { Journey, JourneyReference } from '../../domain/types';
import { useUserData } from '../../store';
import type { LoadState } from './useLoadState';
import { useRefreshedJourneys } from './useRefreshedJourneys';

interface JourneyState {
  /** Null when `reference` is only an id, and no saved journey has it. */
  journey: Journey | null;
  /** The entry in Saved: the journey itself, or its duplicate. */
  savedJourney: Journey | null;
  loadState: LoadState;
}

/** Returns one live journey and keeps it up to date. */
export function useJourney(reference: JourneyReference): JourneyState {
  const savedJourneys = useUserData(state => state.savedJourneys);
  const referencedJourney = savedJourneys.find(({ id }) => id === reference.id);
  // A journey stays on screen after its removal from Saved.
  const [lastMatch, setLastMatch] = useState({ reference, referencedJourney });
  if (
    reference !== lastMatch.reference ||
    (referencedJourney && referencedJourney !== lastMatch.referencedJourney)
  ) {
    setLastMatch({ reference, referencedJourney });
  }
  const plannedJourney = lastMatch.referencedJourney ?? reference;

  const { journeys, loadState } = useRefreshedJourneys(
    'legs' in plannedJourney ? [plannedJourney] : [],
    isJourneyRefreshable,
  );
  const journey = journeys.at(0) ?? null;
  const savedJourney =
    referencedJourney ??
    savedJourneys.find(entry => journey && isSameJourney(entry, journey));
  return { journey, savedJourney: savedJourney ?? null, loadState };
}
