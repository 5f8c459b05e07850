import { DeviceEventEmitter } from 'react-native';
import { watchConnectivityModule } from './nativeModuleMocks';
import { nativeWatchChannel } from '../nativeWatchChannel.ios';

describe('nativeWatchChannel on iOS', () => {
  test('sends the state as one string in the application context', async () => {
    await nativeWatchChannel.sendState('{}');
    expect(
      watchConnectivityModule.updateApplicationContext,
    ).toHaveBeenCalledWith({ payload: '{}' });
  });

  test("answers a message with the handler's reply", async () => {
    const reply = new Promise(resolve =>
      watchConnectivityModule.replyToMessageWithId.mockImplementation(
        (id, message) => resolve({ id, message }),
      ),
    );
    nativeWatchChannel.addRequestHandler(async json => `reply to ${json}`);
    DeviceEventEmitter.emit('WatchReceiveMessage', {
      id: '7',
      payload: 'request',
    });
    expect(await reply).toEqual({
      id: '7',
      message: { payload: 'reply to request' },
    });
  });
});
