import type { ShareService } from '../../src/services';

export interface FakeShareService extends ShareService {
  getSharedTexts(): string[];
}

export function createFakeShareService(): FakeShareService {
  const sharedTexts: string[] = [];
  return {
    async shareText(text) {
      sharedTexts.push(text);
    },
    getSharedTexts: () => [...sharedTexts],
  };
}
