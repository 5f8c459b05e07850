import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { MINUTE_MS } from '../../domain/time/time';
import type { SearchResult } from '../../domain/types';
import type {
  SearchRequest,
  TravelProvider,
} from '../../services/TravelProvider';

const SEARCH_CACHE_AGE_MS = 10 * MINUTE_MS;

export interface SearchResponse {
  /** The text that `results` answer; placeholder data answers an earlier text. */
  text: string;
  results: SearchResult[];
}

export function createSearchQueryOptions(
  travelProvider: TravelProvider,
  request: SearchRequest,
): UseQueryOptions<SearchResponse> {
  const text = request.text.trim().replace(/\s+/g, ' ');
  return queryOptions<SearchResponse>({
    queryKey: ['search', request.scope, text.toLowerCase()],
    queryFn: async ({ signal }) => ({
      text,
      results: await travelProvider.searchLocations(
        { ...request, text },
        signal,
      ),
    }),
    staleTime: SEARCH_CACHE_AGE_MS,
    gcTime: SEARCH_CACHE_AGE_MS,
  });
}
