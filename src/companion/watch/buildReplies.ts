import { calculateDistanceMeters } from '../../domain/places/geometry';
import { NEARBY_RADIUS_METERS } from '../../domain/limits';
import type { Coordinates, Stop } from '../../domain/types';
import { formatDistance } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import { createUpdateTime } from '../snapshot/payloadTime';
import type {
  BoardSnapshot,
  DisruptionSummary,
  ErrorReply,
  GlanceReply,
  NearbyReply,
  WatchErrorCode,
} from '../types';
import { buildWatchStop } from './buildWatchStop';

const NEARBY_STOP_COUNT = 5;

function formatNoNearbyStops(): string {
  return i18n.t('companion.nearby.empty', {
    distance: formatDistance(NEARBY_RADIUS_METERS),
  });
}

/** `stops` must be sorted by their distance from `position`. */
export function buildNearbyReply(
  stops: Stop[],
  position: Coordinates,
  now: number,
): NearbyReply {
  return {
    type: 'nearby',
    updatedAt: createUpdateTime(now),
    stops: stops.slice(0, NEARBY_STOP_COUNT).map(stop => {
      const distanceMeters = calculateDistanceMeters(position, stop);
      return buildWatchStop(stop, formatDistance(distanceMeters));
    }),
    emptyText: formatNoNearbyStops(),
  };
}

export function buildGlanceReply(
  board: BoardSnapshot | null,
  disruptions: DisruptionSummary,
  now: number,
): GlanceReply {
  return {
    type: 'glance',
    updatedAt: createUpdateTime(now),
    board,
    emptyText: formatNoNearbyStops(),
    disruptions,
  };
}

export function buildErrorReply(code: WatchErrorCode): ErrorReply {
  return { type: 'error', code, errorText: i18n.t(`companion.errors.${code}`) };
}
