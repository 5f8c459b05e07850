// Each test fails on a page error, such as FlashList's "not enough layouts".
import { expect, type Locator } from '@playwright/test';
import { dragElement } from './dragElement';
import { openPreview, test } from './previewTest';

/** Clicks between a resize of the rows and the delivery of their layout events. */
function clickDuringLayout(button: Locator): Promise<void> {
  return button.evaluate((element: HTMLElement) => {
    document.styleSheets[0].insertRule('.app [dir] { padding-top: 1px }');
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      element.click();
    });
    observer.observe(element);
  });
}

test('a journey is deleted while layout events are pending', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'saved' });
  const row = page.getByLabel(/^Thuis naar Rotterdam Centraal/);
  await dragElement(row, { x: -140, y: 0 });
  const deleteButton = page.getByText('Verwijder', { exact: true }).nth(2);
  await deleteButton.hover();

  await clickDuringLayout(deleteButton);

  await expect(row).toHaveCount(0);
  await page.getByText('Ongedaan maken').click();
  await expect(row).toHaveCount(1);
});

test('journeys move to the ended section when their time passes', async ({
  page,
}) => {
  await page.clock.install();
  await openPreview(page, { scenario: 'saved' });
  await expect(page.getByText('Nu onderweg')).toBeVisible();

  await page.clock.fastForward('48:00:00');

  await expect(page.getByText('Nu onderweg')).toHaveCount(0);
});
