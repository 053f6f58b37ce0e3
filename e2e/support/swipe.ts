import type { Locator, Page } from '@playwright/test';

const DRAG_DISTANCE = 150;

/** Drags `element` to the left and holds it there; `page.mouse.up()` completes the swipe. */
export async function dragLeft(page: Page, element: Locator) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - DRAG_DISTANCE, y + height / 2, { steps: 10 });
}
