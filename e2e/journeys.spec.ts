import { expect, type Locator, type Page } from '@playwright/test';
import { openPreview, test } from './previewTest';

async function dragElement(
  page: Page,
  element: Locator,
  offset: { x: number; y: number },
) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
    steps: 12,
  });
  await page.mouse.up();
}

async function getTop(element: Locator) {
  return (await element.boundingBox())!.y;
}

test('a journey deleted by a swipe stays deleted after a reload', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'saved' });
  const row = page.getByLabel(/^Thuis naar Rotterdam Centraal/);

  await dragElement(page, row, { x: -140, y: 0 });
  await page.getByText('Verwijder', { exact: true }).nth(2).click();
  await expect(row).toHaveCount(0);
  await page.reload();

  await expect(page.getByText('Werk → Thuis')).toBeVisible();
  await expect(row).toHaveCount(0);
});

test('Eerder leaves the visible journeys at their position', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'results' });
  const card = page.getByLabel(/^Vertrek 10:03/);
  const initialTop = await getTop(card);

  await page.getByLabel('Eerder', { exact: true }).click();
  await expect(page.getByLabel(/vertrokken/).first()).toBeAttached();

  await expect.poll(() => getTop(card)).toBeCloseTo(initialTop, -1);
});

test('dragging the summary down collapses the sheet over the map', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'journeyDetail' });
  const summary = page.getByRole('heading', { name: /^Vertrek 10:03/ });

  await dragElement(page, summary, { x: 0, y: 420 });

  await expect.poll(() => getTop(summary)).toBeGreaterThan(750);
  await expect(summary).toBeInViewport({ ratio: 1 });
});
