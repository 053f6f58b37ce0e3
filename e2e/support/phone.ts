import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Points `page` at the test server and gives it a phone's safe areas. */
export async function setUpPhone(page: Page) {
  await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), API_URL);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Sets the phone's text size, where 2 is 200%. Call before the first `page.goto`. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.addInitScript(
    (value) => localStorage.setItem('preview:font-scale', value),
    String(fontScale),
  );
}

/** Photos stay reachable, as they do from a phone's disk cache. */
const isApiRequest = (url: URL) => url.origin === API_URL && !url.pathname.startsWith('/photos/');

/** Switches airplane mode. It survives `page.reload()`, which is a cold start of the app. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) await page.route(isApiRequest, (route) => route.abort('internetdisconnected'));
  else await page.unroute(isApiRequest);
  await page.evaluate((isOfflineNow) => {
    localStorage.setItem('preview:offline', String(isOfflineNow));
    window.dispatchEvent(new Event(isOfflineNow ? 'offline' : 'online'));
  }, isOffline);
}

/** Waits until the stored slice `sliceName` contains `text`, so that a reload finds it. */
export async function waitUntilStored(page: Page, sliceName: string, text: string) {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `persist:${sliceName}`))
    .toContain(text);
}

/** Playwright's `test` with `page` set up as a phone. An uncaught error fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await setUpPhone(page);
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
