import { test as baseTest, expect, type Page } from '@playwright/test';
import { DEFAULT_CLOCK_START_TIME } from '../dev/fakes/createFakeClock';
import type { PreviewParameters } from '../dev/preview/parsePreviewParameters';
import { SCENARIOS } from '../dev/scenarios';

export interface PreviewOptions {
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

/** A Playwright test whose page has safe-area insets and must log no error. */
export const test = baseTest.extend<PreviewOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  async page({ page, safeAreaInsets }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    // Without Vite's socket, a file change cannot reload the page during a test.
    await page.routeWebSocket(/./, () => {});
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await runTest(page);

    expect(errors, 'console errors').toEqual([]);
  },
});

/** Opens the preview at a fixed clock time and waits for the scenario's steps. */
export async function openPreview(
  page: Page,
  parameters: Partial<Record<keyof PreviewParameters, string>> = {},
): Promise<void> {
  const scenario = SCENARIOS.find(({ name }) => name === parameters.scenario);
  const query = new URLSearchParams({
    clockStartTime: scenario?.clockStartTime ?? DEFAULT_CLOCK_START_TIME,
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await expect(
    page.locator('[data-status="finished"], .error-message').first(),
  ).toBeAttached({
    timeout: 60_000,
  });
  expect(await page.locator('.error-message').allTextContents()).toEqual([]);
}
