import { useEffect, useRef, useState } from 'react';
import { isWithinDistance } from '../../../domain/places/geometry';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePermission } from '../../../hooks/usePermission';
import { isPermissionGranted } from '../../../services/isPermissionGranted';
import {
  useServices,
  type DevicePosition,
  type LocationResult,
} from '../../../services';
import {
  LOCATION_ERROR_BY_PERMISSION,
  type LocationErrorKind,
} from '../../../services/locationErrors';

const MAX_RETURN_OFFSET_METERS = 100;
/** The first fix after a return can be a cached one. A moving vehicle takes smaller steps. */
const MAX_STEP_METERS = 400;

interface WatchedPosition {
  /** Null until the first fix. */
  position: DevicePosition | null;
  /** Counts the returns to the screen at another location. */
  relocationCount: number;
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
  const lastPositionRef = useRef<DevicePosition | null>(null);
  const [relocationCount, setRelocationCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (isVisible && status === 'requestable' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      void requestPermission();
    }
  }, [isVisible, requestPermission, status]);

  useEffect(() => {
    if (!isVisible || !isGranted) {
      return;
    }
    let isFirstFix = true;
    // A new watch keeps the last position on screen, but not the last error.
    setResult(lastResult => (lastResult?.position ? lastResult : null));
    return locationService.watchPosition(newResult => {
      const { position } = newResult;
      setResult(newResult);
      if (position === null) {
        return;
      }
      const maxStepMeters = isFirstFix
        ? MAX_RETURN_OFFSET_METERS
        : MAX_STEP_METERS;
      const lastPosition = lastPositionRef.current ?? position;
      if (!isWithinDistance(lastPosition, position, maxStepMeters)) {
        setRelocationCount(count => count + 1);
      }
      isFirstFix = false;
      lastPositionRef.current = position;
    });
  }, [isGranted, isVisible, locationService, retryCount]);

  function restartWatch(): void {
    setRetryCount(count => count + 1);
  }

  const permissionErrorKind = status && LOCATION_ERROR_BY_PERMISSION[status];
  return {
    position: result?.position ?? null,
    relocationCount,
    errorKind: permissionErrorKind ?? result?.errorKind ?? null,
    isPermissionLimited: status === 'limited',
    retryPositioning: isGranted ? restartWatch : requestPermission,
  };
}
