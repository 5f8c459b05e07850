import { Linking, Platform } from 'react-native';
import { nativeDirectionsService } from '../nativeDirectionsService';

const TO = { lat: 52.2, lon: 4.4 };
const WALK = { from: { lat: 52.1, lon: 4.3 }, to: TO, mode: 'walk' };
const BIKE_RIDE = { from: null, to: TO, mode: 'bike' };

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

async function getOpenedUrl(platform, version, request) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await nativeDirectionsService.openDirections(request);
  return openUrl.mock.lastCall[0];
}

test.each([
  [WALK, 'destination=52.2%2C4.4&origin=52.1%2C4.3&travelmode=walking'],
  [BIKE_RIDE, 'destination=52.2%2C4.4&travelmode=bicycling'],
])('Android opens %j in Google Maps', async (request, expectedQuery) => {
  expect(await getOpenedUrl('android', 36, request)).toBe(
    `https://www.google.com/maps/dir/?api=1&${expectedQuery}`,
  );
});

test.each([
  ['18.4', WALK, 'destination=52.2,4.4&source=52.1,4.3&mode=walking'],
  ['26.0.1', BIKE_RIDE, 'destination=52.2,4.4&mode=cycling'],
])(
  'iOS %s opens %j as a unified Maps URL',
  async (version, request, expectedQuery) => {
    expect(await getOpenedUrl('ios', version, request)).toBe(
      `https://maps.apple.com/directions?${expectedQuery}`,
    );
  },
);

test.each([
  ['18.3.2', WALK, 'daddr=52.2,4.4&saddr=52.1,4.3&dirflg=w'],
  ['17.7', BIKE_RIDE, 'daddr=52.2,4.4'],
])(
  'iOS %s opens %j as a legacy map link',
  async (version, request, expectedQuery) => {
    expect(await getOpenedUrl('ios', version, request)).toBe(
      `https://maps.apple.com/?${expectedQuery}`,
    );
  },
);
