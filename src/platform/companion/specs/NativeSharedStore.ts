import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with null when `key` has no value. */
  readItem(key: string): Promise<string | null>;
  /** Replaces the value atomically, and resolves once the widgets can read it. */
  writeItem(key: string, json: string): Promise<void>;
  /** Asks the system to redraw every widget from the stored snapshot. */
  reloadWidgets(): Promise<void>;
  /** Reports whether the traveller has added at least one of the widgets. */
  hasWidgets(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSharedStore');
