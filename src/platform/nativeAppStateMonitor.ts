import { AppState } from 'react-native';
import type { AppStateMonitor } from '../services';

// The app is still visible in the iOS state "inactive", for example under a prompt.
function isActive(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeAppStateMonitor: AppStateMonitor = {
  isActive,
  addListener(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener('change', () => {
      if (isActive() !== wasActive) {
        wasActive = isActive();
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};
