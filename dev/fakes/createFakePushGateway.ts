import type { PushGateway, PushMessage } from '../../src/services';
import { createEmitter } from './createEmitter';

export interface FakePushGateway extends PushGateway {
  deliverMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = createEmitter<PushMessage>();
  return {
    registerDevice: async () => 'fake-device-token',
    onMessage: emitter.addListener,
    deliverMessage: emitter.emitValue,
  };
}
