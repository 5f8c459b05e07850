import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createSearchQueryOptions } from '../../../data/search/searchQuery';
import {
  mergeSuggestions,
  type SearchSuggestion,
} from '../../../domain/search/searchSuggestions';
import { useLoadState, type LoadState } from '../../../hooks/useLoadState';
import { useServices } from '../../../services';
import { useIsTypingPaused } from './useIsTypingPaused';
import { useStoredSuggestions, type SearchScope } from './useStoredSuggestions';

export interface LocationSearch {
  suggestions: SearchSuggestion[];
  /** The text that the provider's results answer; null without a response. */
  answeredText: string | null;
  loadState: LoadState;
}

export function useLocationSearch(
  text: string,
  scope: SearchScope,
): LocationSearch {
  const { travelProvider } = useServices();
  const storedSuggestions = useStoredSuggestions(scope);

  // Only the request is debounced, so a cached text shows its results at once.
  const query = useQuery({
    ...createSearchQueryOptions(travelProvider, { text, scope }),
    enabled: useIsTypingPaused(text),
    placeholderData: keepPreviousData,
  });
  const loadState = useLoadState(query, undefined);
  const isAnswered = query.data !== undefined && !query.isPlaceholderData;
  const errorKind = isAnswered ? null : loadState.errorKind;
  const response = errorKind === null ? query.data : undefined;

  return {
    suggestions: mergeSuggestions(
      text,
      storedSuggestions,
      response?.results ?? [],
    ),
    answeredText: response?.text ?? null,
    loadState: { ...loadState, errorKind },
  };
}
