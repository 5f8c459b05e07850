import {
  queryOptions,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { isSamePosition } from '../../domain/journeys/planValidation';
import { formatIsoTime, MINUTE_MS } from '../../domain/time/time';
import type {
  JourneyEnd,
  JourneySearch,
  Location,
  TravelOptions,
} from '../../domain/types';
import type { PositionErrorKind } from '../../services/device';
import { addTimestamp, type Timestamped } from '../timestamped';
import type {
  JourneyPage,
  JourneyPageCursor,
  PlanRequest,
} from '../../services/TravelProvider';
import {
  createJourneyQueryKey,
  type JourneyQueryServices,
} from '../journeys/journeyQuery';

/** A list planned for "Nu" is planned again when it becomes visible after this long. */
const CURRENT_PLAN_STALE_TIME_MS = 15 * MINUTE_MS;

export interface JourneyPlanInput {
  /** Distinguishes searches with equal fields, which must not share a result. */
  searchId: string;
  search: JourneySearch;
  options: TravelOptions;
  currentLocationLabel: string;
}

/** All loaded pages as one, with the request that further pages repeat. */
export interface JourneyPlan extends JourneyPage {
  request: PlanRequest;
}

/** The search cannot become a request. */
export class JourneySearchError extends Error {
  readonly reason: PositionErrorKind | 'sameEnds';

  constructor(reason: JourneySearchError['reason']) {
    super(`Cannot resolve the journey search: ${reason}`);
    this.name = 'JourneySearchError';
    this.reason = reason;
  }
}

async function resolveSearch(
  { locationService, clock }: JourneyQueryServices,
  { search, options, currentLocationLabel }: JourneyPlanInput,
): Promise<PlanRequest> {
  async function resolveEnd(end: JourneyEnd): Promise<Location> {
    if (end.type !== 'currentLocation') {
      return end;
    }
    const { position, errorKind } = await locationService.getCurrentPosition();
    if (position === null) {
      throw new JourneySearchError(errorKind);
    }
    const { lat, lon } = position;
    return { label: currentLocationLabel, type: 'gps', lat, lon, stopId: null };
  }

  const from = await resolveEnd(search.from);
  const to = await resolveEnd(search.to);
  if (isSamePosition(from, to)) {
    throw new JourneySearchError('sameEnds');
  }
  const { time, arriveBy, via } = search;
  const dateTime = formatIsoTime(time ?? clock.getCurrentTime());
  return { from, to, dateTime, arriveBy, options, via };
}

function reportStopIdChange(
  { onStopIdChange }: JourneyQueryServices,
  { stopId, label, lat, lon }: Location,
  currentStopId: string | null | undefined,
): void {
  if (stopId && currentStopId && stopId !== currentStopId) {
    onStopIdChange({ id: stopId, name: label, lat, lon }, currentStopId);
  }
}

/** Requests one page and writes each of its journeys to that journey's cache entry. */
export async function loadJourneyPage(
  services: JourneyQueryServices,
  client: QueryClient,
  request: PlanRequest,
  cursor: JourneyPageCursor | null,
  signal?: AbortSignal,
): Promise<JourneyPage> {
  const { travelProvider, onJourneyUpdate } = services;
  const page = await travelProvider.planJourney(request, cursor, signal);
  for (const journey of page.journeys) {
    client.setQueryData(createJourneyQueryKey(journey.id), journey);
    onJourneyUpdate(journey);
  }
  reportStopIdChange(services, request.from, page.journeys.at(0)?.from.stopId);
  reportStopIdChange(services, request.to, page.journeys.at(0)?.to.stopId);
  return page;
}

/** A fetch resolves "Nu" and the current location, and loads the first page. */
export function createJourneyPlanQueryOptions(
  services: JourneyQueryServices,
  input: JourneyPlanInput,
): UseQueryOptions<Timestamped<JourneyPlan>> {
  return queryOptions<Timestamped<JourneyPlan>>({
    queryKey: ['journeyPlan', input],
    queryFn: async ({ client, signal }) => {
      const request = await resolveSearch(services, input);
      const plan = loadJourneyPage(
        services,
        client,
        request,
        null,
        signal,
      ).then(page => ({ ...page, request }));
      return addTimestamp(plan, services.clock);
    },
    staleTime:
      input.search.time === null ? CURRENT_PLAN_STALE_TIME_MS : Infinity,
  });
}
