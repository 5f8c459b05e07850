import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  loadJourneyPage,
  type JourneyPlan,
} from '../../../data/plans/planQuery';
import type { Timestamped } from '../../../data/timestamped';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../../services/TravelProvider';
import { showToast } from '../../../components/ui';
import {
  addJourneyPage,
  type PageDirection,
} from '../../../domain/journeys/journeyList';
import { useJourneyQueryServices } from './useJourneyQueryServices';

export interface JourneyPaging {
  isLoading: boolean;
  loadPage: () => void;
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
  const { t } = useTranslation();
  const services = useJourneyQueryServices();
  const queryClient = useQueryClient();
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
      loadJourneyPage(services, queryClient, request, cursor),
    // Offline, the request fails at once instead of waiting for a connection.
    networkMode: 'always',
    onSuccess: addPage,
  });

  function showWarning(messageKey: 'emptyPage' | 'pageError'): void {
    showToast({
      message: t(`journeys.results.${messageKey}.${direction}`),
      severity: 'warning',
    });
  }

  const cursor = plan?.[cursorField];
  if (!plan || !cursor) {
    return null;
  }
  return {
    isLoading: isPending,
    // Callbacks passed to mutate() do not run after the screen has closed.
    loadPage: () =>
      mutate(
        { request: plan.request, cursor },
        {
          onSuccess: page => {
            if (page.journeys.length === 0) {
              showWarning('emptyPage');
            }
          },
          onError: () => showWarning('pageError'),
        },
      ),
  };
}
