import type { Locator } from '@playwright/test';

/** Drags from the centre of `element` by `offset` pixels. */
export async function dragElement(
  element: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
    steps: 30,
  });
  await mouse.up();
}
