import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import { SECOND_MS } from '../domain/time/time';
import type {
  PositionErrorKind,
  LocationResult,
  LocationService,
} from '../services';

const COMMON_OPTIONS = {
  // At a higher accuracy iOS withholds a single fix for up to 10 s.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  // Android: use the enabled providers instead of prompting to enable more.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

const POSITION_OPTIONS = {
  ...COMMON_OPTIONS,
  timeout: 10 * SECOND_MS,
  maximumAge: 30 * SECOND_MS,
};

const MIN_DISPLACEMENT_METERS = 20;
const WATCH_OPTIONS = {
  ...COMMON_OPTIONS,
  distanceFilter: MIN_DISPLACEMENT_METERS,
};

/** On iOS, POSITION_UNAVAILABLE with any other message means that there is no fix. */
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

function getErrorKind({ code, message }: GeoError): PositionErrorKind {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permissionDenied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'servicesDisabled';
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' ||
        message === IOS_SERVICES_DISABLED_MESSAGE
        ? 'servicesDisabled'
        : 'timeout';
    default:
      return 'timeout';
  }
}

function convertError(error: GeoError): LocationResult {
  return { position: null, errorKind: getErrorKind(error) };
}

function convertPosition({ coords }: GeoPosition): LocationResult {
  return {
    position: {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: coords.accuracy,
    },
    errorKind: null,
  };
}

function getCurrentPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => resolve(convertError(error)),
      POSITION_OPTIONS,
    ),
  );
}

export const nativeLocationService: LocationService = {
  getCurrentPosition,
  watchPosition(listener) {
    let needsFirstResult = true;

    function reportResult(result: LocationResult): void {
      needsFirstResult = false;
      listener(result);
    }

    // The library's watch has no timeout, and replays nothing to a second watcher.
    void getCurrentPosition().then(result => {
      if (needsFirstResult) {
        reportResult(result);
      }
    });
    const watchId = Geolocation.watchPosition(
      position => reportResult(convertPosition(position)),
      error => {
        // The watch continues after a lost fix, so the last position stays valid.
        if (getErrorKind(error) !== 'timeout') {
          reportResult(convertError(error));
        }
      },
      WATCH_OPTIONS,
    );

    return () => {
      needsFirstResult = false;
      Geolocation.clearWatch(watchId);
    };
  },
};
