import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { setLocation } from '../support/location';
import { expect, setOffline, test } from '../support/phone';
import { stubError, stubJson } from '../support/stub-api';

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

test('Getting here without a position or a town list', async ({ page }) => {
  await setLocation(page, { promptResult: 'blocked' });
  await page.goto('/getting-here');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'transport-location-refused');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('London');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'transport-search-offline');
});

test('Getting here without a GPS fix', async ({ page }) => {
  await setLocation(page, { position: null });
  await page.goto('/getting-here');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText("We couldn't find your position")).toBeVisible();
  await captureScreen(page, 'transport-location-failed');
});

test('Getting here from London', async ({ page }) => {
  await page.route(`${API_URL}/transport-options*`, () => undefined);
  await page.goto('/getting-here');
  await page.getByRole('searchbox').fill('London');
  await page.getByText('United Kingdom').first().click();
  await captureScreen(page, 'transport-loading');

  await stubError(page, '/transport-options', 500, 'internal_error');
  await page.getByRole('switch').click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'transport-error');

  await stubJson(page, '/transport-options', []);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('no route')).toBeVisible();
  await captureScreen(page, 'transport-no-route');

  await page.unrouteAll();
  await page.getByRole('switch').click();
  await expect(page.getByText('Recommended')).toBeVisible();
  await captureScreen(page, 'transport-plane');
});
