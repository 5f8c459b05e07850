import { useSearch } from '../../../data/hooks/useSearch';
import {
  mergeSuggestions,
  type SearchSuggestion,
} from '../../../domain/search/searchSuggestions';
import type { LoadState } from '../../../data/hooks/useLoadState';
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
  const storedSuggestions = useStoredSuggestions(scope);

  // Only the request is debounced, so a cached text shows its results at once.
  const { results, loadState } = useSearch(
    { text, scope },
    useIsTypingPaused(text),
  );

  return {
    suggestions: mergeSuggestions(text, storedSuggestions, results ?? []),
    answeredText: results ? text : null,
    loadState,
  };
}
