import { MINUTE_MS } from '../../domain/time/time';
import type { SearchResult } from '../../domain/types';
import type { SearchRequest } from '../../services/TravelProvider';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';

export function createSearchQuery(
  { services }: DataLayer,
  request: SearchRequest,
): ProviderQuery<SearchResult[]> {
  const text = request.text.trim().replace(/\s+/g, ' ');
  return {
    key: ['search', request.scope, text.toLowerCase()],
    loadValue: ({ signal }) =>
      services.travelProvider.searchLocations({ ...request, text }, signal),
    refreshIntervalMs: 10 * MINUTE_MS,
    isAbortable: true,
  };
}
