import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import { createIosPermissionService } from '../createIosPermissionService';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

const service = createIosPermissionService();

beforeEach(() => jest.clearAllMocks());

test('checkPermission returns requestable without a prompt before the first request', async () => {
  check.mockResolvedValue('denied');

  expect(await service.checkPermission('location')).toBe('requestable');
  expect(request).not.toHaveBeenCalled();
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'full'],
  ['limited', 'reduced'],
])(
  'checkPermission returns %s for location accuracy %s',
  async (expectedStatus, accuracy) => {
    check.mockResolvedValue('granted');
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await service.checkPermission('location')).toBe(expectedStatus);
  },
);

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'disabled'],
])(
  'checkPermission returns %s when location authorization is %s',
  async (expectedStatus, authorization) => {
    check.mockResolvedValue('blocked');
    Geolocation.requestAuthorization.mockResolvedValue(authorization);

    expect(await service.checkPermission('location')).toBe(expectedStatus);
  },
);

test('requestPermission returns limited for a subset of the contacts', async () => {
  request.mockResolvedValue('limited');

  expect(await service.requestPermission('contacts')).toBe('limited');
  expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.CONTACTS);
});
