import { useEffect, useState } from 'react';
import type { Coordinates } from '../../../domain/types';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services';
import { isPermissionGranted } from '../../../services/isPermissionGranted';

/** Follows the device while the screen is visible. It never prompts for permission. */
export function useDevicePosition(isEnabled: boolean): Coordinates | null {
  const { locationService } = useServices();
  const { status } = usePermission('location');
  const isWatching =
    useIsScreenVisible() && isEnabled && isPermissionGranted(status);
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (isWatching) {
      setPosition(null);
      return locationService.watchPosition(result =>
        setPosition(result.position),
      );
    }
  }, [isWatching, locationService]);

  return isWatching ? position : null;
}
