import { z } from 'zod/v3';
import { isSamePosition } from '../../domain/places/geometry';
import { MINUTE_MS } from '../../domain/time/time';
import type { DevicePosition, PositionErrorKind } from '../../services/device';
import { isApproximatePosition } from '../../services/isApproximatePosition';
import { isPermissionGranted } from '../../services/isPermissionGranted';
import { coordinatesSchema } from '../../store/persistence/commonSchemas';
import type { DataLayer } from '../DataLayer';
import type { ProviderQuery } from '../providerQuery';

export const POSITION_GROUP = 'planPosition';
const POSITION_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface PlanPosition extends DevicePosition {
  isApproximate: boolean;
}

type PositionResult =
  | { position: PlanPosition; errorKind: null }
  | { position: null; errorKind: PositionErrorKind };

const positionResultSchema = z.object({
  position: coordinatesSchema.extend({
    accuracyMeters: z.number(),
    isApproximate: z.boolean(),
  }),
  errorKind: z.null(),
});

/** The device position for planning. It never prompts for permission. */
export function createPositionQuery({
  services: { permissionService, locationService },
}: DataLayer): ProviderQuery<PositionResult> {
  return {
    key: [POSITION_GROUP],
    async loadValue({ previousValue }) {
      // Without permission, a position request on iOS can last until its timeout.
      const status = await permissionService.checkPermission('location');
      if (!isPermissionGranted(status)) {
        return { position: null, errorKind: 'permissionDenied' };
      }
      const { position, errorKind } =
        await locationService.getCurrentPosition();
      if (position === null) {
        return { position, errorKind };
      }
      // The drift of a resting device must not start a new plan.
      const { lat, lon } =
        previousValue?.position &&
        isSamePosition(previousValue.position, position)
          ? previousValue.position
          : position;
      const isApproximate = isApproximatePosition(position, status);
      return { position: { ...position, lat, lon, isApproximate }, errorKind };
    },
    refreshIntervalMs: POSITION_REFRESH_INTERVAL_MS,
    isPolled: true,
    cachePolicy: { schema: positionResultSchema, maxCount: 1 },
  };
}
