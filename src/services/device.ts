import type { Coordinates, StreetMode } from '../domain/types';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isActive(): boolean;
  /** Calls `listener` when the app enters the foreground or the background. */
  addListener(listener: (isActive: boolean) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'contacts';

/**
 * "requestable": not asked yet, or denied while the system still allows a prompt.
 * "blocked": only the system settings can grant it.
 * "limited": approximate location, or a subset of the contacts.
 * "unavailable": the device has the capability switched off or lacks it.
 */
export type PermissionStatus =
  'granted' | 'limited' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Opens the device's location switch, where the platform has a link to it. */
  openLocationSettings(): Promise<void>;
}

export interface DevicePosition extends Coordinates {
  accuracyMeters: number;
}

export type PositionErrorKind =
  'permissionDenied' | 'servicesDisabled' | 'timeout';

export type LocationResult =
  | { position: DevicePosition; errorKind: null }
  | { position: null; errorKind: PositionErrorKind };

/** Never prompts for permission; PermissionService does. */
export interface LocationService {
  getCurrentPosition(): Promise<LocationResult>;
  /** Calls `listener` when the device has moved or positioning fails. */
  watchPosition(listener: (result: LocationResult) => void): Unsubscribe;
}

/** Missing fields are empty strings. `street` can hold the complete address. */
export interface PostalAddress {
  street: string;
  postcode: string;
  town: string;
}

export interface Contact {
  id: string;
  name: string;
  postalAddresses: PostalAddress[];
}

export interface ContactService {
  getContacts(): Promise<Contact[]>;
}

export interface DeepLinkService {
  getInitialUrl(): Promise<string | null>;
  addListener(listener: (url: string) => void): Unsubscribe;
  openExternalUrl(url: string): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
}

export interface DirectionsRequest {
  /** Null starts at the device's position. */
  from: Coordinates | null;
  to: Coordinates;
  mode: StreetMode;
}

export interface DirectionsService {
  /** Opens the phone's own maps app. Rejects when no app accepts the route. */
  openDirections(request: DirectionsRequest): Promise<void>;
}

export interface VibrationService {
  vibrateDevice(): void;
}
