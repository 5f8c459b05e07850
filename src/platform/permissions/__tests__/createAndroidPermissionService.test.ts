import { Linking } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { createAndroidPermissionService } from '../createAndroidPermissionService';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, READ_CONTACTS } =
  PERMISSIONS.ANDROID;

async function createServiceWithBlockedContacts() {
  const service = createAndroidPermissionService();
  requestMultiple.mockResolvedValue({ [READ_CONTACTS]: 'blocked' });
  checkMultiple.mockResolvedValue({ [READ_CONTACTS]: 'denied' });
  await service.requestPermission('contacts');
  return service;
}

test.each([
  ['granted', 'granted', 'granted'],
  ['limited', 'blocked', 'granted'],
  ['requestable', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'requestPermission returns %s when fine location is %s and coarse location is %s',
  async (expectedStatus, fineStatus, coarseStatus) => {
    requestMultiple.mockResolvedValue({
      [ACCESS_FINE_LOCATION]: fineStatus,
      [ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(
      await createAndroidPermissionService().requestPermission('location'),
    ).toBe(expectedStatus);
  },
);

test('checkPermission returns blocked after a blocked request', async () => {
  const service = await createServiceWithBlockedContacts();

  expect(await service.checkPermission('contacts')).toBe('blocked');
});

test('checkPermission returns granted when a blocked permission is granted later', async () => {
  const service = await createServiceWithBlockedContacts();
  checkMultiple.mockResolvedValue({ [READ_CONTACTS]: 'granted' });

  expect(await service.checkPermission('contacts')).toBe('granted');
});

test('checkPermission returns requestable again after openSettings', async () => {
  const service = await createServiceWithBlockedContacts();

  await service.openSettings();

  expect(await service.checkPermission('contacts')).toBe('requestable');
});

test('openLocationSettings opens the location switch of the device', async () => {
  await createAndroidPermissionService().openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
