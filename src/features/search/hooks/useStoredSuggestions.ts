import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  listStoredSuggestions,
  type SearchSuggestion,
} from '../../../domain/search/searchSuggestions';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { useUserData } from '../../../store';

export type SearchScope = 'all' | 'stops';

export function useStoredSuggestions(scope: SearchScope): SearchSuggestion[] {
  const storedLocations = useUserData(
    useShallow(({ places, favourites, recentLocations, recentStops }) => ({
      places,
      favourites,
      recentLocations,
      recentStops,
    })),
  );

  return useMemo(
    () =>
      listStoredSuggestions(storedLocations, formatPlaceName).filter(
        ({ result }) => scope === 'all' || result.stop !== null,
      ),
    [scope, storedLocations],
  );
}
