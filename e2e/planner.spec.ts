import { expect } from '@playwright/test';
import { openPreview, test } from './previewTest';

/** 844 dp without the insets of 47 and 34 dp, plus the preview's status bar of 20 dp. */
const SAFE_AREA_HEIGHT = 783;

test('the options sheet returns after the via search and closes completely', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'planOptions' });
  await page.getByLabel('+10 min').click();

  await page.getByLabel('Via een halte of station').click();
  await page.getByLabel('Zoek een halte of station').fill('gouda');
  await page.getByLabel(/^Gouda, Station/).click();

  await expect(page.getByLabel('+10 min')).toBeChecked();
  await page.getByLabel('Toepassen').click();
  await expect(page.getByLabel('Paneel sluiten')).toHaveCount(0);
});

test('the date sheet reopens with a distant selected day in view', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'planDateTime' });
  await page.getByLabel('zo 7 feb').click();
  await page.getByLabel(/^Vertrek zo 7 feb/).click();
  await expect(page.getByText('Wanneer reis je?')).toHaveCount(0);

  await page.getByLabel(/^Datum en tijd/).click();

  await expect(page.getByLabel('zo 7 feb', { exact: true })).toBeInViewport();
});

test('an arrive-by search shows the last journey that is in time', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'resultsArriveBy' });

  await expect(page.getByText('Laatste op tijd')).toBeInViewport();
});

test('five results fit above the tab bar of a 390×844 phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: SAFE_AREA_HEIGHT });
  await openPreview(page, { scenario: 'resultsBike' });

  await expect(page.getByLabel(/^Vertrek \d\d:\d\d/).nth(4)).toBeInViewport({
    ratio: 1,
  });
});

test('a small phone shows the plan button once there is a destination', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'planFilled' });

  await expect(page.getByLabel('Plan je reis')).toBeInViewport({ ratio: 1 });
});

test('Eerder brings the new journeys into view', async ({ page }) => {
  await openPreview(page, { scenario: 'results' });

  await page.getByLabel('Eerder').click();

  await expect(page.getByLabel(/^Vertrek 09:53/)).toBeInViewport({ ratio: 1 });
});

test('a search after scrolling through 5,000 contacts starts at the first match', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'contactsLarge' });
  await page.getByText('Klant 0003').hover();
  await page.mouse.wheel(0, 150_000);
  await expect(page.getByText(/^Klant 2\d{3}$/).first()).toBeAttached();
  expect(await page.getByText(/^Klant/).count()).toBeLessThan(100);

  await page.getByLabel('Zoek een contact').fill('klant 0');

  await expect(page.getByText('Klant 0001')).toBeInViewport();
});

test.describe('on a device in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a picked time is Dutch time', async ({ page }) => {
    await openPreview(page, {
      scenario: 'commuter',
      clockStartTime: '2027-03-20T09:00:00+01:00',
    });
    await page.getByLabel('Werk', { exact: true }).click();
    await page.getByLabel(/^Datum en tijd/).click();

    await page.getByLabel('ma 5 apr').click();
    await page.getByLabel(/^Vertrek ma 5 apr om 09:0/).click();
    await page.getByLabel('Plan je reis').click();

    await expect(page.getByLabel(/^Vertrek .*09:\d\d/).first()).toBeVisible();
  });
});
