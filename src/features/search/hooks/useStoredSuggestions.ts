import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import {
  listStoredSuggestions,
  type SearchSuggestion,
} from '../../../domain/search/searchSuggestions';
import { useUserData } from '../../../store';

export type SearchScope = 'all' | 'stops';

export function useStoredSuggestions(scope: SearchScope): SearchSuggestion[] {
  const { t } = useTranslation();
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
      listStoredSuggestions(storedLocations, ({ slot }) =>
        t(`common.place.${slot}`),
      ).filter(({ result }) => scope === 'all' || result.stop !== null),
    [scope, storedLocations, t],
  );
}
