import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** What react-native-watch-connectivity lacks. Implemented on iOS only. */
export interface Spec extends TurboModule {
  /** Keeps the app running until the matching `endBackgroundWork`, or for about 30 s. */
  beginBackgroundWork(): void;
  endBackgroundWork(): void;
  activateSession(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWatchSession');
