import type { Page } from '@playwright/test';

const TRANSITION_DURATION_MS = 500;

/** Saves screenshots/`name`.png once the pictures have loaded and transitions have ended. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

/** Scrolls the list under the middle of the screen by most of its height. False at its end. */
function scrollDown(page: Page) {
  return page.evaluate(() => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!list || list.scrollHeight - list.scrollTop - list.clientHeight < 24) return false;
    list.scrollTop += list.clientHeight * 0.8;
    return true;
  });
}

/** Saves `name`.png, then `name`-2.png and so on while the screen scrolls further. */
export async function captureScrolledScreen(page: Page, name: string, maxImageCount = 3) {
  await captureScreen(page, name);
  for (let number = 2; number <= maxImageCount && (await scrollDown(page)); number += 1) {
    await captureScreen(page, `${name}-${number}`);
  }
}

/** Saves `name`.png once `text` is visible. */
export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}
