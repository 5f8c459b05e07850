import type { ComponentType } from 'react';
import type { TravelProvider } from './TravelProvider';
import type { SharedStore, WatchChannel } from './companion';
import type {
  AppStateMonitor,
  Clock,
  ContactService,
  DeepLinkService,
  KeyValueStorage,
  LocationService,
  NetworkMonitor,
  PermissionService,
  ShareService,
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
  sharedStore: SharedStore;
  watchChannel: WatchChannel;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
