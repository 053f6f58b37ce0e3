import { startSignedIn } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, setOffline, test } from '../support/phone';
import { stubError } from '../support/stub-api';
import { dragLeft } from '../support/swipe';

const POI_IDS = [
  'tramontana',
  'mina-de-plata',
  'circo-del-viento',
  'trattoria-del-podio',
  'la-lonja',
];

test('without favourites', async ({ page }) => {
  await page.goto('/favourites');
  await expect(page.getByText('Sign in to save favourites')).toBeVisible();
  await captureScreen(page, 'favourites-signed-out');

  await startSignedIn(page);
  await page.route(`${API_URL}/favourites`, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'favourites-loading');

  await stubError(page, '/favourites', 500, 'internal_error');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'favourites-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await captureScreen(page, 'favourites-empty');
});

test('with favourites', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  for (const poiId of POI_IDS) {
    await page.request.put(`${API_URL}/favourites/${poiId}`, { headers });
  }
  await page.goto('/');
  await page.getByTestId('poi-card-tramontana').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'favourites-home');

  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await captureScreen(page, 'favourites-list');

  await setOffline(page, true);
  await dragLeft(page, page.getByTestId('poi-row-mina-de-plata'));
  await captureScreen(page, 'favourites-swipe');

  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'favourites-offline-undo');
});

test('changes that do not reach the server', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  for (const poiId of POI_IDS) {
    await page.request.put(`${API_URL}/favourites/${poiId}`, { headers });
  }
  await page.goto('/favourites');
  await stubError(page, '/favourites/tramontana', 500, 'internal_error');
  await page.getByRole('button', { name: 'Remove Tramontana' }).last().click();
  await expect(page.getByText("haven't synced yet")).toBeVisible();
  await captureScreen(page, 'favourites-not-synced');

  await stubError(page, '/favourites/tramontana', 401, 'unauthorized');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('keep your favourites in sync')).toBeVisible();
  await captureScreen(page, 'favourites-session-expired');
});
