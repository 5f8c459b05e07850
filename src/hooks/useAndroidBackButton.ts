import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is set, Android's back button calls it instead of navigating. */
export function useAndroidBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || onPress === null) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
