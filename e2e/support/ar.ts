import type { Page } from '@playwright/test';

import type { FakeArState } from '@/dev/fakes/ar-devices';

/** Opens the AR view at `path` with the fake camera and compass in `state`. */
export async function openAr(page: Page, state: Partial<FakeArState>, path = '/ar') {
  await page.addInitScript((initialState) => (window.previewAr = initialState), state);
  await page.goto(path);
}

export async function updateAr(page: Page, changes: Partial<FakeArState>) {
  await page.evaluate((state) => Object.assign(window.previewAr, state), changes);
}
