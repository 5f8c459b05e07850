import type { WatchChannel } from '../../src/services';

type RequestHandler = (json: string) => Promise<string>;

export interface FakeWatchChannel extends WatchChannel {
  /** Returns every state that the phone has sent, oldest first. */
  getSentStates(): string[];
  /** Sends a request as the watch does and resolves with the phone's reply. */
  sendRequest(json: string): Promise<string>;
}

export function createFakeWatchChannel(): FakeWatchChannel {
  const sentStates: string[] = [];
  let requestHandler: RequestHandler | null = null;
  return {
    async sendState(json) {
      sentStates.push(json);
    },
    addRequestHandler(handler) {
      requestHandler = handler;
      return () => {
        requestHandler = null;
      };
    },
    getSentStates: () => [...sentStates],
    async sendRequest(json) {
      if (requestHandler === null) {
        throw new Error('sendRequest requires a registered request handler');
      }
      return requestHandler(json);
    },
  };
}
