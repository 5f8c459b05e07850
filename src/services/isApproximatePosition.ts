import type { DevicePosition, PermissionStatus } from './device';

/** Beyond this accuracy, the position is likely to be in another street. */
const MAX_EXACT_ACCURACY_METERS = 100;

export function isApproximatePosition(
  { accuracyMeters }: DevicePosition,
  status: PermissionStatus,
): boolean {
  return status === 'limited' || accuracyMeters > MAX_EXACT_ACCURACY_METERS;
}
