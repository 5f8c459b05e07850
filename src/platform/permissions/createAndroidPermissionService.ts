import { Linking } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../services';
import { convertPermissionStatus } from './convertPermissionStatus';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, READ_CONTACTS } =
  PERMISSIONS.ANDROID;

async function getStatus(
  name: PermissionName,
  checkOrRequest: typeof checkMultiple,
): Promise<PermissionStatus> {
  if (name === 'contacts') {
    const statuses = await checkOrRequest([READ_CONTACTS]);
    return convertPermissionStatus(statuses[READ_CONTACTS]);
  }
  // Android 12 ignores a request for fine location that omits coarse location.
  const statuses = await checkOrRequest([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const fineStatus = convertPermissionStatus(statuses[ACCESS_FINE_LOCATION]);
  const isApproximate =
    fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'limited' : fineStatus;
}

export function createAndroidPermissionService(): PermissionService {
  // Android reports "blocked" only as the result of a request, never of a check.
  const lastRequestResults = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = await getStatus(name, checkMultiple);
      const isStillBlocked =
        status === 'requestable' && lastRequestResults.get(name) === 'blocked';
      return isStillBlocked ? 'blocked' : status;
    },
    async requestPermission(name) {
      const status = await getStatus(name, requestMultiple);
      lastRequestResults.set(name, status);
      return status;
    },
    openSettings() {
      // The setting "Ask every time" allows prompts again without granting.
      lastRequestResults.clear();
      return openSettings('application');
    },
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
