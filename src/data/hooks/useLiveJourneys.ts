import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import {
  applyLegUpdates,
  type LegUpdates,
} from '../../domain/journeys/legUpdates';
import type { Journey } from '../../domain/types';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useDataLayer } from './DataLayerContext';

/** Renders again with each response while the screen is visible. */
export function useLegUpdates(): LegUpdates {
  const { legUpdateStore } = useDataLayer();
  const isVisible = useIsScreenVisible();
  const { updates } = useSyncExternalStore(
    useCallback(
      listener => (isVisible ? legUpdateStore.subscribe(listener) : () => {}),
      [isVisible, legUpdateStore],
    ),
    legUpdateStore.getState,
  );
  return updates;
}

/**
 * Returns each journey with all real-time data received so far, without a
 * request. An unchanged journey keeps its identity.
 */
export function useLiveJourneys(journeys: Journey[]): Journey[] {
  const updates = useLegUpdates();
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
