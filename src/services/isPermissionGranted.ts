import type { PermissionStatus } from './device';

export function isPermissionGranted(status: PermissionStatus | null): boolean {
  return status === 'granted' || status === 'limited';
}
