import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { WATCH_MESSAGE_KEY } from '../../companion';
import type { WatchChannel } from '../../services';
import NativeWatchSession from './specs/NativeWatchSession';

// The library overwrites a message's `id` and property lists reject null, so
// every message is one JSON string.
export const nativeWatchChannel: WatchChannel = {
  // The library reports no result. A watch that missed a push requests the state.
  async sendState(json) {
    updateApplicationContext({ [WATCH_MESSAGE_KEY]: json });
  },

  addRequestHandler(handler) {
    const subscriptions = [
      // This must be the library's first listener: it then emits its queued
      // events, among them the request that launched the app.
      watchEvents.addListener('message', async (message, sendReply) => {
        // iOS wakes the app for a message, but does not wait for the reply.
        NativeWatchSession.beginBackgroundWork();
        try {
          const json = await handler(String(message[WATCH_MESSAGE_KEY]));
          sendReply?.({ [WATCH_MESSAGE_KEY]: json });
        } finally {
          NativeWatchSession.endBackgroundWork();
        }
      }),
      // After a switch to another watch, the session needs a new activation.
      watchEvents.addListener('session-did-deactivate', () =>
        NativeWatchSession.activateSession(),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
