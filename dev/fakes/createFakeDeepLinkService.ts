import type { DeepLinkService } from '../../src/services';
import { createEmitter } from './createEmitter';

export interface FakeDeepLinkService extends DeepLinkService {
  /** Sets the link that the next start of the app receives. */
  setInitialUrl(url: string | null): void;
  /** Delivers a link to the running app. */
  openLink(url: string): void;
  getOpenedExternalUrls(): string[];
}

export function createFakeDeepLinkService(
  launchUrl: string | null = null,
): FakeDeepLinkService {
  const emitter = createEmitter<string>();
  const openedExternalUrls: string[] = [];
  let initialUrl = launchUrl;
  return {
    getInitialUrl: async () => initialUrl,
    addListener: emitter.addListener,
    async openExternalUrl(url) {
      openedExternalUrls.push(url);
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    openLink: emitter.emitValue,
    getOpenedExternalUrls: () => [...openedExternalUrls],
  };
}
