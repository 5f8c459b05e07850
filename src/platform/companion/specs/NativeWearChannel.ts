import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented on Android only. */
export interface Spec extends TurboModule {
  /** Replaces the state data item. Also resolves on a phone without the Wearable API. */
  sendState(json: string): Promise<void>;
  /** Completes a request. Ignores a `requestId` that is no longer pending. */
  sendReply(requestId: string, json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearChannel');
