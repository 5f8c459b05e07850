import { Platform } from 'react-native';
import type { TravelProvider } from '../services/TravelProvider';
import type { Clock, Services } from '../services';
import { nativeSharedStore, nativeWatchChannel } from './companion';
import { createNativeDeepLinkService } from './createNativeDeepLinkService';
import { appInfo, hasMapsApiKey } from './environment';
import { GoogleMapView } from './map/GoogleMapView';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';
import { nativeContactService } from './nativeContactService';
import { nativeDirectionsService } from './nativeDirectionsService';
import { nativeLocationService } from './nativeLocationService';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeShareService } from './nativeShareService';
import { nativeStorage } from './nativeStorage';
import { nativeVibrationService } from './nativeVibrationService';
import { createAndroidPermissionService } from './permissions/createAndroidPermissionService';
import { createIosPermissionService } from './permissions/createIosPermissionService';
import { AndroidTimePicker } from './timePicker/AndroidTimePicker';
import { IosTimePicker } from './timePicker/IosTimePicker';

export function createNativeServices(
  createTravelProvider: (clock: Clock) => TravelProvider,
): Services {
  const isIos = Platform.OS === 'ios';
  const clock: Clock = { getCurrentTime: () => Date.now() };
  return {
    appInfo,
    travelProvider: createTravelProvider(clock),
    storage: nativeStorage,
    clock,
    networkMonitor: nativeNetworkMonitor,
    appStateMonitor: nativeAppStateMonitor,
    locationService: nativeLocationService,
    contactService: nativeContactService,
    permissionService: isIos
      ? createIosPermissionService()
      : createAndroidPermissionService(),
    deepLinkService: createNativeDeepLinkService(),
    shareService: nativeShareService,
    directionsService: nativeDirectionsService,
    vibrationService: nativeVibrationService,
    sharedStore: nativeSharedStore,
    watchChannel: nativeWatchChannel,
    // Both Maps SDKs terminate the app when a map is created without a key.
    MapView: hasMapsApiKey ? GoogleMapView : null,
    TimePicker: isIos ? IosTimePicker : AndroidTimePicker,
  };
}
