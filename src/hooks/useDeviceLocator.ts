import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../domain/types';
import { usePermission } from './usePermission';
import { isApproximatePosition } from '../services/isApproximatePosition';
import { isPermissionGranted } from '../services/isPermissionGranted';
import {
  useServices,
  type LocationService,
  type PermissionStatus,
} from '../services';
import {
  LOCATION_ERROR_BY_PERMISSION,
  type LocationErrorKind,
} from '../services/locationErrors';

export interface LocationFix extends Coordinates {
  isApproximate: boolean;
}

export interface DeviceLocator {
  /** Requests the permission where needed, then one position. */
  locateDevice: () => void;
  isLocating: boolean;
  errorKind: LocationErrorKind | null;
  dismissError: () => void;
}

async function getLocationFix(
  locationService: LocationService,
  status: PermissionStatus,
): Promise<LocationFix | LocationErrorKind> {
  const permissionErrorKind = LOCATION_ERROR_BY_PERMISSION[status];
  if (permissionErrorKind !== null) {
    return permissionErrorKind;
  }
  const { position, errorKind } = await locationService.getCurrentPosition();
  if (position === null) {
    return errorKind;
  }
  const { lat, lon } = position;
  return { lat, lon, isApproximate: isApproximatePosition(position, status) };
}

/** `onLocated` is not called when the traveller has left the screen meanwhile. */
export function useDeviceLocator(
  onLocated: (fix: LocationFix) => void,
): DeviceLocator {
  const { locationService, permissionService, appStateMonitor } = useServices();
  const { status, requestPermission } = usePermission('location');
  const [errorKind, setErrorKind] = useState<LocationErrorKind | null>(null);

  const { mutate, reset, isPending } = useMutation({
    mutationFn: async (pendingStatus: Promise<PermissionStatus>) =>
      getLocationFix(locationService, await pendingStatus),
  });
  useFocusEffect(useCallback(() => reset, [reset]));

  function handleResult(result: LocationFix | LocationErrorKind): void {
    if (typeof result === 'string') {
      setErrorKind(result);
    } else {
      setErrorKind(null);
      onLocated(result);
    }
  }

  function startAttempt({ canPrompt }: { canPrompt: boolean }): void {
    if (!isPending) {
      mutate(
        canPrompt
          ? requestPermission()
          : permissionService.checkPermission('location'),
        {
          onSuccess: handleResult,
        },
      );
    }
  }

  // The traveller may have removed the cause in the system settings.
  const handleAppStateChange = useEffectEvent((isActive: boolean) => {
    if (isActive && errorKind !== null) {
      startAttempt({ canPrompt: false });
    }
  });
  useEffect(
    () =>
      appStateMonitor.addListener(isActive => handleAppStateChange(isActive)),
    [appStateMonitor],
  );

  return {
    locateDevice: () =>
      startAttempt({ canPrompt: !isPermissionGranted(status) }),
    isLocating: isPending,
    errorKind,
    dismissError() {
      reset();
      setErrorKind(null);
    },
  };
}
