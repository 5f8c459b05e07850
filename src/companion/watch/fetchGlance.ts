import type { DataLayer } from '../../data/DataLayer';
import { createDisruptionsQuery } from '../../data/disruptions/disruptionsQuery';
import { fetchResponse, getCachedResponse } from '../../data/providerQuery';
import type { Timestamped } from '../../data/responseCache';
import { selectWidgetFavourites } from '../../domain/boards/favourites';
import { i18n } from '../../i18n/i18n';
import { fetchRows, getCachedRows } from '../boardSource';
import { MAX_POSITION_AGE_SECONDS } from '../contract';
import {
  createFavouriteQuery,
  createStopQuery,
  type BoardQuery,
} from '../snapshot/boardQuery';
import { buildBoardSnapshot } from '../snapshot/buildBoardSnapshot';
import { buildDisruptionSummary } from '../snapshot/buildDisruptionSummary';
import { convertToEpochSeconds } from '../snapshot/payloadTime';
import type { SourceResult } from '../snapshot/sourceResult';
import type {
  BoardSnapshot,
  DisruptionSummary,
  GlanceReply,
  WatchPosition,
} from '../types';
import { formatNoNearbyStops } from './buildReplies';
import { fetchNearbyStops } from './fetchNearbyStops';
import { limitRows, MAX_GLANCE_BYTES } from './payloadSize';

type GlanceBoard = Omit<GlanceReply, 'type' | 'disruptions'>;

/** After an error, the snapshot is that of `cachedResponse`, with its own update time. */
async function buildSnapshotFromRequest<Value, Snapshot>(
  request: Promise<Timestamped<Value>>,
  cachedResponse: Timestamped<Value> | undefined,
  buildSnapshot: (
    result: SourceResult<Value>,
    previousSnapshot?: Snapshot,
  ) => Snapshot,
): Promise<Snapshot> {
  const [result] = await Promise.allSettled([request]);
  return result.status === 'rejected' && cachedResponse
    ? buildSnapshot(
        result,
        buildSnapshot({ status: 'fulfilled', value: cachedResponse }),
      )
    : buildSnapshot(result);
}

async function fetchBoardSnapshot(
  dataLayer: DataLayer,
  query: BoardQuery,
): Promise<BoardSnapshot> {
  const board = await buildSnapshotFromRequest(
    fetchRows(dataLayer, query),
    getCachedRows(dataLayer, query),
    (result, previousBoard?: BoardSnapshot) =>
      buildBoardSnapshot(query, result, previousBoard),
  );
  return limitRows(board, MAX_GLANCE_BYTES);
}

/** Returns null when `position` has expired or the stops around it are unknown. */
async function fetchNearestBoard(
  dataLayer: DataLayer,
  position: WatchPosition,
): Promise<GlanceBoard | null> {
  const { services, userDataStore } = dataLayer;
  const ageSeconds =
    convertToEpochSeconds(services.clock.getCurrentTime()) -
    position.epochSeconds;
  // The age is negative after the clock is set back.
  if (Math.abs(ageSeconds) >= MAX_POSITION_AGE_SECONDS) {
    return null;
  }
  const nearbyStops = await fetchNearbyStops(dataLayer, position).catch(
    () => null,
  );
  if (nearbyStops === null) {
    return null;
  }
  const stop = nearbyStops.at(0)?.stop;
  const query =
    stop &&
    createStopQuery(stop, 'departures', userDataStore.getState().favourites);
  return {
    positionExpiryEpochSeconds:
      position.epochSeconds + MAX_POSITION_AGE_SECONDS,
    board: query ? await fetchBoardSnapshot(dataLayer, query) : null,
    emptyText: formatNoNearbyStops(),
  };
}

async function fetchFavouriteBoard(dataLayer: DataLayer): Promise<GlanceBoard> {
  const favourite = selectWidgetFavourites(
    dataLayer.userDataStore.getState().favourites,
  ).at(0);
  return {
    positionExpiryEpochSeconds: null,
    board: favourite
      ? await fetchBoardSnapshot(dataLayer, createFavouriteQuery(favourite))
      : null,
    emptyText: i18n.t('companion.noFavourites'),
  };
}

function fetchDisruptionSummary(
  dataLayer: DataLayer,
): Promise<DisruptionSummary> {
  const query = createDisruptionsQuery(dataLayer, 'active');
  const interests = dataLayer.userDataStore.getState();
  return buildSnapshotFromRequest(
    fetchResponse(dataLayer, query),
    getCachedResponse(dataLayer, query),
    (result, previousSummary?: DisruptionSummary) =>
      buildDisruptionSummary(result, interests, previousSummary),
  );
}

/** The board and the disruptions fail separately, so this never rejects for a provider's error. */
export async function fetchGlance(
  dataLayer: DataLayer,
  position: WatchPosition | null,
): Promise<GlanceReply> {
  const disruptions = fetchDisruptionSummary(dataLayer);
  const nearestBoard =
    position && (await fetchNearestBoard(dataLayer, position));
  return {
    type: 'glance',
    ...(nearestBoard ?? (await fetchFavouriteBoard(dataLayer))),
    disruptions: await disruptions,
  };
}
