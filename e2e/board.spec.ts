import { expect, type Locator, type Page } from '@playwright/test';
import { dragElement } from './dragElement';
import { openPreview, test } from './previewTest';

async function scrollBoard(page: Page, distance: number): Promise<void> {
  const list = page.getByTestId('board-list');
  await list.hover();
  await page.mouse.wheel(0, distance);
  await expect(list).toHaveJSProperty('scrollTop', distance);
}

for (const [rowPosition, distance, minutes] of [
  ['in', 30, 6],
  ['far above', 900, 12],
] as const) {
  test(`a scrolled board stays in position when a row ${rowPosition} the viewport departs`, async ({
    page,
  }) => {
    await page.clock.install();
    await openPreview(page, { scenario: 'board' });
    await scrollBoard(page, distance);
    await page.clock.runFor(1000);
    const getRow = (count: number): Locator =>
      page
        .getByTestId('board-list')
        .getByLabel(`Tram 2 naar Nieuw Sloten, over ${count} minuten`);
    const expectedBox = await getRow(minutes).boundingBox();

    await page.clock.fastForward('01:00');

    expect(await getRow(minutes - 1).boundingBox()).toEqual(expectedBox);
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

for (const [scenario, chipLabel] of [
  ['boardTomorrow', '1 melding'],
  ['boardCallFilter', 'Stationsfilter wissen'],
]) {
  test(`"${chipLabel}" is in view on the one row of controls of ${scenario} at 320 dp`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page, { scenario });
    const chip = page.getByLabel(chipLabel);

    await expect(chip).toBeInViewport({ ratio: 1 });
    expect((await chip.boundingBox())?.y).toBe(
      (await page.getByLabel(/^Tijdstip/).boundingBox())?.y,
    );
  });
}

test('dragging the title of a sheet down closes it', async ({ page }) => {
  await openPreview(page, { scenario: 'boardNotice' });
  const title = page.getByText('Meldingen', { exact: true });

  await dragElement(title, { x: 0, y: 250 });

  await expect(title).toHaveCount(0);
});
