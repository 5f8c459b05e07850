import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { getStopKey } from '../../domain/boards/stopBoard';
import { HOUR_MS } from '../../domain/time/time';
import type { Board, Mode, StopReference } from '../../domain/types';
import { LIVE_REFETCH_INTERVAL_MS } from '../queryClient';
import {
  addTimestamp,
  type QueryServices,
  type Timestamped,
} from '../timestamped';
import type { BoardRequest } from '../../services/TravelProvider';

const FIRST_PAGE_ROW_COUNT = 30;
const LATER_PAGE_ROW_COUNT = 60;
/** The provider cannot filter by line, and at a hub a first page spans minutes. */
export const LINE_SEARCH_ROW_COUNT = 120;
/** Every refresh of a board requests each of its pages again. */
export const MAX_LATER_PAGE_COUNT = 5;

export type BoardSelection = Pick<BoardRequest, 'stop' | 'direction' | 'mode'>;

export interface BoardPage extends Timestamped<Board> {
  requestedStopId: string;
}

async function fetchBoardPage(
  { travelProvider, clock }: QueryServices,
  request: BoardRequest,
  signal: AbortSignal,
): Promise<BoardPage> {
  const response = travelProvider.getDepartures(request, signal);
  const page = await addTimestamp(response, clock);
  return { ...page, requestedStopId: request.stop.id };
}

function getSelectionKey({ stop, direction, mode }: BoardSelection): QueryKey {
  return [getStopKey(stop), direction, mode];
}

export function createBoardQueryOptions(
  services: QueryServices,
  selection: BoardSelection,
  rowCount: number = FIRST_PAGE_ROW_COUNT,
): UseQueryOptions<BoardPage> {
  const request = { ...selection, rowCount, cursor: null };
  return queryOptions<BoardPage>({
    queryKey: ['board', ...getSelectionKey(selection), rowCount],
    queryFn: ({ signal }) => fetchBoardPage(services, request, signal),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    staleTime: LIVE_REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** The page that a board opens with. Cards and Nearby rows share it. */
export function createDeparturesQueryOptions(
  services: QueryServices,
  stop: StopReference,
): UseQueryOptions<BoardPage> {
  return createBoardQueryOptions(services, {
    stop,
    direction: 'departures',
    mode: null,
  });
}

/**
 * The pages after the first, cached only while a board shows them. Page
 * parameter null denotes `firstPageCursor`, which advances with the clock.
 */
export function createLaterPagesQueryOptions(
  services: QueryServices,
  selection: BoardSelection,
  firstPageCursor: string | null,
): UseInfiniteQueryOptions<
  BoardPage,
  Error,
  InfiniteData<BoardPage>,
  QueryKey,
  string | null
> {
  const queryKey: QueryKey = ['laterBoardPages', ...getSelectionKey(selection)];
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => {
      const cursor = pageParam ?? firstPageCursor;
      const request = { ...selection, rowCount: LATER_PAGE_ROW_COUNT, cursor };
      return fetchBoardPage(services, request, signal);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage, pages) =>
      pages.length < MAX_LATER_PAGE_COUNT ? lastPage.value.nextCursor : null,
    gcTime: 0,
  });
}

export function createStopModesQueryOptions(
  { travelProvider }: QueryServices,
  stop: StopReference,
): UseQueryOptions<Mode[]> {
  return queryOptions<Mode[]>({
    queryKey: ['stopModes', getStopKey(stop)],
    queryFn: ({ signal }) => travelProvider.getStopModes(stop, signal),
    staleTime: 12 * HOUR_MS,
    meta: { isPersisted: true },
  });
}
