import { useEffect, useMemo, useRef } from 'react';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { usePlanPosition } from '../../../data/hooks/usePlanPosition';
import { useSearch } from '../../../data/hooks/useSearch';
import { useStations } from '../../../data/hooks/useStations';
import {
  listLocalSuggestions,
  updateSuggestionRows,
  type SearchSuggestion,
  type SuggestionRows,
} from '../../../domain/search/searchSuggestions';
import { getSearchTextKey } from '../../../domain/search/searchText';
import {
  createStationIndex,
  searchStations,
} from '../../../domain/search/stationSearch';
import type { Coordinates } from '../../../domain/types';
import { useIsTypingPaused } from './useIsTypingPaused';
import { useStoredSuggestions, type SearchScope } from './useStoredSuggestions';

interface LocationSearch {
  suggestions: SearchSuggestion[];
  /** True while more suggestions for the current text can arrive. */
  isLoading: boolean;
  loadState: LoadState;
}

/** Rounds to a grid of 1.1 by 0.7 km, so that a search does not reveal an address. */
function roundSearchPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function useLocationSearch(
  typedText: string,
  scope: SearchScope,
): LocationSearch {
  const text = getSearchTextKey(typedText);
  const storedSuggestions = useStoredSuggestions(scope);
  const { position } = usePlanPosition(true);
  const { stations, isLoading: isLoadingStations } = useStations();
  const stationIndex = useMemo(
    () => createStationIndex(stations ?? []),
    [stations],
  );

  // Only the request is debounced, so a cached text shows its results at once.
  const { results, loadState } = useSearch(
    {
      text: typedText,
      scope,
      position: position ? roundSearchPosition(position) : undefined,
    },
    useIsTypingPaused(text),
  );

  const localSuggestions = useMemo(
    () =>
      listLocalSuggestions(
        text,
        storedSuggestions,
        searchStations(stationIndex, text, position),
      ),
    [position, stationIndex, storedSuggestions, text],
  );
  const visibleRowsRef = useRef<SuggestionRows>({ text: '', suggestions: [] });
  const rows = useMemo(
    () =>
      updateSuggestionRows(
        visibleRowsRef.current,
        text,
        localSuggestions,
        results,
      ),
    [localSuggestions, results, text],
  );
  useEffect(() => {
    visibleRowsRef.current = rows;
  }, [rows]);

  return {
    suggestions: rows.suggestions,
    isLoading:
      loadState.status === 'loading' ||
      loadState.isRefreshing ||
      (isLoadingStations && loadState.status !== 'error'),
    loadState,
  };
}
