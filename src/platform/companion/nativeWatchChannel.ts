// Wear OS. On iOS, Metro resolves nativeWatchChannel.ios.ts instead.
import { AppRegistry } from 'react-native';
import {
  WATCH_REQUEST_TASK_NAME,
  type WatchRequestTaskData,
} from '../../companion';
import type { WatchChannel } from '../../services';
import NativeWearChannel from './specs/NativeWearChannel';

let requestHandler: ((json: string) => Promise<string>) | null = null;

async function answerRequest(data: WatchRequestTaskData): Promise<void> {
  if (requestHandler !== null) {
    const reply = await requestHandler(data.payload);
    await NativeWearChannel.sendReply(data.requestId, reply);
  }
}

export const nativeWatchChannel: WatchChannel = {
  sendState: json => NativeWearChannel.sendState(json),
  addRequestHandler(handler) {
    requestHandler = handler;
    AppRegistry.registerHeadlessTask(
      WATCH_REQUEST_TASK_NAME,
      () => answerRequest,
    );
    return () => {
      requestHandler = null;
    };
  },
};
