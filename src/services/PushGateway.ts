import type { Unsubscribe } from './device';

export interface PushMessage {
  title: string;
  body: string;
}

/** The boundary for a push vendor. No feature uses push, so Services omits it. */
export interface PushGateway {
  /** Resolves with the device token. */
  registerDevice(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
