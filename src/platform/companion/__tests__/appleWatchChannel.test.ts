import { DeviceEventEmitter } from 'react-native';
import {
  watchConnectivityModule,
  watchSessionModule,
} from './nativeModuleMocks';
import { nativeWatchChannel } from '../nativeWatchChannel.ios';

describe('nativeWatchChannel on iOS', () => {
  test('sends the state as one string in the application context', async () => {
    await nativeWatchChannel.sendState('{}');
    expect(
      watchConnectivityModule.updateApplicationContext,
    ).toHaveBeenCalledWith({ payload: '{}' });
  });
});

describe('the request handler on iOS', () => {
  let completeRequest;
  let removeHandler;

  async function sendRequest() {
    DeviceEventEmitter.emit('WatchReceiveMessage', {
      id: '7',
      payload: 'request',
    });
    await new Promise(setImmediate);
  }

  async function completeReply() {
    completeRequest();
    await new Promise(setImmediate);
  }

  beforeEach(() => {
    jest.useRealTimers().clearAllMocks();
    removeHandler = nativeWatchChannel.addRequestHandler(
      json =>
        new Promise(resolve => {
          completeRequest = () => resolve(`reply to ${json}`);
        }),
    );
  });

  afterEach(() => removeHandler());

  test("answers a message with the handler's reply", async () => {
    await sendRequest();
    await completeReply();
    expect(watchConnectivityModule.replyToMessageWithId).toHaveBeenCalledWith(
      '7',
      { payload: 'reply to request' },
    );
  });

  test('keeps the app running while the reply is pending', async () => {
    await sendRequest();
    expect(watchSessionModule.beginBackgroundWork).toHaveBeenCalledTimes(1);
    expect(watchSessionModule.endBackgroundWork).not.toHaveBeenCalled();
  });

  test('ends the background work after the reply', async () => {
    await sendRequest();
    await completeReply();
    expect(watchSessionModule.endBackgroundWork).toHaveBeenCalledTimes(1);
  });

  test('activates the session after a switch to another watch', () => {
    DeviceEventEmitter.emit('WatchSessionDidDeactivate', {});
    expect(watchSessionModule.activateSession).toHaveBeenCalledTimes(1);
  });
});
