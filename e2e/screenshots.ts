import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { SCENARIO_GROUPS } from '../dev/scenarios';
import type { TextMatcher } from '../dev/scenarios/Scenario';
import { openPreview, test } from './previewTest';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
const STABLE_DURATION_MS = 250;

async function waitForText(page: Page, matcher: TextMatcher): Promise<void> {
  const matches = page
    .getByLabel(matcher, { exact: true })
    .or(page.getByText(matcher, { exact: true }));
  await expect(matches.filter({ visible: true })).not.toHaveCount(0);
}

/** Waits until layout measurements and animations have stopped changing the DOM. */
async function waitUntilStable(page: Page): Promise<void> {
  let previousMarkup = '';
  await expect
    .poll(
      async () => {
        const markup = await page.locator('.app').innerHTML();
        const isUnchanged = markup === previousMarkup;
        previousMarkup = markup;
        return isUnchanged;
      },
      { intervals: [STABLE_DURATION_MS], message: 'The DOM stops changing' },
    )
    .toBe(true);
}

for (const [groupName, scenarios] of Object.entries(SCENARIO_GROUPS)) {
  for (const { name, expectedText } of scenarios) {
    test(
      name,
      { tag: `@${groupName}` },
      async ({ page, fontScale }, { project }) => {
        try {
          await openPreview(page, {
            scenario: name,
            fontScale: String(fontScale),
          });
          await waitForText(page, expectedText);
          await waitUntilStable(page);
        } finally {
          // The picture of a failed scenario shows where its steps stopped.
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}-${project.name}.png`),
            animations: 'disabled',
          });
        }
      },
    );
  }
}
