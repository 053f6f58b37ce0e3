import { captureScreen } from '../support/capture-screen';
import { openLink, startVisit, visitMainScreens } from '../support/main-screens';
import { test } from '../support/phone';

test.slow();

test('main screens in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const visit = await startVisit(page);

  await visitMainScreens(page, visit, (name) => captureScreen(page, `dark-${name}`));
});

test('main screens at 320 points in French', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const visit = await startVisit(page);
  await openLink(page, '/account');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await visitMainScreens(page, visit, (name) => captureScreen(page, `narrow-french-${name}`));
});
