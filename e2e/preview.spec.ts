import { expect } from '@playwright/test';
import { getSampleStop } from '../dev/fakes/travel/sampleData';
import { createStopLink } from '../src/domain/links';
import { openPreview, test } from './previewTest';

const BOARD_LINK = createStopLink(getSampleStop('leidseplein'));

test('the preview applies clockStartTime, position and link', async ({
  page,
}) => {
  await openPreview(page, {
    scenario: 'freshInstall',
    clockStartTime: '2027-03-05T17:30:00+01:00',
    position: '52.0933,5.1186',
    link: 'zometeen://nearby',
  });

  await expect(page.locator('.status-bar > *')).toHaveText([
    '17:30',
    'Voorbeeldgegevens',
  ]);
  await expect(page.getByText('Neude').first()).toBeVisible();
});

test('the preview sends its requests to motisUrl', async ({
  baseURL,
  page,
}) => {
  await page.route('/provider/**', route => route.fulfill({ json: {} }));
  const boardRequest = page.waitForRequest(/\/provider\/api\/.*stoptimes/);

  await openPreview(page, {
    scenario: 'freshInstall',
    link: BOARD_LINK,
    motisUrl: `${baseURL}/provider`,
  });

  expect((await boardRequest).url()).toContain('leidseplein');
  await expect(page.getByText('Voorbeeldgegevens')).toBeHidden();
});

test('the preview keeps stored data across a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'freshInstall', link: BOARD_LINK });
  await page.getByLabel('Toevoegen aan favorieten').click();
  await page.getByLabel('Verwijderen uit favorieten').waitFor();

  await page.reload();

  await expect(page.getByLabel('Verwijderen uit favorieten')).toBeVisible();
});

test('the preview follows the online state of the browser', async ({
  context,
  page,
}) => {
  await openPreview(page, { link: BOARD_LINK });
  await page.getByText('Nieuw Sloten').last().waitFor();

  await context.setOffline(true);

  await expect(
    page.getByText(/^Offline/).filter({ visible: true }),
  ).not.toHaveCount(0);
});

test('the preview names an invalid parameter', async ({ page }) => {
  await page.goto('/?position=Utrecht');

  await expect(page.getByRole('alert')).toContainText('position="Utrecht"');
});

test('a wide window shows the selected scenario in a phone frame', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('link', { name: /^freshInstall / }).click();

  await expect(page).toHaveURL(/scenario=freshInstall/);
  await expect(page.frameLocator('iframe').getByText('zometeen')).toBeVisible();
});
