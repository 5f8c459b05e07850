import type { Unsubscribe } from './device';

/** JSON documents in storage that the app and its widgets can both read. */
export interface SharedStore {
  readItem(key: string): Promise<string | null>;
  /** Stores `json` and redraws the widgets. */
  writeItem(key: string, json: string): Promise<void>;
  /** Reports whether the traveller has added a widget. */
  hasWidgets(): Promise<boolean>;
}

/** JSON messages to and from a paired watch. */
export interface WatchChannel {
  /** Replaces the state that the system delivers when the watch is reachable. */
  sendState(json: string): Promise<void>;
  /** `handler` receives a request and resolves with its reply. */
  addRequestHandler(handler: (json: string) => Promise<string>): Unsubscribe;
}
