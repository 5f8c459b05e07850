import { Linking } from 'react-native';
import { createNativeDeepLinkService } from '../createNativeDeepLinkService';

test('getInitialUrl returns sceneUrl when Linking has no URL', async () => {
  Linking.getInitialURL.mockResolvedValue(null);

  expect(
    await createNativeDeepLinkService('zometeen://saved').getInitialUrl(),
  ).toBe('zometeen://saved');
});

test('getInitialUrl returns the URL of Linking without sceneUrl', async () => {
  Linking.getInitialURL.mockResolvedValue('zometeen://nearby');

  expect(await createNativeDeepLinkService().getInitialUrl()).toBe(
    'zometeen://nearby',
  );
});

test('addListener passes the URL of a Linking event', () => {
  const listener = jest.fn();
  createNativeDeepLinkService().addListener(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'zometeen://disruptions' });

  expect(listener.mock.calls).toEqual([['zometeen://disruptions']]);
});
