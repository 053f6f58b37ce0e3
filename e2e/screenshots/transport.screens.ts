import { captureScreen } from '../support/capture-screen';
import { expect, setOffline, test } from '../support/phone';

test('Getting here', async ({ page }) => {
  await page.goto('/getting-here');
  const searchField = page.getByRole('searchbox');
  await expect(searchField).toBeVisible();
  await captureScreen(page, 'transport-start');

  await searchField.fill('zzzz');
  await expect(page.getByText("We don't know")).toBeVisible();
  await captureScreen(page, 'transport-no-town');

  await searchField.fill('bar');
  await expect(page.getByText('Barcelona').first()).toBeVisible();
  await captureScreen(page, 'transport-search');

  await page.getByText('Barcelona').first().click();
  await expect(page.getByText('Recommended')).toBeVisible();
  await captureScreen(page, 'transport-options');

  await setOffline(page, true);
  await page.getByRole('switch').click();
  await expect(page.getByText('your last search')).toBeVisible();
  await captureScreen(page, 'transport-offline');
});
