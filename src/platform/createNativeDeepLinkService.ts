import { Linking } from 'react-native';
import type { DeepLinkService } from '../services';

/** `sceneUrl` is the link that connected the iOS scene, which Linking does not see. */
export function createNativeDeepLinkService(
  sceneUrl?: string,
): DeepLinkService {
  return {
    getInitialUrl: async () => sceneUrl ?? Linking.getInitialURL(),
    addListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    openExternalUrl: url => Linking.openURL(url),
  };
}
