import type { Page } from '@playwright/test';

import { captureScreen, captureScrolledScreen } from '../support/capture-screen';
import { openLink, startVisit, visitMainScreens } from '../support/main-screens';
import { setFontScale, test } from '../support/phone';

test.slow();

async function switchToFrench(page: Page) {
  await openLink(page, '/account');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
}

test('main screens in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const visit = await startVisit(page);

  await visitMainScreens(page, visit, (name) => captureScreen(page, `dark-${name}`));
});

test('main screens at 320 points in French', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const visit = await startVisit(page);
  await switchToFrench(page);

  await visitMainScreens(page, visit, (name) => captureScreen(page, `narrow-french-${name}`));
});

test('main screens at 200% text', async ({ page }) => {
  await setFontScale(page, 2);
  const visit = await startVisit(page);

  await visitMainScreens(page, visit, (name) => captureScrolledScreen(page, `large-text-${name}`));
});

test('main screens at 200% text and 320 points in French', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setFontScale(page, 2);
  const visit = await startVisit(page);
  await switchToFrench(page);

  await visitMainScreens(page, visit, (name) =>
    captureScrolledScreen(page, `large-text-narrow-french-${name}`),
  );
});
