import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented on Android only. */
export interface Spec extends TurboModule {
  /** Starts a task of `AppRegistry.registerHeadlessTask`, with a timeout of 30 s. */
  startTask(taskName: string): void;
}

export default TurboModuleRegistry.get<Spec>('NativeTaskRunner');
