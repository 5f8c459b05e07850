import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const previewPort = process.env.PREVIEW_PORT ?? '5174';
const previewUrl = `http://localhost:${previewPort}`;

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

/** Starts the preview on PREVIEW_PORT, or reuses the server that runs there. */
export const baseConfig = defineConfig({
  // Playwright empties outputDir at the start, so concurrent runs cannot share one.
  outputDir: `../build/playwright/${previewPort}`,
  fullyParallel: true,
  reporter: 'list',
  // The first page load includes Vite's compilation of the dependencies.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    locale: 'nl-NL',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${previewPort} --strictPort`,
    url: previewUrl,
    // Selects the fake provider even when .env has an address.
    env: { MOTIS_URL: '' },
    reuseExistingServer: true,
  },
});
