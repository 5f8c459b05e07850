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
