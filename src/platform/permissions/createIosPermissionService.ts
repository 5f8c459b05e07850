import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../services';
import { convertPermissionStatus } from './convertPermissionStatus';

const IOS_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  contacts: PERMISSIONS.IOS.CONTACTS,
};

async function refineLocationStatus(
  status: PermissionStatus,
): Promise<PermissionStatus> {
  if (status === 'granted') {
    return (await checkLocationAccuracy()) === 'reduced' ? 'limited' : status;
  }
  if (status === 'blocked') {
    // iOS also reports a denial when Location Services are off for all apps.
    // requestAuthorization distinguishes the two, and does not prompt after a denial.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? 'unavailable' : status;
  }
  return status;
}

async function getStatus(
  name: PermissionName,
  checkOrRequest: typeof check,
): Promise<PermissionStatus> {
  const status = convertPermissionStatus(
    await checkOrRequest(IOS_PERMISSIONS[name]),
  );
  return name === 'location' ? refineLocationStatus(status) : status;
}

export function createIosPermissionService(): PermissionService {
  return {
    checkPermission: name => getStatus(name, check),
    requestPermission: name => getStatus(name, request),
    openSettings: () => openSettings('application'),
    openLocationSettings: () => openSettings('application'),
  };
}
