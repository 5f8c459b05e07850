import type { SearchResult } from '../../domain/types';
import type { SearchRequest } from '../../services/TravelProvider';
import { createSearchQuery } from '../search/searchQuery';
import { useDataLayer } from './DataLayerContext';
import type { LoadState } from './useLoadState';
import { useProviderQuery } from './useProviderQuery';

interface SearchState {
  results: SearchResult[] | undefined;
  loadState: LoadState;
}

export function useSearch(
  request: SearchRequest,
  isEnabled: boolean,
): SearchState {
  const { value, loadState } = useProviderQuery({
    ...createSearchQuery(useDataLayer(), request),
    isEnabled,
  });
  return { results: value, loadState };
}
