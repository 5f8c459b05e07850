import { AppRegistry } from 'react-native';
import { wearChannelModule } from './nativeModuleMocks';
// Without the extension, Jest resolves the iOS file.
import { nativeWatchChannel } from '../nativeWatchChannel.ts';

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

function runRequestTask(data) {
  const getTask = new Map(registerHeadlessTask.mock.calls).get(
    'ZometeenWatchRequest',
  );
  return getTask()(data);
}

beforeEach(() => jest.clearAllMocks());

describe('nativeWatchChannel on Android', () => {
  test('passes the state to the native module', async () => {
    await nativeWatchChannel.sendState('{}');
    expect(wearChannelModule.sendState).toHaveBeenCalledWith('{}');
  });

  test("completes a headless request with the handler's reply", async () => {
    nativeWatchChannel.addRequestHandler(async json => `reply to ${json}`);
    await runRequestTask({ requestId: '7', payload: 'request' });
    expect(wearChannelModule.sendReply).toHaveBeenCalledWith(
      '7',
      'reply to request',
    );
  });

  test('does not call a removed handler', async () => {
    const handler = jest.fn();
    const removeHandler = nativeWatchChannel.addRequestHandler(handler);
    removeHandler();
    await runRequestTask({ requestId: '7', payload: 'request' });
    expect(handler).not.toHaveBeenCalled();
  });
});
