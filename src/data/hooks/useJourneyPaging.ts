import { useMutation, type QueryKey } from '@tanstack/react-query';
import type { JourneyPlan } from '../plans/planQuery';
import { requestJourneyPage } from '../plans/requestJourneyPage';
import type { Timestamped } from '../responseCache';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import {
  addJourneyPage,
  type PageDirection,
} from '../../domain/journeys/journeyList';
import { useDataLayer } from './DataLayerContext';

export interface JourneyPaging {
  isLoading: boolean;
  /** `onResult` receives null after an error, and is not called once the screen has closed. */
  loadPage: (onResult: (page: JourneyPage | null) => void) => void;
}

interface PageRequest {
  request: PlanRequest;
  cursor: JourneyPageCursor;
}

/**
 * Adds pages to the plan at `queryKey`; null when `direction` has no further page.
 * An infinite query does not fit, because it refetches from its earliest page.
 */
export function useJourneyPaging(
  queryKey: QueryKey,
  plan: JourneyPlan | undefined,
  direction: PageDirection,
): JourneyPaging | null {
  const dataLayer = useDataLayer();
  const { queryClient } = dataLayer;
  const cursorField = `${direction}Cursor` as const;

  function addPage(page: JourneyPage, { cursor }: PageRequest): void {
    const data = queryClient.getQueryData<Timestamped<JourneyPlan>>(queryKey);
    // A refresh during the request replaces the plan that `cursor` belongs to.
    if (data?.value[cursorField] !== cursor) {
      return;
    }
    const value: JourneyPlan = {
      ...data.value,
      journeys: addJourneyPage(data.value.journeys, page.journeys, direction),
      [cursorField]: page[cursorField],
    };
    queryClient.setQueryData(queryKey, { ...data, value });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: ({ request, cursor }: PageRequest) =>
      requestJourneyPage(dataLayer, request, cursor),
    onSuccess: addPage,
  });

  const cursor = plan?.[cursorField];
  if (!plan || !cursor) {
    return null;
  }
  return {
    isLoading: isPending,
    loadPage: onResult =>
      mutate(
        { request: plan.request, cursor },
        { onSettled: page => onResult(page ?? null) },
      ),
  };
}
