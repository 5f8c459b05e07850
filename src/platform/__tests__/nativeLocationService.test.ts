import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { nativeLocationService } from '../nativeLocationService';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    getCurrentPosition: jest.fn(),
    watchPosition: jest.fn(() => 7),
    clearWatch: jest.fn(),
  },
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    SETTINGS_NOT_SATISFIED: 5,
  },
}));

const LIBRARY_POSITION = {
  coords: { latitude: 52.36, longitude: 4.88, accuracy: 12 },
};
const POSITION_RESULT = {
  position: { lat: 52.36, lon: 4.88, accuracyMeters: 12 },
  errorKind: null,
};
const TIMEOUT_ERROR = { code: 3, message: 'Location request timed out' };

function getLastRequest(libraryFunction) {
  const [emitPosition, emitError, options] = libraryFunction.mock.lastCall;
  return { emitPosition, emitError, options };
}

function startPositionWatch() {
  const results = [];
  const unsubscribe = nativeLocationService.watchPosition(result =>
    results.push(result),
  );
  return {
    results,
    unsubscribe,
    singleRequest: getLastRequest(Geolocation.getCurrentPosition),
    watchRequest: getLastRequest(Geolocation.watchPosition),
  };
}

test('getCurrentPosition returns the coordinates and their accuracy', async () => {
  const result = nativeLocationService.getCurrentPosition();

  getLastRequest(Geolocation.getCurrentPosition).emitPosition(LIBRARY_POSITION);

  expect(await result).toEqual(POSITION_RESULT);
});

test.each([
  ['permissionDenied', 1, 'ios', 'Location permission denied'],
  ['servicesDisabled', 2, 'ios', 'Location service is turned off'],
  ['timeout', 2, 'ios', 'Unable to retrieve location due to a network failure'],
  ['servicesDisabled', 2, 'android', 'No location provider available.'],
  ['timeout', 3, 'android', 'Location request timed out.'],
  ['servicesDisabled', 5, 'android', 'Location settings are not satisfied.'],
])(
  'getCurrentPosition returns errorKind %s for code %i on %s',
  async (errorKind, code, platform, message) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const result = nativeLocationService.getCurrentPosition();

    getLastRequest(Geolocation.getCurrentPosition).emitError({ code, message });

    expect(await result).toEqual({ position: null, errorKind });
  },
);

test('no request allows the Android location dialog', () => {
  const { singleRequest, watchRequest } = startPositionWatch();

  expect(singleRequest.options.showLocationDialog).toBe(false);
  expect(watchRequest.options.showLocationDialog).toBe(false);
});

test('watchPosition reports a timeout when there is no first fix', async () => {
  const { results, singleRequest } = startPositionWatch();

  await singleRequest.emitError(TIMEOUT_ERROR);

  expect(results).toEqual([{ position: null, errorKind: 'timeout' }]);
});

test('watchPosition reports no timeout after a position', async () => {
  const { results, singleRequest, watchRequest } = startPositionWatch();

  watchRequest.emitPosition(LIBRARY_POSITION);
  watchRequest.emitError(TIMEOUT_ERROR);
  await singleRequest.emitError(TIMEOUT_ERROR);

  expect(results).toEqual([POSITION_RESULT]);
});

test('watchPosition stops positioning and reporting after unsubscribe', async () => {
  const { results, singleRequest, unsubscribe } = startPositionWatch();

  unsubscribe();
  await singleRequest.emitPosition(LIBRARY_POSITION);

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  expect(results).toEqual([]);
});
