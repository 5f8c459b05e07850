import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const previewPort = process.env.PREVIEW_PORT ?? '5174';
const previewUrl = `http://localhost:${previewPort}`;
const viteArguments = `--config dev/preview/vite.config.mts --outDir ../../build/preview/${previewPort} --logLevel error`;

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      )
      .find(candidate => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error(
      `PATH contains none of ${CHROMIUM_COMMANDS.join(', ')}. Set CHROMIUM_PATH to the browser's executable.`,
    );
  }
  return chromiumPath;
}

/** Builds and serves the preview on PREVIEW_PORT, or reuses the server that runs there. */
export const baseConfig = defineConfig({
  // Playwright empties outputDir at the start, so concurrent runs cannot share one.
  outputDir: `../build/playwright/${previewPort}`,
  fullyParallel: true,
  reporter: 'list',
  // The first page load from `npm run dev` includes the compilation of dependencies.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    locale: 'nl-NL',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments} --port ${previewPort} --strictPort`,
    cwd: '..',
    timeout: 300_000,
    url: previewUrl,
    env: {
      // Selects Vite's cache directory, which concurrent runs cannot share.
      PREVIEW_PORT: previewPort,
      // Selects the fake provider even when .env has an address.
      MOTIS_URL: '',
      // Keeps React's warnings, which fail a test.
      NODE_ENV: 'development',
    },
    reuseExistingServer: true,
  },
});
