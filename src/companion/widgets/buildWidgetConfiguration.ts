import type { RequestFactory } from '../../services/TravelProvider';
import { selectWidgetFavourites } from '../../domain/boards/favourites';
import type { TravellerInterests } from '../../domain/disruptions/disruptionList';
import { listTrainsAhead } from '../../domain/disruptions/disruptionMatches';
import type { UserData } from '../../store';
import {
  createBoardRequest,
  createFavouriteQuery,
  getBoardKey,
} from '../snapshot/boardQuery';
import { PAYLOAD_VERSION, type WidgetConfiguration } from '../types';

export const DISRUPTIONS_REQUEST_KEY = 'disruptions';

const MAX_JOURNEY_COUNT = 5;

type WidgetUserData = Pick<UserData, 'favourites' | 'savedJourneys'>;

/** The extension has little memory, so it gets only the trains of the next journeys. */
function selectInterests(
  { favourites, savedJourneys }: WidgetUserData,
  now: number,
): TravellerInterests {
  return {
    favourites,
    savedJourneys: savedJourneys
      .map(journey => ({
        departure: journey.departure,
        legs: listTrainsAhead(journey, now),
      }))
      .filter(({ legs }) => legs.length > 0)
      .slice(0, MAX_JOURNEY_COUNT),
  };
}

export function buildWidgetConfiguration(
  travelProvider: RequestFactory,
  userData: WidgetUserData,
  now: number,
): WidgetConfiguration {
  const favourites = selectWidgetFavourites(userData.favourites);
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
  return {
    version: PAYLOAD_VERSION,
    requests,
    favourites,
    interests: selectInterests(userData, now),
  };
}
