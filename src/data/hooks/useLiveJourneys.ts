import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { applyLegUpdates } from '../../domain/journeys/legUpdates';
import type { Journey } from '../../domain/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useDataLayer } from './DataLayerContext';

/**
 * Returns each journey with all real-time data received so far, without a
 * request. An unchanged journey keeps its identity.
 */
export function useLiveJourneys(journeys: Journey[]): Journey[] {
  const { legUpdateStore } = useDataLayer();
  const isVisible = useIsScreenVisible();
  const { updates } = useSyncExternalStore(
    useCallback(
      listener => (isVisible ? legUpdateStore.subscribe(listener) : () => {}),
      [isVisible, legUpdateStore],
    ),
    legUpdateStore.getState,
  );
  const previousJourneysRef = useRef(journeys);
  const liveJourneys = replaceEqualDeep(
    previousJourneysRef.current,
    journeys.map(journey => applyLegUpdates(journey, updates)),
  );
  useEffect(() => {
    previousJourneysRef.current = liveJourneys;
  });
  return liveJourneys;
}
