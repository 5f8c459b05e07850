import { expect, type Page } from '@playwright/test';
import { openPreview, test } from './previewTest';

async function scrollBoard(page: Page, distance: number): Promise<void> {
  const list = page.getByTestId('board-list');
  await list.hover();
  await page.mouse.wheel(0, distance);
  await expect(list).toHaveJSProperty('scrollTop', distance);
}

for (const [rowPosition, distance] of [
  ['in', 30],
  ['above', 300],
] as const) {
  test(`a scrolled board stays in position when a row ${rowPosition} the viewport departs`, async ({
    page,
  }) => {
    await page.clock.install();
    await openPreview(page, { scenario: 'board' });
    await scrollBoard(page, distance);
    const row = page.getByLabel(/^Tram 2 naar Nieuw Sloten, over [56] minuten/);
    const expectedBox = await row.boundingBox();

    await page.clock.fastForward('01:00');

    await expect(row).toHaveAccessibleName(/over 5 minuten/);
    expect(await row.boundingBox()).toEqual(expectedBox);
  });
}

test('the close button of a long line picker stays in view', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'boardLineFilter' });

  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();

  await expect(
    page.getByLabel('Alle lijnen', { exact: true }),
  ).not.toBeInViewport();
  await expect(page.getByLabel('Sluiten', { exact: true })).toBeInViewport();
});
