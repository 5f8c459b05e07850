import type { Coordinates } from '../../src/domain/types';
import type {
  PositionErrorKind,
  LocationResult,
  LocationService,
} from '../../src/services';
import { isPermissionGranted } from '../../src/services/isPermissionGranted';
import { createEmitter } from './createEmitter';
import type { FakePermissionService } from './createFakePermissionService';

export interface FakePosition extends Coordinates {
  accuracyMeters?: number;
}

/** About 200 m from Leidseplein in Amsterdam. */
const DEFAULT_POSITION: FakePosition = { lat: 52.3657, lon: 4.8815 };
const DEFAULT_ACCURACY_METERS = 10;

export interface FakeLocationService extends LocationService {
  /** Moves the device and clears the error of setErrorKind. */
  setPosition(position: FakePosition): void;
  setErrorKind(errorKind: PositionErrorKind): void;
  getWatcherCount(): number;
}

function createPositionResult({
  lat,
  lon,
  accuracyMeters = DEFAULT_ACCURACY_METERS,
}: FakePosition): LocationResult {
  return { position: { lat, lon, accuracyMeters }, errorKind: null };
}

export function createFakeLocationService(
  permissionService: FakePermissionService,
  initialPosition: FakePosition = DEFAULT_POSITION,
): FakeLocationService {
  const emitter = createEmitter<LocationResult>();
  let sensorResult = createPositionResult(initialPosition);

  function getResult(): LocationResult {
    const status = permissionService.getStatus('location');
    return isPermissionGranted(status)
      ? sensorResult
      : { position: null, errorKind: 'permissionDenied' };
  }

  function setResult(result: LocationResult): void {
    sensorResult = result;
    emitter.emitValue(getResult());
  }

  return {
    getCurrentPosition: async () => getResult(),
    watchPosition(listener) {
      listener(getResult());
      return emitter.addListener(listener);
    },
    setPosition: position => setResult(createPositionResult(position)),
    setErrorKind: errorKind => setResult({ position: null, errorKind }),
    getWatcherCount: emitter.getListenerCount,
  };
}
