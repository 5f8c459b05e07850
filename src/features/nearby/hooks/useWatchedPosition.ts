import { useEffect, useRef, useState } from 'react';
import {
  LOCATION_ERROR_BY_PERMISSION,
  type LocationErrorKind,
} from '../../../components/states';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePermission } from '../../../hooks/usePermission';
import { isPermissionGranted } from '../../../services/isPermissionGranted';
import {
  useServices,
  type DevicePosition,
  type LocationResult,
} from '../../../services';

interface WatchedPosition {
  /** Null until the first fix. */
  position: DevicePosition | null;
  errorKind: LocationErrorKind | null;
  isPermissionLimited: boolean;
  /** Prompts for the permission, or restarts the watch once it is granted. */
  retryPositioning: () => void;
}

/** Prompts for permission once, then follows the device while the screen is visible. */
export function useWatchedPosition(): WatchedPosition {
  const { locationService } = useServices();
  const { status, requestPermission } = usePermission('location');
  const isGranted = isPermissionGranted(status);
  const isVisible = useIsScreenVisible();
  const hasPromptedRef = useRef(false);
  const [result, setResult] = useState<LocationResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (isVisible && status === 'requestable' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      void requestPermission();
    }
  }, [isVisible, requestPermission, status]);

  useEffect(() => {
    if (isVisible && isGranted) {
      // A new watch keeps the last position on screen, but not the last failure.
      setResult(lastResult => (lastResult?.position ? lastResult : null));
      return locationService.watchPosition(setResult);
    }
  }, [isGranted, isVisible, locationService, retryCount]);

  function restartWatch(): void {
    setRetryCount(count => count + 1);
  }

  const permissionErrorKind = status && LOCATION_ERROR_BY_PERMISSION[status];
  return {
    position: result?.position ?? null,
    errorKind: permissionErrorKind ?? result?.errorKind ?? null,
    isPermissionLimited: status === 'limited',
    retryPositioning: isGranted ? restartWatch : requestPermission,
  };
}
