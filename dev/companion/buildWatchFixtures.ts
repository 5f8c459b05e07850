import { MAX_POSITION_AGE_SECONDS } from '../../src/companion';
import {
  createFavouriteQuery,
  type BoardQuery,
} from '../../src/companion/snapshot/boardQuery';
import { buildBoardSnapshot } from '../../src/companion/snapshot/buildBoardSnapshot';
import { convertToEpochSeconds } from '../../src/companion/snapshot/payloadTime';
import {
  PAYLOAD_VERSION,
  type BoardReply,
  type GlanceReply,
  type WatchReply,
  type WatchReplyBody,
  type WatchRequest,
  type WatchState,
} from '../../src/companion/types';
import { buildDisruptionsReply } from '../../src/companion/watch/buildDisruptionsReply';
import { buildGlanceConfiguration } from '../../src/companion/watch/buildGlanceConfiguration';
import {
  buildErrorReply,
  buildNearbyReply,
  formatNoNearbyStops,
} from '../../src/companion/watch/buildReplies';
import { buildWatchState } from '../../src/companion/watch/buildWatchState';
import { selectNearbyStops } from '../../src/domain/nearby/nearbyStops';
import { createStopReference } from '../../src/domain/places/stop';
import type { Disruption } from '../../src/domain/types';
import { EMPTY_USER_DATA, type UserData } from '../../src/store/UserData';
import { buildFixtureSnapshot, createBoardResult } from './buildWidgetFixtures';
import { createClosedPhone } from './createClosedPhone';
import {
  departuresByStopId,
  disruptions,
  favourites,
  FIXTURE_TIME,
  nearbyStops,
  watchPosition,
} from './fixtureData';
import { savedJourneys } from './fixtureJourneys';

const version = PAYLOAD_VERSION;
const epochSeconds = convertToEpochSeconds(FIXTURE_TIME);
const query = createFavouriteQuery(favourites[0]);
const fullUserData = { ...EMPTY_USER_DATA, favourites, savedJourneys };

function buildBoardReply(
  overrides: Partial<BoardQuery>,
  departures = departuresByStopId[query.stop.id],
): BoardReply {
  const board = buildBoardSnapshot(
    { ...query, ...overrides },
    createBoardResult(departures),
  );
  return { type: 'board', board };
}

function buildListReply(items: Disruption[]): WatchReplyBody {
  const value = { disruptions: items, isComplete: true };
  return buildDisruptionsReply(
    { value, receivedAt: FIXTURE_TIME },
    fullUserData,
  );
}

function buildState(userData: UserData): WatchState {
  const { travelProvider } = createClosedPhone().dataLayer.services;
  return buildWatchState(
    userData,
    buildFixtureSnapshot({ favourites: userData.favourites }),
    buildGlanceConfiguration(travelProvider, userData.favourites),
    FIXTURE_TIME,
  );
}

function buildRequests(): Record<string, WatchRequest> {
  const stop = createStopReference(query.stop);
  return {
    'request-board': { version, type: 'board', stop, direction: 'departures' },
    'request-nearby': { version, type: 'nearby', position: watchPosition },
    'request-disruptions': { version, type: 'disruptions' },
    'request-journey': {
      version,
      type: 'journey',
      journeyId: savedJourneys[1].id,
    },
    'request-glance': {
      version,
      type: 'glance',
      position: { ...watchPosition, epochSeconds },
    },
    'request-glance-no-position': { version, type: 'glance', position: null },
    'request-state': { version, type: 'state' },
  };
}

function buildReplies(): Record<string, WatchReply> {
  const { snapshot, updatedAt, journeys } = buildState(fullUserData);
  const glance: GlanceReply = {
    type: 'glance',
    positionExpiryEpochSeconds: epochSeconds + MAX_POSITION_AGE_SECONDS,
    board: snapshot.boards[0],
    emptyText: formatNoNearbyStops(),
    disruptions: snapshot.disruptions,
  };
  const bodies: Record<string, WatchReplyBody> = {
    'reply-board': buildBoardReply({}),
    'reply-board-arrivals': buildBoardReply({ direction: 'arrivals' }),
    'reply-board-filtered': buildBoardReply({
      lineFilter: [{ mode: 'tram', line: '12', destination: 'Amstelstation' }],
    }),
    'reply-board-empty': buildBoardReply({}, []),
    'reply-nearby': buildNearbyReply(
      selectNearbyStops(nearbyStops, watchPosition),
      FIXTURE_TIME,
    ),
    'reply-nearby-empty': buildNearbyReply([], FIXTURE_TIME),
    'reply-disruptions': buildListReply(disruptions),
    'reply-disruptions-empty': buildListReply([]),
    'reply-journey': { type: 'journey', updatedAt, journey: journeys[1] },
    'reply-glance': glance,
    'reply-glance-station': { ...glance, board: snapshot.boards[1] },
    'reply-glance-no-stop': { ...glance, board: null },
    'reply-state': { type: 'state' },
    'reply-error-offline': buildErrorReply('offline'),
    'reply-error-unavailable': buildErrorReply('unavailable'),
    'reply-error-not-configured': buildErrorReply('notConfigured'),
    'reply-error-unsupported-version': buildErrorReply('unsupportedVersion'),
  };
  return Object.fromEntries(
    Object.entries(bodies).map(([name, body]) => [name, { version, ...body }]),
  );
}

export function buildWatchFixtures(): Record<string, unknown> {
  return {
    'state-full': buildState(fullUserData),
    'state-empty': buildState(EMPTY_USER_DATA),
    ...buildRequests(),
    ...buildReplies(),
  };
}
