import { findFavourite } from '../../domain/boards/favourites';
import { NEARBY_RADIUS_METERS } from '../../domain/limits';
import type {
  BoardDirection,
  Coordinates,
  StopReference,
} from '../../domain/types';
import type { Services } from '../../services';
import { loadCollection, loadUserData, type UserData } from '../../store';
import {
  createBoardRequest,
  createStopReference,
} from '../snapshot/boardQuery';
import { buildBoardSnapshot } from '../snapshot/buildBoardSnapshot';
import { buildDisruptionSummary } from '../snapshot/buildDisruptionSummary';
import { getErrorCode } from '../snapshot/sourceResult';
import {
  PAYLOAD_VERSION,
  type BoardSnapshot,
  type WatchReplyBody,
} from '../types';
import { refreshWidgets } from '../widgets/refreshWidgets';
import { SNAPSHOT_KEY } from '../widgets/widgetStore';
import { buildDisruptionsReply } from './buildDisruptionsReply';
import {
  buildErrorReply,
  buildGlanceReply,
  buildNearbyReply,
} from './buildReplies';
import { parseWatchRequest } from './parseWatchRequest';
import { serializePayload } from './payloadSize';
import { pushWatchState } from './pushWatchState';

export type WatchServices = Pick<
  Services,
  'travelProvider' | 'storage' | 'sharedStore' | 'watchChannel' | 'clock'
>;

async function requestBoard(
  { travelProvider, storage, clock }: WatchServices,
  stop: StopReference,
  direction: BoardDirection,
): Promise<BoardSnapshot> {
  const favourites = await loadCollection(storage, 'favourites');
  const favourite = findFavourite(favourites, stop);
  const query = { stop, direction, lineFilter: favourite?.lineFilter ?? [] };
  const board = await travelProvider.getDepartures(createBoardRequest(query));
  return buildBoardSnapshot(query, board.departures, clock.getCurrentTime());
}

async function requestNearestBoard(
  services: WatchServices,
  position: Coordinates,
): Promise<BoardSnapshot | null> {
  const stops = await services.travelProvider.getNearbyStops(
    position,
    NEARBY_RADIUS_METERS,
  );
  return stops.length === 0
    ? null
    : requestBoard(services, createStopReference(stops[0]), 'departures');
}

/** A glance without a position shows the snapshot, which may have no widget to refresh it. */
async function sendState(services: WatchServices): Promise<void> {
  const getUserData = (): Promise<UserData> => loadUserData(services.storage);
  const sentSnapshotJson = await services.sharedStore.readItem(SNAPSHOT_KEY);
  await pushWatchState(services, getUserData, { isForced: true });
  await refreshWidgets(services);
  if (
    (await services.sharedStore.readItem(SNAPSHOT_KEY)) !== sentSnapshotJson
  ) {
    await pushWatchState(services, getUserData);
  }
}

async function buildReply(
  services: WatchServices,
  requestJson: string,
): Promise<WatchReplyBody> {
  const { travelProvider, clock } = services;
  const request = parseWatchRequest(requestJson);
  switch (request.type) {
    case 'board': {
      const board = await requestBoard(
        services,
        request.stop,
        request.direction,
      );
      return { type: 'board', board };
    }
    case 'nearby': {
      const stops = await travelProvider.getNearbyStops(
        request.position,
        NEARBY_RADIUS_METERS,
      );
      return buildNearbyReply(stops, request.position, clock.getCurrentTime());
    }
    case 'disruptions': {
      const { disruptions } = await travelProvider.getDisruptions('active');
      return buildDisruptionsReply(disruptions, clock.getCurrentTime());
    }
    case 'glance': {
      const [board, [disruptions]] = await Promise.all([
        requestNearestBoard(services, request.position),
        Promise.allSettled([
          travelProvider
            .getDisruptions('active')
            .then(list => list.disruptions),
        ]),
      ]);
      const now = clock.getCurrentTime();
      return buildGlanceReply(
        board,
        buildDisruptionSummary(disruptions, now),
        now,
      );
    }
    case 'state':
      await sendState(services);
      return { type: 'state' };
    case 'error':
      return request;
  }
}

/** Resolves with the JSON of a WatchReply; a failure becomes an error reply. */
export async function handleWatchRequest(
  services: WatchServices,
  requestJson: string,
): Promise<string> {
  const body = await buildReply(services, requestJson).catch(error =>
    buildErrorReply(getErrorCode(error)),
  );
  return serializePayload({ version: PAYLOAD_VERSION, ...body });
}
