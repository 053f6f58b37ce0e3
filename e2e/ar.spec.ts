import { getBearingDegrees } from '@/domain/map/geometry';
import { CABO_NORTE } from '@/dev/sample-positions';

import { openAr, updateAr } from './support/ar';
import { API_URL } from './support/environment';
import { setLocation } from './support/location';
import { expect, test } from './support/phone';

async function getTramontanaBearing(request) {
  const { pois } = await (await request.get(`${API_URL}/catalogue`)).json();
  return getBearingDegrees(
    CABO_NORTE,
    pois.find((poi) => poi.id === 'tramontana'),
  );
}

test('turning towards a ride brings its label into view, and it opens the detail', async ({
  page,
  request,
}) => {
  const bearing = await getTramontanaBearing(request);
  await setLocation(page, { access: 'precise', position: CABO_NORTE });
  await openAr(page, { cameraAccess: 'granted', heading: bearing + 180 });
  const label = page.getByRole('button', { name: /Tramontana.*min/ });
  await expect(label).toBeAttached();
  await expect(label).not.toBeInViewport();

  await updateAr(page, { heading: bearing });
  await expect(label).toBeInViewport({ ratio: 1 });
  await label.click();

  await expect(page).toHaveURL('/poi/tramontana');
});

test('an arrow points the shorter way to the selected ride', async ({ page, request }) => {
  const heading = (await getTramontanaBearing(request)) + 90;
  await setLocation(page, { access: 'precise', position: CABO_NORTE });

  await openAr(page, { cameraAccess: 'granted', heading }, '/ar?poiId=tramontana');

  await expect(page.getByRole('img', { name: 'Turn left for Tramontana' })).toBeVisible();
});

test('a refused camera is explained and offers Settings', async ({ page }) => {
  await openAr(page, { promptResult: 'blocked' });

  await page.getByRole('button', { name: 'Allow the camera' }).click();

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a refused location is explained and offers Settings', async ({ page }) => {
  await setLocation(page, { promptResult: 'blocked' });
  await openAr(page, { cameraAccess: 'granted' });

  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
