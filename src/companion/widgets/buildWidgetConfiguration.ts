import type { TravelProvider } from '../../services/TravelProvider';
import { MAX_WIDGET_FAVOURITE_COUNT } from '../../domain/limits';
import type { Favourite } from '../../domain/types';
import {
  createBoardRequest,
  createFavouriteQuery,
  getBoardKey,
} from '../snapshot/boardQuery';
import { PAYLOAD_VERSION, type WidgetConfiguration } from '../types';

export const DISRUPTIONS_REQUEST_KEY = 'disruptions';

type RequestFactory = Pick<
  TravelProvider,
  'prepareBoardRequest' | 'prepareDisruptionsRequest'
>;

/** Returns the favourites chosen for the widgets, else the first favourite. */
function selectWidgetFavourites(favourites: Favourite[]): Favourite[] {
  const chosenFavourites = favourites.filter(({ inWidget }) => inWidget);
  return chosenFavourites.length > 0
    ? chosenFavourites.slice(0, MAX_WIDGET_FAVOURITE_COUNT)
    : favourites.slice(0, 1);
}

export function buildWidgetConfiguration(
  travelProvider: RequestFactory,
  allFavourites: Favourite[],
): WidgetConfiguration {
  const favourites = selectWidgetFavourites(allFavourites);
  const sources = [
    ...favourites.map(createFavouriteQuery).map(query => ({
      key: getBoardKey(query),
      request: travelProvider.prepareBoardRequest(createBoardRequest(query)),
    })),
    {
      key: DISRUPTIONS_REQUEST_KEY,
      request: travelProvider.prepareDisruptionsRequest(),
    },
  ];
  const requests = sources.flatMap(({ key, request }) =>
    request === null ? [] : [{ key, ...request }],
  );
  return { version: PAYLOAD_VERSION, requests, favourites };
}
