import { NEARBY_RADIUS_METERS } from '../../domain/limits';
import { createStopReference } from '../../domain/places/stop';
import type { Favourite, StopReference } from '../../domain/types';
import type { RequestFactory } from '../../services/TravelProvider';
import {
  createBoardRequest,
  createFavouriteQuery,
  getBoardKey,
} from '../snapshot/boardQuery';
import type { GlanceConfiguration } from '../types';

const PLACEHOLDER_STOP: StopReference = { id: '', name: '', lat: 0, lon: 0 };

export function buildGlanceConfiguration(
  requestFactory: RequestFactory,
  favourites: Favourite[],
): GlanceConfiguration {
  return {
    nearbyStopsRequest: requestFactory.prepareNearbyStopsRequest(
      PLACEHOLDER_STOP,
      NEARBY_RADIUS_METERS,
    ),
    boardRequest: requestFactory.prepareBoardRequest(
      createBoardRequest({ stop: PLACEHOLDER_STOP, direction: 'departures' }),
    ),
    disruptionsRequest: requestFactory.prepareDisruptionsRequest(),
    favourites: favourites.map(createFavouriteQuery).map(query => ({
      key: getBoardKey(query),
      stop: createStopReference(query.stop),
      isStation: query.stop.kind === 'station',
      lineFilter: query.lineFilter,
    })),
  };
}
