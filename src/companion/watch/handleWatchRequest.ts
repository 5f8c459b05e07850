import type { DataLayer } from '../../data/DataLayer';
import { createDisruptionsQuery } from '../../data/disruptions/disruptionsQuery';
import { fetchLiveJourney } from '../../data/journeys/journeyQuery';
import { fetchResponse } from '../../data/providerQuery';
import { isJourneyRefreshable } from '../../domain/guidance/guidance';
import { fetchRows, type BoardExtent } from '../boardSource';
import { createStopQuery, type BoardQuery } from '../snapshot/boardQuery';
import { buildBoardSnapshot } from '../snapshot/buildBoardSnapshot';
import { createUpdateTime } from '../snapshot/payloadTime';
import { getErrorCode } from '../snapshot/sourceResult';
import {
  PAYLOAD_VERSION,
  type BoardReply,
  type JourneyReply,
  type WatchReplyBody,
} from '../types';
import { updateCompanions, updateWatch } from '../updateCompanions';
import { buildDisruptionsReply } from './buildDisruptionsReply';
import { buildErrorReply, buildNearbyReply } from './buildReplies';
import { buildWatchJourney } from './buildWatchJourney';
import { fetchGlance } from './fetchGlance';
import { fetchNearbyStops } from './fetchNearbyStops';
import { parseWatchRequest } from './parseWatchRequest';
import { limitRows, MAX_REPLY_BYTES, serializePayload } from './payloadSize';

/** The watch repeats a board request every 5 minutes, so one page is enough. */
const BOARD_EXTENT: BoardExtent = { rowCount: 20 };
const MAX_BOARD_ROW_COUNT = 40;

async function fetchBoardReply(
  dataLayer: DataLayer,
  query: BoardQuery,
): Promise<BoardReply> {
  const value = await fetchRows(dataLayer, query, BOARD_EXTENT);
  const board = buildBoardSnapshot(query, { status: 'fulfilled', value });
  return {
    type: 'board',
    board: limitRows(board, MAX_REPLY_BYTES, MAX_BOARD_ROW_COUNT),
  };
}

async function fetchJourneyReply(
  dataLayer: DataLayer,
  journeyId: string,
): Promise<JourneyReply> {
  const { clock } = dataLayer.services;
  const userData = dataLayer.userDataStore.getState();
  const savedJourney = userData.savedJourneys.find(
    ({ id }) => id === journeyId,
  );
  const journey =
    savedJourney && isJourneyRefreshable(savedJourney, clock.getCurrentTime())
      ? await fetchLiveJourney(dataLayer, savedJourney)
      : savedJourney;
  // The watch's list of journeys comes from the state.
  await updateWatch(dataLayer);
  const now = clock.getCurrentTime();
  return {
    type: 'journey',
    updatedAt: createUpdateTime(now),
    journey: journey ? buildWatchJourney(journey, userData, now) : null,
  };
}

async function buildReply(
  dataLayer: DataLayer,
  requestJson: string,
): Promise<WatchReplyBody> {
  await dataLayer.hydration;
  const userData = dataLayer.userDataStore.getState();
  const request = parseWatchRequest(requestJson);
  const needsUserData = request.type === 'state' || request.type === 'journey';
  if (needsUserData && userData.hydrationStatus !== 'hydrated') {
    return buildErrorReply('unavailable');
  }
  switch (request.type) {
    case 'board':
      return fetchBoardReply(
        dataLayer,
        createStopQuery(request.stop, request.direction, userData.favourites),
      );
    case 'nearby':
      return buildNearbyReply(
        await fetchNearbyStops(dataLayer, request.position),
        dataLayer.services.clock.getCurrentTime(),
      );
    case 'disruptions': {
      const query = createDisruptionsQuery(dataLayer, 'active');
      return buildDisruptionsReply(
        await fetchResponse(dataLayer, query),
        userData,
      );
    }
    case 'journey':
      return fetchJourneyReply(dataLayer, request.journeyId);
    case 'glance':
      return fetchGlance(dataLayer, request.position);
    case 'state':
      await updateCompanions(dataLayer, 'watch');
      return { type: 'state' };
    case 'error':
      return request;
  }
}

/** Resolves with the JSON of a WatchReply; an error becomes an error reply. */
export async function handleWatchRequest(
  dataLayer: DataLayer,
  requestJson: string,
): Promise<string> {
  const body = await buildReply(dataLayer, requestJson).catch(error =>
    buildErrorReply(getErrorCode(error)),
  );
  return serializePayload({ version: PAYLOAD_VERSION, ...body });
}
