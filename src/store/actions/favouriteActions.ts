import {
  countWidgetFavourites,
  findFavourite,
  matchesStoredStop,
} from '../../domain/boards/favourites';
import {
  MAX_FAVOURITE_COUNT,
  MAX_WIDGET_FAVOURITE_COUNT,
} from '../../domain/limits';
import { createStoredStop, restoreStop } from '../../domain/places/stop';
import type {
  Favourite,
  LineDirection,
  Stop,
  StopReference,
} from '../../domain/types';
import type {
  UpdateCollection,
  UpdateErrorKind,
  UpdateResult,
} from '../UserData';

export interface FavouriteActions {
  addFavourite(stop: Stop): Promise<UpdateResult>;
  removeFavourite(stop: StopReference): Promise<UpdateResult>;
  /** Undoes `removeFavourite`, with the order, widget flag and line filter. */
  restoreFavourite(favourite: Favourite): Promise<UpdateResult>;
  moveFavourite(fromIndex: number, toIndex: number): Promise<UpdateResult>;
  setFavouriteInWidget(
    stop: StopReference,
    inWidget: boolean,
  ): Promise<UpdateResult>;
  setLineFilter(
    stop: StopReference,
    lineFilter: LineDirection[],
  ): Promise<UpdateResult>;
}

function hasWidgetCapacity(favourites: Favourite[]): boolean {
  return countWidgetFavourites(favourites) < MAX_WIDGET_FAVOURITE_COUNT;
}

function insertFavourite(
  favourites: Favourite[],
  favourite: Favourite,
): Favourite[] | UpdateErrorKind {
  if (findFavourite(favourites, restoreStop(favourite))) {
    return 'duplicate';
  }
  if (favourites.length >= MAX_FAVOURITE_COUNT) {
    return 'limitReached';
  }
  const inWidget = favourite.inWidget && hasWidgetCapacity(favourites);
  return [...favourites, { ...favourite, inWidget }];
}

function patchFavourite(
  favourites: Favourite[],
  stop: StopReference,
  patch: Partial<Favourite>,
): Favourite[] {
  return favourites.map(favourite =>
    matchesStoredStop(favourite, stop) ? { ...favourite, ...patch } : favourite,
  );
}

export function createFavouriteActions(
  updateCollection: UpdateCollection,
): FavouriteActions {
  return {
    addFavourite: stop =>
      updateCollection('favourites', favourites =>
        insertFavourite(favourites, {
          ...createStoredStop(stop),
          order: (favourites.at(-1)?.order ?? -1) + 1,
          inWidget: true,
          lineFilter: [],
        }),
      ),

    removeFavourite: stop =>
      updateCollection('favourites', favourites =>
        favourites.filter(favourite => !matchesStoredStop(favourite, stop)),
      ),

    restoreFavourite: favourite =>
      updateCollection('favourites', favourites =>
        insertFavourite(favourites, favourite),
      ),

    moveFavourite: (fromIndex, toIndex) =>
      updateCollection('favourites', favourites => {
        const nextFavourites = [...favourites];
        const movedFavourites = nextFavourites.splice(fromIndex, 1);
        nextFavourites.splice(toIndex, 0, ...movedFavourites);
        return nextFavourites.map((favourite, order) =>
          favourite.order === order ? favourite : { ...favourite, order },
        );
      }),

    setFavouriteInWidget: (stop, inWidget) =>
      updateCollection('favourites', favourites => {
        const nextFavourites = patchFavourite(favourites, stop, { inWidget });
        const exceedsLimit =
          countWidgetFavourites(nextFavourites) > MAX_WIDGET_FAVOURITE_COUNT;
        return inWidget && exceedsLimit ? 'limitReached' : nextFavourites;
      }),

    setLineFilter: (stop, lineFilter) =>
      updateCollection('favourites', favourites =>
        patchFavourite(favourites, stop, { lineFilter }),
      ),
  };
}
