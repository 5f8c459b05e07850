import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createFakeTravelProvider } from '../../../dev/fakes/travel/createFakeTravelProvider';
import { SampleDataApp } from '../../../dev/SampleDataApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
}));
jest.mock('react-native-watch-connectivity', () => ({
  watchEvents: { addListener: () => () => {} },
  updateApplicationContext: () => {},
}));
jest.mock('react-native-contacts', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.useFakeTimers();

beforeAll(() => {
  // The TurboModules must exist before the platform modules load.
  NativeModules.NativeWatchSession = {};
  NativeModules.NativeSharedStore = {
    readItem: async () => null,
    writeItem: async () => {},
    reloadWidgets: async () => {},
    hasWidgets: async () => true,
  };
  const { createNativeServices } = jest.requireActual(
    '../createNativeServices',
  );
  const { registerApp } = jest.requireActual('../registerApp');
  jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(SampleDataApp, createNativeServices(createFakeTravelProvider));
});

test('registerApp schedules the background fetch before any render', () => {
  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('the root component opens the link of its initialUrl prop', async () => {
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRootComponent();

  await renderAsync(<Root initialUrl="zometeen://saved" />);

  expect(
    await screen.findByRole(/button|tab/, { name: /Bewaard/, selected: true }),
  ).toBeOnTheScreen();
});
