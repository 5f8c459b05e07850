import { defineConfig } from '@playwright/test';
import { baseConfig } from './baseConfig';
import type { PreviewOptions } from './previewTest';

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig<PreviewOptions>(baseConfig, {
  testMatch: 'screenshots.ts',
  use: {
    deviceScaleFactor: 2,
    reuseContext: true,
    // Reanimated then skips to the end of each animation.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'light', use: { ...REGULAR_PHONE, colorScheme: 'light' } },
    { name: 'dark', use: { ...REGULAR_PHONE, colorScheme: 'dark' } },
    { name: 'light-small', use: { ...SMALL_PHONE, colorScheme: 'light' } },
    { name: 'dark-small', use: { ...SMALL_PHONE, colorScheme: 'dark' } },
    {
      name: 'large-text',
      use: { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
    },
  ],
});
