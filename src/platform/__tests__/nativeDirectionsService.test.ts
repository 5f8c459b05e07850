import { Linking, Platform } from 'react-native';
import { nativeDirectionsService } from '../nativeDirectionsService';

const FROM = { lat: 52.1, lon: 4.3 };
const TO = { lat: 52.2, lon: 4.4 };

test.each([
  [
    'ios',
    FROM,
    'walk',
    'https://maps.apple.com/?daddr=52.2,4.4&saddr=52.1,4.3&dirflg=w',
  ],
  ['ios', null, 'bike', 'https://maps.apple.com/?daddr=52.2,4.4'],
  [
    'android',
    FROM,
    'walk',
    'https://www.google.com/maps/dir/?api=1&destination=52.2%2C4.4&origin=52.1%2C4.3&travelmode=walking',
  ],
  [
    'android',
    null,
    'bike',
    'https://www.google.com/maps/dir/?api=1&destination=52.2%2C4.4&travelmode=bicycling',
  ],
] as const)(
  'openDirections on %s with from %j and mode %s opens %s',
  async (platform, from, mode, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await nativeDirectionsService.openDirections({ from, to: TO, mode });

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);
