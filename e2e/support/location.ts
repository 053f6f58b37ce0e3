import type { Page } from '@playwright/test';

import type { FakeLocationState } from '@/dev/fakes/location';

const STORAGE_KEY = 'preview:location';

/** Changes the fake phone's location state, before the first `goto` or while the app runs. */
export async function setLocation(page: Page, changes: Partial<FakeLocationState>) {
  if (page.url() !== 'about:blank') {
    await page.evaluate((state) => window.setPreviewLocation(state), changes);
    return;
  }
  await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: STORAGE_KEY, value: JSON.stringify(changes) },
  );
}

export function countSettingsOpenings(page: Page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '{}').settingsOpenCount ?? 0,
    STORAGE_KEY,
  );
}
