import type { ComponentType } from 'react';
import type { TravelProvider } from './TravelProvider';
import type { SharedStore, WatchChannel } from './companion';
import type {
  AppStateMonitor,
  Clock,
  ContactService,
  DeepLinkService,
  DirectionsService,
  KeyValueStorage,
  LocationService,
  NetworkMonitor,
  PermissionService,
  ShareService,
  VibrationService,
} from './device';
import type { MapViewProps, TimePickerProps } from './views';

export interface AppInfo {
  version: string;
  /** The provider's page of data sources, from `.env`. */
  dataSourcesUrl: string | null;
}

/** Everything outside JavaScript that the app uses. An entry point creates it. */
export interface Services {
  appInfo: AppInfo;
  travelProvider: TravelProvider;
  storage: KeyValueStorage;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  locationService: LocationService;
  contactService: ContactService;
  permissionService: PermissionService;
  deepLinkService: DeepLinkService;
  shareService: ShareService;
  directionsService: DirectionsService;
  vibrationService: VibrationService;
  sharedStore: SharedStore;
  watchChannel: WatchChannel;
  /** Null when the build has no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
}
