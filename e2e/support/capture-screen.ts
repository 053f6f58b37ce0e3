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
