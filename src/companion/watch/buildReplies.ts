import type { NearbyStop } from '../../domain/nearby/nearbyStops';
import { NEARBY_RADIUS_METERS } from '../../domain/limits';
import { formatDistance } from '../../i18n/formatTransit';
import { i18n } from '../../i18n/i18n';
import { createUpdateTime } from '../snapshot/payloadTime';
import type { ErrorReply, NearbyReply, WatchErrorCode } from '../types';
import { buildWatchStop } from './buildWatchStop';

const NEARBY_STOP_COUNT = 5;

export function formatNoNearbyStops(): string {
  return i18n.t('companion.nearby.empty', {
    distance: formatDistance(NEARBY_RADIUS_METERS),
  });
}

export function buildNearbyReply(
  nearbyStops: NearbyStop[],
  now: number,
): NearbyReply {
  return {
    type: 'nearby',
    updatedAt: createUpdateTime(now),
    stops: nearbyStops
      .slice(0, NEARBY_STOP_COUNT)
      .map(({ stop, distanceMeters }) =>
        buildWatchStop(stop, formatDistance(distanceMeters)),
      ),
    emptyText: formatNoNearbyStops(),
  };
}

export function buildErrorReply(code: WatchErrorCode): ErrorReply {
  return { type: 'error', code, errorText: i18n.t(`companion.errors.${code}`) };
}
