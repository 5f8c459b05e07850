import { MAX_WIDGET_FAVOURITE_COUNT } from '../limits';
import { isSameStop, restoreStop } from '../places/stop';
import type { Favourite, StopReference, StoredStop } from '../types';

export function matchesStoredStop(
  storedStop: StoredStop,
  stop: StopReference,
): boolean {
  return isSameStop(restoreStop(storedStop), stop);
}

export function findFavourite(
  favourites: Favourite[],
  stop: StopReference,
): Favourite | undefined {
  return favourites.find(favourite => matchesStoredStop(favourite, stop));
}

export function countWidgetFavourites(favourites: Favourite[]): number {
  return favourites.filter(favourite => favourite.inWidget).length;
}

/** Returns the favourites that the widgets show: the chosen ones, else the first. */
export function selectWidgetFavourites(favourites: Favourite[]): Favourite[] {
  const chosenFavourites = favourites.filter(({ inWidget }) => inWidget);
  return chosenFavourites.length > 0
    ? chosenFavourites.slice(0, MAX_WIDGET_FAVOURITE_COUNT)
    : favourites.slice(0, 1);
}
