import type { PermissionStatus, PositionErrorKind } from './device';

/** Why the device position is unknown. */
export type LocationErrorKind = PositionErrorKind | 'requestable';

export const LOCATION_ERROR_BY_PERMISSION: Record<
  PermissionStatus,
  LocationErrorKind | null
> = {
  granted: null,
  limited: null,
  requestable: 'requestable',
  blocked: 'permissionDenied',
  unavailable: 'servicesDisabled',
};
