import { expect, type Locator } from '@playwright/test';
import { dragElement } from './dragElement';
import { openPreview, test } from './previewTest';

async function getTop(element: Locator) {
  return (await element.boundingBox())!.y;
}

async function expectInitialSheetPosition(header: Locator) {
  await expect.poll(() => getTop(header)).toBeCloseTo(300, -2);
}

test('a journey deleted by a swipe stays deleted after a reload', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'saved' });
  const row = page.getByLabel(/^Thuis naar Rotterdam Centraal/);

  await dragElement(row, { x: -140, y: 0 });
  await page.getByText('Verwijder', { exact: true }).nth(2).click();
  await expect(row).toHaveCount(0);
  await page.reload();

  await expect(page.getByText('Werk → Thuis')).toBeVisible();
  await expect(row).toHaveCount(0);
});

test('a swiped row closes on the first tap and opens its journey on a later one', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'saved' });
  const row = page.getByLabel(/^Thuis naar Rotterdam Centraal/);
  await dragElement(row, { x: -140, y: 0 });

  await row.click({ force: true });
  await expect.poll(async () => (await row.boundingBox())?.x).toBe(16);
  await row.click();

  await expect(page.getByText('Plan de terugreis')).toBeAttached();
});

test('dragging the summary down collapses the sheet over the map', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'journeyDetail' });
  const summary = page.getByRole('heading', { name: /^Vertrek 10:03/ });
  await expectInitialSheetPosition(summary);

  await dragElement(summary, { x: 0, y: 420 });

  await expect.poll(() => getTop(summary)).toBeGreaterThan(750);
  await expect(summary).toBeInViewport({ ratio: 1 });
});

test('the sheet has its initial height after a visit to Alternatives', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'journeyCancelled' });
  const warning = page.getByText('Dit reisadvies vervalt').last();

  await page.getByLabel('Bekijk alternatieven').click();
  await page.getByLabel(/^Vertrek 10:53/).click();
  await page.getByLabel('Ongedaan maken').click();

  await expectInitialSheetPosition(warning);
});

test('a collapsed sheet shows its instruction above the Offline banner', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'journeyConditions' });
  const instruction = page.getByLabel(/^Instappen over/);
  const banner = page.getByLabel('Opnieuw proberen').last();
  await expect.poll(() => getTop(instruction)).toBeCloseTo(400, -2);

  await dragElement(instruction, { x: 0, y: 330 });

  await expect
    .poll(async () => {
      const { y, height } = (await instruction.boundingBox())!;
      return (await getTop(banner)) - (y + height);
    })
    .toBeCloseTo(9, -1);
});
