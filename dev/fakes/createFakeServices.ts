import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { type UserData } from '../../src/store';
import {
  createFakeAppStateMonitor,
  type FakeAppStateMonitor,
} from './createFakeAppStateMonitor';
import { createFakeClock, type FakeClock } from './createFakeClock';
import {
  createFakeContactService,
  type FakeContactService,
} from './createFakeContactService';
import {
  createFakeDeepLinkService,
  type FakeDeepLinkService,
} from './createFakeDeepLinkService';
import {
  createFakeDirectionsService,
  type FakeDirectionsService,
} from './createFakeDirectionsService';
import {
  createFakeLocationService,
  type FakeLocationService,
  type FakePosition,
} from './createFakeLocationService';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './createFakeNetworkMonitor';
import {
  createFakePermissionService,
  type FakePermissionService,
  type PermissionStatuses,
} from './createFakePermissionService';
import {
  createFakeSharedStore,
  type FakeSharedStore,
} from './createFakeSharedStore';
import {
  createFakeShareService,
  type FakeShareService,
} from './createFakeShareService';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import {
  createFakeVibrationService,
  type FakeVibrationService,
} from './createFakeVibrationService';
import {
  createFakeWatchChannel,
  type FakeWatchChannel,
} from './createFakeWatchChannel';
import { encodeUserData } from './encodeUserData';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeMapView } from './map/FakeMapView';
import {
  createFakeTravelProvider,
  type FakeTravelProvider,
} from './travel/createFakeTravelProvider';

export interface FakeServices extends Services {
  travelProvider: FakeTravelProvider;
  storage: FakeStorage;
  clock: FakeClock;
  networkMonitor: FakeNetworkMonitor;
  appStateMonitor: FakeAppStateMonitor;
  locationService: FakeLocationService;
  contactService: FakeContactService;
  permissionService: FakePermissionService;
  deepLinkService: FakeDeepLinkService;
  shareService: FakeShareService;
  directionsService: FakeDirectionsService;
  vibrationService: FakeVibrationService;
  sharedStore: FakeSharedStore;
  watchChannel: FakeWatchChannel;
}

/** The state of the device when the app starts. The default is a fresh install. */
export interface FakeServicesOptions {
  /** ISO 8601. The default is DEFAULT_CLOCK_START_TIME. */
  clockStartTime?: string;
  userData?: Partial<UserData>;
  /** Raw storage records, which replace the same keys of `userData`. */
  storageRecords?: Record<string, string>;
  /** The `zometeen://` link that starts the app. */
  link?: string;
  /** An omitted permission is "requestable", except location when `position` is set. */
  permissions?: Partial<PermissionStatuses>;
  position?: FakePosition;
  isOffline?: boolean;
  /** Runs before the app starts. */
  configure?: (services: FakeServices) => void;
}

export function createFakeServices(
  options: FakeServicesOptions = {},
): FakeServices {
  const clock = createFakeClock(options.clockStartTime);
  const travelProvider = createFakeTravelProvider(clock);
  const networkMonitor = createFakeNetworkMonitor(!options.isOffline);
  networkMonitor.addListener(isOnline =>
    travelProvider.setResponseMode(isOnline ? 'normal' : 'offline'),
  );
  const permissionService = createFakePermissionService({
    location: options.position ? 'granted' : 'requestable',
    ...options.permissions,
  });

  const services: FakeServices = {
    appInfo: { version, dataSourcesUrl: null },
    travelProvider,
    storage: createFakeStorage({
      ...encodeUserData(options.userData ?? {}),
      ...options.storageRecords,
    }),
    clock,
    networkMonitor,
    appStateMonitor: createFakeAppStateMonitor(),
    locationService: createFakeLocationService(
      permissionService,
      options.position,
    ),
    contactService: createFakeContactService(),
    permissionService,
    deepLinkService: createFakeDeepLinkService(options.link),
    shareService: createFakeShareService(),
    directionsService: createFakeDirectionsService(),
    vibrationService: createFakeVibrationService(),
    sharedStore: createFakeSharedStore(),
    watchChannel: createFakeWatchChannel(),
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
  };
  options.configure?.(services);
  return services;
}
