import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchChannel } from '../../services';

// The library overwrites a message's `id` and property lists reject null, so
// every message is one JSON string under `payload`.
export const nativeWatchChannel: WatchChannel = {
  // The library reports no result. A watch that missed a push requests the state.
  async sendState(json) {
    updateApplicationContext({ payload: json });
  },
  // This must be the library's first listener: it then emits its queued events,
  // among them the request that launched the app.
  addRequestHandler: handler =>
    watchEvents.addListener('message', async (message, sendReply) => {
      sendReply?.({ payload: await handler(String(message.payload)) });
    }),
};
