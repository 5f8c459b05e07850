import {
  createFavouriteQuery,
  type BoardQuery,
} from '../../src/companion/snapshot/boardQuery';
import { buildBoardSnapshot } from '../../src/companion/snapshot/buildBoardSnapshot';
import {
  PAYLOAD_VERSION,
  type BoardReply,
  type WatchReply,
  type WatchReplyBody,
  type WatchRequest,
  type WatchState,
} from '../../src/companion/types';
import { buildDisruptionsReply } from '../../src/companion/watch/buildDisruptionsReply';
import {
  buildErrorReply,
  buildGlanceReply,
  buildNearbyReply,
} from '../../src/companion/watch/buildReplies';
import { buildWatchState } from '../../src/companion/watch/buildWatchState';
import { buildFixtureSnapshot } from './buildWidgetFixtures';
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
const query = createFavouriteQuery(favourites[0]);

function buildBoardReply(
  overrides: Partial<BoardQuery>,
  departures = departuresByStopId[query.stop.id],
): BoardReply {
  const boardQuery = { ...query, ...overrides };
  const board = buildBoardSnapshot(boardQuery, departures, FIXTURE_TIME);
  return { type: 'board', board };
}

function buildStates(): Record<string, WatchState> {
  return {
    'state-full': buildWatchState(
      { favourites, savedJourneys },
      buildFixtureSnapshot(),
      FIXTURE_TIME,
    ),
    'state-empty': buildWatchState(
      { favourites: [], savedJourneys: [] },
      buildFixtureSnapshot({ favourites: [] }),
      FIXTURE_TIME,
    ),
  };
}

function buildRequests(): Record<string, WatchRequest> {
  const { stop, direction } = query;
  return {
    'request-board': { version, type: 'board', stop, direction },
    'request-nearby': { version, type: 'nearby', position: watchPosition },
    'request-disruptions': { version, type: 'disruptions' },
    'request-glance': { version, type: 'glance', position: watchPosition },
    'request-state': { version, type: 'state' },
  };
}

function buildReplies(): Record<string, WatchReply> {
  const { boards, disruptions: summary } = buildFixtureSnapshot();
  const bodies: Record<string, WatchReplyBody> = {
    'reply-board': buildBoardReply({}),
    'reply-board-arrivals': buildBoardReply({ direction: 'arrivals' }),
    'reply-board-filtered': buildBoardReply({
      lineFilter: [{ mode: 'tram', line: '12', destination: 'Amstelstation' }],
    }),
    'reply-board-empty': buildBoardReply({}, []),
    'reply-nearby': buildNearbyReply(nearbyStops, watchPosition, FIXTURE_TIME),
    'reply-nearby-empty': buildNearbyReply([], watchPosition, FIXTURE_TIME),
    'reply-disruptions': buildDisruptionsReply(disruptions, FIXTURE_TIME),
    'reply-disruptions-empty': buildDisruptionsReply([], FIXTURE_TIME),
    'reply-glance': buildGlanceReply(boards[0], summary, FIXTURE_TIME),
    'reply-glance-no-stop': buildGlanceReply(null, summary, FIXTURE_TIME),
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
  return { ...buildStates(), ...buildRequests(), ...buildReplies() };
}
