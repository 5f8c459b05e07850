import { hashKey, useMutation } from '@tanstack/react-query';
import type { PageDirection } from '../../domain/planning/journeyList';
import type { Journey } from '../../domain/types';
import { loadPlanPage } from '../plans/planQuery';
import type { ResponseKey } from '../responseCache';
import { useDataLayer } from './DataLayerContext';

export interface JourneyPaging {
  isLoading: boolean;
  /** `onResult` receives the new journeys, or null after an error, unless the screen has closed. */
  loadPage: (onResult: (journeys: Journey[] | null) => void) => void;
}

/** An infinite query does not fit, because it refetches from its earliest page. */
export function useJourneyPaging(
  key: ResponseKey,
  direction: PageDirection,
): JourneyPaging {
  const dataLayer = useDataLayer();
  const { mutate, isPending } = useMutation({
    mutationKey: key,
    mutationFn: () => loadPlanPage(dataLayer, key, direction),
    // Pages of one plan load one at a time.
    scope: { id: hashKey(key) },
  });
  return {
    isLoading: isPending,
    loadPage: onResult =>
      mutate(undefined, { onSettled: journeys => onResult(journeys ?? null) }),
  };
}
