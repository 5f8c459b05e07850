import { expect } from '@playwright/test';
import { dragElement } from './dragElement';
import { openPreview, test } from './previewTest';

test('scrolling a board loads rows that are more than an hour ahead', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'board' });
  await page.getByTestId('board-list').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 1000);
      return page.getByLabel(/, om 11:/).count();
    })
    .toBeGreaterThan(0);
});

test('dragging the Nearby sheet up reveals further stops', async ({ page }) => {
  await openPreview(page, { scenario: 'nearby' });
  const row = page.getByLabel(/ lopen\. /).nth(4);
  await expect(row).not.toBeInViewport();

  await dragElement(page.getByLabel(/^Paneel vergroten/), { x: 0, y: -280 });

  await expect(row).toBeInViewport();
});

test('dragging a row of the Nearby sheet moves the sheet and opens no board', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'nearby' });
  const rows = page.getByLabel(/ lopen\. /);
  await expect(rows.nth(4)).not.toBeInViewport();

  await dragElement(rows.first(), { x: 0, y: -280 });

  await expect(rows.nth(4)).toBeInViewport();
});

test('the Nearby sheet has its initial height after returning from another tab', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'nearby' });
  const row = page.getByLabel(/^Prinsengracht, /);
  await expect(row).toBeInViewport();

  await page.getByLabel('Vertrek', { exact: true }).click();
  await expect(page.getByText('Favorieten')).toBeVisible();
  await page.getByLabel('Dichtbij', { exact: true }).click();

  await expect(row).toBeInViewport();
});

test('dragging a handle in Settings reorders the favourites', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'settings' });

  await dragElement(page.getByTestId('drag-handle').first(), { x: 0, y: 130 });

  await expect(
    page.getByLabel('Leidseplein, Amsterdam in widgets, plaats 3 van 3'),
  ).toBeVisible();
});
