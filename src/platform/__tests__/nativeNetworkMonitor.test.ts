import NetInfo from '@react-native-community/netinfo';
import { nativeNetworkMonitor } from '../nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('nativeNetworkMonitor disables the reachability probe', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [true, null],
])(
  'addListener reports isOnline %s when isConnected is %s',
  (expectedIsOnline, isConnected) => {
    const listener = jest.fn();
    nativeNetworkMonitor.addListener(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  },
);
